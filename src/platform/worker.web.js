/** @import { Job, Reply } from './workerPool.web' */
import { toVaultError } from '../vault/errors';
import { transfer } from '../vault/transfer';
import { crypto } from './crypto.web';
import { io } from './fileIo.web';
import { shrink } from './shrink.web';

// A worker's entry. It is given one job at a time.

const PROGRESS_INTERVAL = 100;
let signal = { aborted: false };

/** @param {Reply} message */
const reply = (message) => postMessage(message);

/** @param {Job} job */
function run(job) {
  if (job.task === 'shrink') return shrink(job.picture);
  let reportedAt = performance.now();
  return transfer(crypto, io, job.from, job.to, {
    signal,
    onBytes(bytes) {
      if (performance.now() - reportedAt < PROGRESS_INTERVAL) return;
      reportedAt = performance.now();
      reply({ bytes });
    },
  });
}

addEventListener('message', async (/** @type {MessageEvent<Job | 'cancel'>} */ { data }) => {
  if (data === 'cancel') return void (signal.aborted = true);
  signal = { aborted: false };
  try {
    reply({ result: await run(data) });
  } catch (error) {
    const { code, details } = toVaultError(error);
    reply({ code, details });
  }
});
