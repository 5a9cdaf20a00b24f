import type { Exchange } from './exchange';

const QUESTION = / — save anyway\?$/;

/** Each warning is worded as a question. Only the first is put as one, and the rest are stated. */
export function askOnce([title = '', ...others]: readonly string[]): Readonly<{
  title: string;
  message: string;
}> {
  return { title, message: others.map((warning) => warning.replace(QUESTION, '.')).join('\n') };
}

export function declinedMessage({
  status,
  finalUrl,
}: Pick<Exchange, 'status' | 'finalUrl'>): string {
  return `You chose not to save this page. The server returned ${status} for ${finalUrl}`;
}
