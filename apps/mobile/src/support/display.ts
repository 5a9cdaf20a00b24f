import { format } from 'date-fns/format';

const KB = 1024;

export const groupDigits = (value: number): string =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ',');

export const countOf = (count: number, noun: string): string =>
  `${groupDigits(count)} ${noun}${count === 1 ? '' : 's'}`;

export const outOf = (part: number, whole: number): string =>
  `${groupDigits(part)} of ${groupDigits(whole)}`;

export function shortSize(bytes: number): string {
  if (bytes < KB) return countOf(bytes, 'byte');
  // Just under a megabyte is "1.0 MB", not "1024.0 KB".
  const power = [1, 2].find((each) => bytes / KB ** each < KB - 0.05) ?? 3;
  return `${(bytes / KB ** power).toFixed(1)} ${['KB', 'MB', 'GB'][power - 1]}`;
}

export const localTime = (time: number): string => format(time, 'd MMM yyyy, HH:mm');
export const localSecond = (time: number): string => format(time, 'd MMM yyyy, HH:mm:ss');
export const exactLocalTime = (time: number): string => format(time, 'd MMM yyyy, HH:mm:ss (xxx)');

export const isoTime = (time: number): string => new Date(time).toISOString();
export const utcTime = (time: number): string =>
  `${isoTime(time).slice(0, 19).replace('T', ' ')} UTC`;
