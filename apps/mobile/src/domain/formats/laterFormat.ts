import { type Bytes, fromUtf8 } from '../../support/bytes';

/** Each of the app's JSON files opens with its format, and all are at version 1, as BagIt is. */
const VERSION = /"format"\s*:\s*"page-capture-[a-z]+\/(\d+)"|^BagIt-Version: (\d+)/;

/** Throws for a file that this version cannot read because a later one wrote it. */
export function refuseLaterFormat(bytes: Bytes): void {
  const [, json, bagIt] = VERSION.exec(fromUtf8(bytes.subarray(0, 200))) ?? [];
  if (Number(json ?? bagIt) > 1) {
    throw new Error(
      'This file is in a later format, from a newer version of Page Archive. Update the app to open it.'
    );
  }
}
