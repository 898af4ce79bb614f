import { File, Paths } from 'expo-file-system';
import { transfer } from '../vault/transfer';
import { crypto } from './crypto';
import { blobFile, io } from './fileIo';
import { makeThumbnail } from './thumbnails';
import { fsync, vaultDirectory } from './vaultDirectory';

/** @type {import('../vault/types').Files} */
export const files = {
  transfer: (from, to, options) => transfer(crypto, io, from, to, options),
  makeThumbnail,
  async remove(names) {
    for (const name of names) {
      const file = await blobFile(name);
      if (file.exists) file.delete();
    }
  },
  flush: async () => fsync((await vaultDirectory()).blobs),
  isEmpty: async () => (await vaultDirectory()).blobs.list().length === 0,
  freeSpace: async () => Paths.availableDiskSpace,
  async setReserve(size) {
    const file = new File((await vaultDirectory()).root, 'reserve');
    if (file.exists && file.size === size) return;
    if (file.exists) file.delete();
    if (size) await file.write(new Uint8Array(size));
  },
};
