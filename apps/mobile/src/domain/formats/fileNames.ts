import type { Bytes } from '../../support/bytes';
import { isoTime } from '../../support/display';
import { fileType } from '../extraction/mediaType';

const MAX_HOST_LENGTH = 80;

/** Windows reserves these names whatever follows the dot. A leading dot or dash trips up others. */
const UNSAFE_START = /^(?:(?:con|prn|aux|nul|com\d|lpt\d)\.|[.-])/;

/** yyyyMMdd-HHmmss, in UTC. */
export const timeStamp = (time: number): string =>
  isoTime(time).slice(0, 19).replace(/[-:]/g, '').replace('T', '-');

export function fileStem(domain: string, capturedAt: number): string {
  const host = domain.replace(/[^a-z0-9.-]/g, '_').slice(-MAX_HOST_LENGTH);
  return `${UNSAFE_START.test(host) ? '_' : ''}${host}-${timeStamp(capturedAt)}`;
}

/** Types that run nothing when opened, which leaves out SVG and XML. HTML is the exception. */
const EXTENSIONS: ReadonlyMap<string, string> = new Map([
  ['text/html', 'html'],
  ['text/plain', 'txt'],
  ['text/csv', 'csv'],
  ['application/json', 'json'],
  ['application/pdf', 'pdf'],
  ['image/png', 'png'],
  ['image/jpeg', 'jpg'],
  ['image/gif', 'gif'],
  ['image/webp', 'webp'],
  ['image/avif', 'avif'],
  ['image/heic', 'heic'],
  ['image/tiff', 'tiff'],
  ['image/bmp', 'bmp'],
  ['application/vnd.openxmlformats-officedocument.wordprocessingml.document', 'docx'],
  ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', 'xlsx'],
  ['application/vnd.openxmlformats-officedocument.presentationml.presentation', 'pptx'],
  ['audio/mpeg', 'mp3'],
  ['video/mp4', 'mp4'],
]);

export type PageFile = Readonly<{ name: string; mimeType: string }>;

/** What a page is called outside the app. `page` is null where it is missing. */
export function pageFileOf(stem: string, contentType: string | null, page: Bytes | null): PageFile {
  const mimeType = fileType(page ?? new Uint8Array(0), contentType);
  const extension = EXTENSIONS.get(mimeType);
  return extension
    ? { name: `${stem}.${extension}`, mimeType }
    : { name: `${stem}.bin`, mimeType: 'application/octet-stream' };
}

export const recordFileName = (stem: string): string => `${stem}.provenance.json`;
