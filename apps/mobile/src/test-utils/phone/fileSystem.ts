import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { basename, dirname } from 'node:path';
import { setImmediate } from 'node:timers';
import { promisify } from 'node:util';

import { phone } from './state';

/** Android's pickers give a `content://` URI, and a provider that streams gives only a pipe. */
const SCHEME = /^(file:\/\/|content:\/\/(provider|pipe))/;

export const pathOf = (uri) => decodeURIComponent(uri.replace(SCHEME, ''));
export const uriOf = (path) => `file://${encodeURI(path)}`;

/**
 * A phone reads or hashes a file in one native call, and answers in a later task. Node's promises
 * for files are mostly JavaScript, which a benchmark without a JIT would charge to the app.
 */
const nativeTurn = () => new Promise((resolve) => setImmediate(resolve));

/** Like the native code, hashing reads through one buffer and so leaves no garbage. */
const digestBuffer = Buffer.allocUnsafe(256 * 1024);

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

/** Like the real handle, it has one position, which a read that is under way still depends on. */
function readingHandle({ path, uri }) {
  let descriptor = fs.openSync(path, 'r');
  const isPipe = uri.startsWith('content://pipe');
  return {
    offset: isPipe ? null : 0,
    size: isPipe ? null : fs.fstatSync(descriptor).size,
    async readBytes(length) {
      await phone.beforeStep('read', path);
      if (isPipe) throw new Error('Unable to read from a file handle: Illegal seek');
      const { buffer } = Buffer.allocUnsafeSlow(length);
      const target = new Uint8Array(buffer);
      const { bytesRead } = await promisify(fs.read)(descriptor, target, 0, length, this.offset);
      this.offset += bytesRead;
      return target.subarray(0, bytesRead);
    },
    close() {
      fs.closeSync(descriptor);
      descriptor = -1;
    },
  };
}

class Entry {
  constructor(uri) {
    this.uri = uri;
    this.path = pathOf(uri);
    this.name = basename(this.path);
  }

  /** Throws for an absent entry, as the real one does. */
  delete() {
    phone.beforeStep('delete', this.path);
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (!phone.pickedFolder) throw new Error('The file picker was cancelled by the user');
    return new Directory(phone.pickedFolder);
  }

  createFile(name) {
    const file = new File(`${this.uri}/${encodeURIComponent(name)}`);
    file.create();
    return file;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (!fs.existsSync(this.path)) fs.mkdirSync(this.path, { recursive: intermediates });
    else if (!idempotent) throw new Error('Unable to create directory: it already exists');
  }
}

export class File extends Entry {
  static async pickFileAsync() {
    const uri = phone.pickedFile;
    return uri ? { result: new File(uri), canceled: false } : { result: null, canceled: true };
  }

  get size() {
    return fs.statSync(this.path, { throwIfNoEntry: false })?.size ?? 0;
  }

  get parentDirectory() {
    return new Directory(uriOf(dirname(this.path)));
  }

  create({ intermediates = false } = {}) {
    phone.beforeStep('create', this.path);
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  open(mode) {
    if (mode === FileMode.ReadOnly) return readingHandle(this);
    const descriptor = fs.openSync(this.path, 'r+');
    const write = (bytes) =>
      new Promise((resolve, reject) =>
        fs.writeFile(descriptor, bytes, (error) => (error ? reject(error) : resolve()))
      );
    return {
      writeBytes: async (bytes) => {
        phone.beforeStep('write', this.path);
        await write(bytes);
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  async bytes() {
    phone.beforeStep('read', this.path);
    await nativeTurn();
    const bytes = fs.readFileSync(this.path);
    return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  async digest(algorithm) {
    phone.beforeStep('digest', this.path);
    await nativeTurn();
    const hash = createHash(algorithm.replace('-', ''));
    const descriptor = fs.openSync(this.path);
    try {
      for (let read; (read = fs.readSync(descriptor, digestBuffer)) > 0;) {
        hash.update(digestBuffer.subarray(0, read));
      }
    } finally {
      fs.closeSync(descriptor);
    }
    return hash.digest('hex');
  }

  async copy(target, { overwrite = false } = {}) {
    await fs.promises.copyFile(this.path, target.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }

  /** The phone has a viewer for PDFs and pictures. */
  async canPreview({ mimeType }) {
    return /^(application\/pdf|image\/)/.test(mimeType);
  }

  async preview(options) {
    if (!(await this.canPreview(options))) throw new Error('No app can preview this file');
    phone.viewed.push({ path: this.path, mimeType: options.mimeType });
  }

  async move(target) {
    phone.beforeStep('move', this.path);
    if (fs.existsSync(target.path)) throw new Error('Destination already exists');
    await fs.promises.rename(this.path, target.path);
  }
}

export const Paths = {
  get availableDiskSpace() {
    const { bavail, bsize } = fs.statfsSync(phone.root);
    return phone.freeBytes ?? bavail * bsize;
  },
  info(uri) {
    if (uri.startsWith('content:')) throw new Error('URI scheme is not "file"');
    const found = fs.statSync(pathOf(uri), { throwIfNoEntry: false });
    return { exists: Boolean(found), isDirectory: found?.isDirectory() ?? null };
  },
};
