import { escapeUTF8 } from 'entities';

/** Makes text safe between HTML tags and inside a quoted attribute. */
export function escapeHtml(text: string): string {
  return escapeUTF8(text);
}
