import { createHash } from 'node:crypto';
import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { type Call, type Handler, Refusal } from './calls';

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

async function send(path: string, { response }: Call): Promise<void> {
  const found = await unlessAbsent(fs.stat(path));
  if (!found) return void response.writeHead(204).end();
  if (!found.isFile()) throw new Error('It is not a file.');
  const file = await fs.open(path);
  response.writeHead(200, { ...AS_DOWNLOAD, 'Content-Length': found.size });
  await pipeline(file.createReadStream(), response);
}

async function sendRange(path: string, { args, response }: Call): Promise<void> {
  const start = Number(args.get('start'));
  const end = start + Number(args.get('length')) - 1;
  const stream = (await fs.open(path)).createReadStream({ start, end, highWaterMark: 1 << 20 });
  await pipeline(stream, response.writeHead(200, AS_DOWNLOAD));
}

export function fileHandlers(root: string): Record<string, Handler> {
  function pathIn({ args }: Call, name = 'path'): string {
    const [area = '', ...names] = (args.get(name) ?? '').split('/');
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
    create: async (call) => fs.writeFile(await withFolder(pathIn(call)), '', { flag: 'wx' }),
    async append(call) {
      // The whole body is taken first, so that a failed write can still be answered.
      const path = pathIn(call);
      await fs.appendFile(path, Buffer.concat((await call.request.toArray()) as Buffer[]));
    },
    read: async (call) => send(pathIn(call), call),
    range: async (call) => sendRange(pathIn(call), call),
    size: async (call) => sizeOf(pathIn(call)),
    digest: async (call) => unlessAbsent(digest(pathIn(call))),
    exists: async (call) => exists(pathIn(call)),
    async move(call) {
      const [from, to] = [pathIn(call), pathIn(call, 'to')];
      if (await exists(to)) throw new Error('A file of that name already exists.');
      await fs.rename(from, await withFolder(to));
    },
    async copy(call) {
      const to = await withFolder(pathIn(call, 'to'));
      await fs.copyFile(pathIn(call), to, fs.constants.COPYFILE_EXCL);
    },
    remove: async (call) => fs.rm(pathIn(call), { recursive: true, force: true }),
    list: async (call) => (await unlessAbsent(fs.readdir(pathIn(call)))) ?? [],
    async free() {
      const { bavail, bsize } = await fs.statfs(root);
      return bavail * bsize;
    },
  };
}
