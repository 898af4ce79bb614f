/** @import { BlobRef, Crypto, FileEntry } from './types' */
/** @import { Store } from './store' */
import { NO_BYTES } from './bytes';
import { ignore } from './errors';
import { newKey } from './sealing';

const SWEEP_BATCH = 500;

/** @typedef {'pending' | 'live' | 'dead'} BlobState */

/**
 * A blob's clear row is all in its key, so that one prefix finds a state, or a folder within it.
 *
 * @param {BlobState} state
 * @param {string} folderId
 * @param {string} [name]
 */
export const blobRow = (state, folderId, name = '') => `blob/${state}/${folderId}/${name}`;

/** @param {string} row */
export const blobNameOf = (row) => row.slice(row.lastIndexOf('/') + 1);

/** @param {Pick<FileEntry, 'content' | 'thumbnail'>} file */
export const blobsOf = ({ content, thumbnail }) => (thumbnail ? [content.blob, thumbnail.blob] : [content.blob]);

/**
 * @param {Crypto} crypto
 * @returns {BlobRef}
 */
export const newBlob = (crypto) => ({ blob: crypto.randomId(), key: newKey(crypto) });

/**
 * Removes the blobs, then their rows, so that a kill between the two leaves nothing unlisted.
 *
 * @param {Store} store
 * @param {string[]} rows
 */
async function removeBlobs(store, rows) {
  for (let start = 0; start < rows.length; start += SWEEP_BATCH) {
    const batch = rows.slice(start, start + SWEEP_BATCH);
    await store.files.remove(batch.map(blobNameOf));
    await store.files.flush();
    await store.queue(() => store.commitUrgently(new Map(batch.map((row) => [row, null]))));
  }
}

/**
 * Removes dead blobs in the background. What a failure leaves keeps its row for the next sweep.
 *
 * @param {Store} store
 * @param {string[]} [abandoned] Pending rows from before this launch.
 */
export function sweep(store, abandoned = []) {
  store
    .chores(async () => {
      const dead = await store.queue(() => store.records.keys('blob/dead/'));
      await removeBlobs(store, [...abandoned, ...dead]);
      await store.refillReserve();
    })
    .catch(ignore);
}

/**
 * Lists blobs as pending, runs `task` to write and commit them, then removes those it left pending. The
 * stored rows decide that, not the task's outcome: a commit can take effect and still report a failure.
 *
 * @template T
 * @param {Store} store
 * @param {string} folderId
 * @param {string[]} names
 * @param {() => Promise<T>} task
 */
export async function withPendingBlobs(store, folderId, names, task) {
  const rows = new Set(names.map((name) => blobRow('pending', folderId, name)));
  try {
    await store.queue(() => store.records.commit(new Map([...rows].map((row) => [row, NO_BYTES]))));
    return await task();
  } finally {
    await store
      .queue(() => store.records.keys(blobRow('pending', folderId)))
      .then((pending) => pending.filter((row) => rows.has(row)))
      .then((left) => removeBlobs(store, left))
      .catch(ignore);
  }
}
