import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { codedError, phone } from './phone';
import { contentUri, fileUri, isPipe, pathOf } from './uris';

const read = promisify(fs.read);
const writeAll = promisify(fs.writeFile);

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

/** Like the library, it escapes only some characters, and none in the first part. */
function joinUris(first, ...names) {
  const base = first.uri ?? first;
  const escaped = names.map((name) => name.replace(/[%\\\n\r\t ?#]/g, encodeURIComponent));
  return names.length ? new URL([base.replace(/\/$/, ''), ...escaped].join('/')).href : base;
}

class FileHandle {
  constructor(file, mode) {
    this.file = file;
    this.descriptor = fs.openSync(file.path, mode === 'r' ? 'r' : 'r+');
  }

  get size() {
    return isPipe(this.file.uri) ? 0 : fs.fstatSync(this.descriptor).size;
  }

  async readBytes(length) {
    if (isPipe(this.file.uri)) return new Uint8Array(0);
    const { buffer } = Buffer.allocUnsafeSlow(length);
    const { bytesRead } = await read(this.descriptor, new Uint8Array(buffer), 0, length, null);
    return new Uint8Array(bytesRead === length ? buffer : buffer.slice(0, bytesRead));
  }

  async writeBytes(bytes) {
    phone.beforeWrite('bytes', this.file.path);
    phone.unflushedData.add(this.file.path);
    await writeAll(this.descriptor, bytes);
  }

  close() {
    if (this.descriptor !== null) fs.closeSync(this.descriptor);
    this.descriptor = null;
  }
}

class Entry {
  constructor(...parts) {
    this.uri = joinUris(...parts);
  }

  get path() {
    return pathOf(this.uri);
  }

  get name() {
    return basename(this.path);
  }

  get parentDirectory() {
    return new Directory(fileUri(dirname(this.path)));
  }

  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  delete() {
    phone.beforeWrite('delete', this.path);
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }

  get size() {
    return this.stats?.size ?? 0;
  }

  get lastModified() {
    return this.exists ? Math.floor(this.stats.mtimeMs) : null;
  }

  create() {
    phone.beforeWrite('create', this.path);
    fs.writeFileSync(this.path, '', { flag: 'wx' });
    phone.unflushedNames.add(this.path);
  }

  open(mode) {
    return new FileHandle(this, mode);
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  /** Only the reserve is written this way, so its zeros are left sparse. */
  async write(bytes) {
    phone.beforeWrite('reserve', this.path);
    fs.writeFileSync(this.path, '');
    fs.truncateSync(this.path, bytes.length);
  }
}

export class Directory extends Entry {
  constructor(...parts) {
    super(...parts);
    if (!this.uri.endsWith('/')) this.uri += '/';
  }

  static async pickDirectoryAsync() {
    const [path] = (await phone.choose('directory')) ?? [];
    if (!path) throw codedError(phone.os === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED');
    return new Directory(phone.os === 'ios' ? fileUri(path) : contentUri(path));
  }

  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  create({ intermediates = false } = {}) {
    if (this.exists) throw new Error('directory already exists');
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  childUri(name) {
    return (this.uri.startsWith('content:') ? contentUri : fileUri)(join(this.path, name));
  }

  newChildUri(name) {
    const isRefused = /^\.\.?$|\//.test(name) || (phone.os === 'android' && name.includes('\\'));
    if (isRefused) throw new Error('child name must be a single path segment');
    return this.childUri(name);
  }

  list() {
    const entries = fs.readdirSync(this.path, { withFileTypes: true });
    return entries.map((entry) => new (entry.isDirectory() ? Directory : File)(this.childUri(entry.name)));
  }

  createFile(name, type) {
    // Android's providers add the type's extension, and the library's default type is text.
    const suffix = phone.os === 'android' && type !== 'application/octet-stream' ? '.txt' : '';
    const file = new File(this.newChildUri(name + suffix));
    file.create();
    return file;
  }

  createDirectory(name) {
    const directory = new Directory(this.newChildUri(name));
    directory.create();
    return directory;
  }
}

export const Paths = {
  get document() {
    return new Directory(fileUri(phone.documents));
  },
  get cache() {
    return new Directory(fileUri(phone.cache));
  },
  get availableDiskSpace() {
    return phone.freeSpace;
  },
};
