import { isoTime } from '../../support/display';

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

export const pageFileName = (stem: string): string => `${stem}.html`;
export const recordFileName = (stem: string): string => `${stem}.provenance.json`;
