import { createHash } from 'node:crypto';
import * as fs from 'node:fs/promises';
import type { ServerResponse } from 'node:http';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { Refusal, type Route } from './calls';
import type { Bytes } from '../../mobile/src/support/bytes';
import type { FileCalls } from '../../mobile/src/support/previewProtocol';

const PLAIN_NAME = /^[\w-][\w.-]*$/;
const AREAS = new Map([
  ['documents', '.'],
  ['cache', '.cache'],
]);

function unlessAbsent<Result>(action: Promise<Result>): Promise<Result | null> {
  return action.catch((error: NodeJS.ErrnoException) =>
    error.code === 'ENOENT' ? null : Promise.reject(error)
  );
}

const exists = async (path: string): Promise<boolean> =>
  (await unlessAbsent(fs.stat(path))) !== null;

async function sizeOf(path: string): Promise<number> {
  const found = await unlessAbsent(fs.stat(path));
  if (!found?.isDirectory()) return found?.size ?? 0;
  const sizes = await Promise.all((await fs.readdir(path)).map((name) => sizeOf(join(path, name))));
  return sizes.reduce((sum, size) => sum + size, 0);
}

async function digest(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of (await fs.open(path)).createReadStream()) hash.update(chunk as Buffer);
  return hash.digest('hex');
}

/** A captured page only ever leaves as a download, never as something a browser would render. */
const AS_DOWNLOAD = {
  'Content-Type': 'application/octet-stream',
  'Content-Disposition': 'attachment',
};

async function send(path: string, response: ServerResponse): Promise<void> {
  const found = await unlessAbsent(fs.stat(path));
  if (!found) return void response.writeHead(204).end();
  if (!found.isFile()) throw new Error('It is not a file.');
  const file = await fs.open(path);
  response.writeHead(200, { ...AS_DOWNLOAD, 'Content-Length': found.size });
  await pipeline(file.createReadStream(), response);
}

async function readRange(path: string, position: number, length: number): Promise<Bytes> {
  const file = await fs.open(path);
  try {
    const { buffer, bytesRead } = await file.read(new Uint8Array(length), { position });
    return buffer.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}

export function filesIn(root: string): FileCalls & { download: Route } {
  function onDisk(path: string): string {
    const [area = '', ...names] = path.split('/');
    const folder = AREAS.get(area);
    if (!folder || names.length === 0 || !names.every((part) => PLAIN_NAME.test(part))) {
      throw new Refusal("That path is outside the archive's folder.");
    }
    return join(root, folder, ...names);
  }

  async function withFolder(path: string): Promise<string> {
    await fs.mkdir(dirname(path), { recursive: true });
    return path;
  }

  return {
    create: async (path) => fs.writeFile(await withFolder(onDisk(path)), '', { flag: 'wx' }),
    append: async (path, bytes) => fs.appendFile(onDisk(path), bytes),
    read: async (path) => unlessAbsent(fs.readFile(onDisk(path))),
    readRange: async (path, start, length) => readRange(onDisk(path), start, length),
    download: async ({ args, response }) => send(onDisk(args.get('path') ?? ''), response),
    size: async (path) => sizeOf(onDisk(path)),
    digest: async (path) => unlessAbsent(digest(onDisk(path))),
    exists: async (path) => exists(onDisk(path)),
    async move(path, target) {
      const [from, to] = [onDisk(path), onDisk(target)];
      if (await exists(to)) throw new Error('A file of that name already exists.');
      await fs.rename(from, await withFolder(to));
    },
    copy: async (path, to) =>
      fs.copyFile(onDisk(path), await withFolder(onDisk(to)), fs.constants.COPYFILE_EXCL),
    remove: async (path) => fs.rm(onDisk(path), { recursive: true, force: true }),
    list: async (path) => (await unlessAbsent(fs.readdir(onDisk(path)))) ?? [],
    async freeBytes() {
      const { bavail, bsize } = await fs.statfs(root);
      return bavail * bsize;
    },
  };
}
