import type { Exchange } from './exchange';

export const asStatement = (warning: string): string => warning.replace(/ — save anyway\?$/, '.');

/** Each warning is worded as a question. Only the first is put as one, and the rest are stated. */
export function askOnce([title = '', ...others]: readonly string[]): Readonly<{
  title: string;
  message: string;
}> {
  return { title, message: others.map(asStatement).join('\n') };
}

export function declinedMessage({
  status,
  finalUrl,
}: Pick<Exchange, 'status' | 'finalUrl'>): string {
  return `You chose not to save this page. The server returned ${status} for ${finalUrl}`;
}
