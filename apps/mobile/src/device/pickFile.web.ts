import { newId } from './hashing';
import type { OutsideFile } from './types';
import type { RangeReader } from '../support/ranges';

/** A route holds only plain data, so a chosen file waits here until its screen opens it. */
const chosen = new Map<string, File>();

export async function pickFile(): Promise<OutsideFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    document.body.appendChild(input).click();
  });
  input.remove();
  const file = input.files?.[0];
  if (!file) return null;
  const uri = newId();
  chosen.set(uri, file);
  return { uri, isCopy: false };
}

export async function openOutsideFile({ uri }: OutsideFile): Promise<RangeReader> {
  const file = chosen.get(uri);
  if (!file) throw new Error('Choose the file again.');
  return {
    size: file.size,
    read: async (start, length) =>
      new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    close: async () => void chosen.delete(uri),
  };
}
