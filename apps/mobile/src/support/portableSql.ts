import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

/** Statements and rows travel as JSON between the browser and the preview, with bytes in base64. */
export const toPortable = (value: unknown): string =>
  JSON.stringify(value, (_, item: unknown) =>
    item instanceof Uint8Array ? { base64: toBase64(item) } : item
  );

export const fromPortable = <Value>(json: string): Value =>
  JSON.parse(json, (_, item: { base64?: string } | null) =>
    item?.base64 === undefined ? item : fromBase64(item.base64)
  ) as Value;
