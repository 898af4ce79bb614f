/** @import { Io, Sink } from '../vault/transfer' */
/** @import { Bytes } from '../vault/types' */
import { VaultError } from '../vault/errors';
import { blobDirectory, isNotFound, scratchDirectory } from './opfs.web';

/**
 * In browsers a plain file to read is a Blob. One to write is a Blob in memory, a file in the scratch
 * directory, or a file in a folder that the owner picked.
 *
 * @typedef {{ memory: string } | { scratch: string } | { handle: FileSystemFileHandle }} Target
 */

/**
 * @param {Blob} blob
 * @returns {AsyncGenerator<Bytes>}
 */
async function* read(blob) {
  const reader = blob.stream().getReader();
  try {
    for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value;
  } finally {
    reader.cancel().catch(() => {});
  }
}

/**
 * Only workers have sync access handles, which are much the fastest way to write.
 *
 * @param {FileSystemFileHandle} file
 * @param {(access: FileSystemSyncAccessHandle) => void} [beforeClose]
 * @returns {Promise<Sink>}
 */
async function syncSink(file, beforeClose) {
  const access = await file.createSyncAccessHandle();
  return {
    write(bytes) {
      if (access.write(bytes) !== bytes.length) throw new VaultError('no-space');
    },
    finish() {
      beforeClose?.(access);
      access.close();
    },
    abandon: () => access.close(),
  };
}

/** @type {Io} */
export const io = {
  async *readBlob(name) {
    const file = await (
      await blobDirectory()
    )
      .getFileHandle(name)
      .catch((error) => Promise.reject(isNotFound(error) ? new VaultError('file-damaged') : error));
    yield* read(await file.getFile());
  },

  readFile: (file) => read(/** @type {Blob} */ (file)),

  writeBlob: async (name) =>
    syncSink(await (await blobDirectory()).getFileHandle(name, { create: true }), (access) => access.flush()),

  async writeFile(file) {
    const target = /** @type {Target} */ (file);
    if ('handle' in target) {
      const stream = await target.handle.createWritable();
      return { write: (bytes) => stream.write(bytes), finish: () => stream.close(), abandon: () => stream.abort() };
    }
    if ('scratch' in target) {
      const handle = await (await scratchDirectory()).getFileHandle(target.scratch, { create: true });
      const sink = await syncSink(handle);
      return {
        ...sink,
        finish() {
          sink.finish();
          return handle.getFile();
        },
      };
    }
    /** @type {Blob[]} */
    const parts = [];
    return {
      write: (bytes) => parts.push(new Blob([bytes])),
      finish: () => new Blob(parts, { type: target.memory }),
      abandon() {},
    };
  },
};
