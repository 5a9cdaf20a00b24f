import type { CountedTag } from './capture';
import { oneLine } from '../../support/whitespace';
import { fold } from '../search/fold';

const MAX_SUGGESTIONS = 5;

/** The names that hold what is typed: those that start with it, then the most used. */
export function suggestTags(
  tags: readonly CountedTag[],
  typed: string,
  except: readonly string[]
): string[] {
  const wanted = fold(oneLine(typed));
  if (wanted === '') return [];
  return tags
    .map((tag) => ({ ...tag, at: fold(tag.name).indexOf(wanted) }))
    .filter(({ name, at }) => at >= 0 && !except.includes(name))
    .sort((a, b) => Math.sign(a.at) - Math.sign(b.at) || b.captureCount - a.captureCount)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ name }) => name);
}
