import { type Labels, wordsOf } from './labelledPages';
import { plainText } from '../domain/extraction/blocks';
import type { PageContent } from '../domain/extraction/page';

/** A page's labels, and the text that some method took for its article. */
export type Answer = Readonly<{ labels: Labels; text: string }>;

const SHINGLE_WORDS = 4;

const mean = (values: readonly number[]): number =>
  values.reduce((a, b) => a + b, 0) / Math.max(values.length, 1);
const f1 = (precision: number, recall: number): number =>
  (2 * precision * recall) / (precision + recall) || 0;
const collapse = (text: string): string => text.replace(/\s+/g, ' ').trim();

export function articleText({ blocks }: PageContent): string {
  return [...plainText([...blocks].filter((block) => block.inArticle))].join('');
}

function shingles(text: string): string[] {
  const words = wordsOf(text);
  const length = Math.max(words.length - SHINGLE_WORDS + 1, Math.min(words.length, 1));
  return Array.from({ length }, (_, at) => words.slice(at, at + SHINGLE_WORDS).join(' '));
}

function countShared(found: readonly string[], wanted: readonly string[]): number {
  const left = new Map<string, number>();
  for (const shingle of wanted) left.set(shingle, (left.get(shingle) ?? 0) + 1);
  return found.filter((shingle) => {
    const count = left.get(shingle) ?? 0;
    left.set(shingle, count - 1);
    return count > 0;
  }).length;
}

/** F1 of the mean precision and mean recall of shingles. Null if no page has a `body`. */
export function shingleScore(answers: readonly Answer[]): number | null {
  const precisions: number[] = [];
  const recalls: number[] = [];
  for (const { labels, text } of answers) {
    if (labels.body === undefined) continue;
    const [found, wanted] = [shingles(text), shingles(labels.body)];
    const shared = countShared(found, wanted);
    if (found.length > 0) precisions.push(shared / found.length);
    if (wanted.length > 0) recalls.push(shared / wanted.length);
  }
  return recalls.length === 0 ? null : f1(mean(precisions), mean(recalls));
}

/** F1 over all passages that must and must not occur. Null if no page has any. */
export function passageScore(answers: readonly Answer[]): number | null {
  let [wanted, right, wrong] = [0, 0, 0];
  for (const { labels, text } of answers) {
    const article = collapse(text);
    const occurs = (passage: string): boolean => article.includes(collapse(passage));
    wanted += labels.with?.length ?? 0;
    right += labels.with?.filter(occurs).length ?? 0;
    wrong += labels.without?.filter(occurs).length ?? 0;
  }
  return wanted === 0 ? null : f1(right / (right + wrong), right / wanted);
}
