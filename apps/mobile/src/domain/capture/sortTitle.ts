import { type Capture, displayTitle } from './capture';
import { fold } from '../search/fold';

const LENGTH = 60;
const LEADING_SIGNS = /^[\s\p{P}]+/u;
const NUMBER = /0*(\d{1,9})/g;

/** Orders titles without case, accents or leading quotes, and with "Part 9" before "Part 10". */
export function sortTitle(capture: Pick<Capture, 'title' | 'requestedUrl'>): string {
  const key = fold(displayTitle(capture).slice(0, LENGTH * 2))
    .replace(LEADING_SIGNS, '')
    .replace(NUMBER, (_, digits: string) => `${digits.length}#${digits}`);
  return [...key].slice(0, LENGTH).join('');
}
