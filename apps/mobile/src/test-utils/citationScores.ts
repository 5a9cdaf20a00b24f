import { type Labels, wordsOf } from './labelledPages';
import { wholeName } from '../domain/citation/names';
import { prefillCitation } from '../domain/citation/prefill';
import type { PageContent } from '../domain/extraction/page';

export type CitationLabel = 'title' | 'byline' | 'published';
export type Verdict = 'right' | 'wrong' | 'neither';

/** What some method says of a page, in the form of its labels. */
export type CitationAnswer = Readonly<{ labels: Labels } & Record<CitationLabel, string>>;

export function prefilled({
  labels,
  content,
}: Readonly<{ labels: Labels; content: PageContent }>): CitationAnswer {
  const { title, authors, published } = prefillCitation(content, labels.url);
  return { labels, title, byline: authors.map(wholeName).join(', '), published };
}

const words = (text: string): string[] => wordsOf(text.toLowerCase());
const names = (text: string): string =>
  words(text)
    .filter((word) => !['and', 'und', 'et'].includes(word))
    .sort()
    .join();

function verdictOn(label: CitationLabel, found: string, wanted: string): Verdict {
  if (label === 'title') return words(found).join() === words(wanted).join() ? 'right' : 'wrong';
  if (label === 'byline' ? names(found) === names(wanted) : found === wanted) return 'right';
  const isPartOfTheDate = label === 'published' && wanted.startsWith(found);
  return found === '' || isPartOfTheDate ? 'neither' : 'wrong';
}

/** Of the pages that have the label, the percentage with this verdict. Null if none has it. */
export function percentage(
  answers: readonly CitationAnswer[],
  label: CitationLabel,
  verdict: Verdict
): number | null {
  const verdicts = answers.flatMap((answer) => {
    const wanted = answer.labels[label];
    return wanted === undefined ? [] : [verdictOn(label, answer[label], wanted)];
  });
  if (verdicts.length === 0) return null;
  return (100 * verdicts.filter((each) => each === verdict).length) / verdicts.length;
}
