import { randomUUID } from 'node:crypto';
import { copyFileSync, cpSync, mkdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { codedError, phone } from './phone';
import { contentUri, fileUri, pathOf } from './uris';

/** iOS copies each file into the app's tmp. Android gives a provider's URI: a pipe, for a path with "cloud" in it. */
export async function pick() {
  const paths = await phone.choose('files');
  if (!paths) throw codedError('OPERATION_CANCELED');
  return paths.map((path) => {
    const name = basename(path);
    const facts = { name, size: statSync(path).size, type: name.endsWith('.jpg') ? 'image/jpeg' : null, error: null };
    if (phone.os === 'android')
      return { ...facts, uri: contentUri(path, path.includes('cloud') ? 'cloud' : 'storage') };
    const copy = join(phone.app, 'tmp/app.privatefilevault-Inbox', name);
    cpSync(path, copy, { preserveTimestamps: true });
    return { ...facts, uri: fileUri(copy) };
  });
}

export async function keepLocalCopy({ files }) {
  const directory = join(phone.cache, randomUUID());
  mkdirSync(directory);
  return files.map(({ uri, fileName }) => {
    const copy = join(directory, fileName);
    copyFileSync(pathOf(uri), copy);
    return statSync(copy).size
      ? { status: 'success', sourceUri: uri, localUri: fileUri(copy) }
      : { status: 'error', sourceUri: uri, copyError: 'No data was copied to the destination file' };
  });
}
