type Run = Readonly<{ text: string; italic: boolean }>;
export type Runs = readonly Run[];

/** A piece of a reference. A piece with no text drops out, and its separator with it. */
export type Part = Runs | string | false | undefined;

const ENDS_A_SENTENCE = /[.?!。？！؟][’”]{0,2}$/;
const CLOSING_QUOTES = /[’”]{1,2}$/;

export function italic(text: string | undefined): Runs {
  return text ? [{ text, italic: true }] : [];
}

export function join(parts: readonly Part[], separator: string): Runs {
  const runs: Run[] = [];
  for (const part of parts.map(toRuns)) {
    if (part.length === 0) continue;
    if (runs.length > 0) append(runs, { text: separator, italic: false });
    part.forEach((run) => append(runs, run));
  }
  return runs;
}

/** Ends a part with a period, unless it has its own stop. The period goes inside quotation marks. */
function sentence(part: Part): Runs {
  const runs = toRuns(part);
  const last = runs[runs.length - 1];
  if (!last || ENDS_A_SENTENCE.test(last.text)) return runs;
  const marks = CLOSING_QUOTES.exec(last.text)?.[0] ?? '';
  // With no single mark open, this one is an apostrophe, as in "the Joneses’".
  const closing = last.text.includes('‘') ? marks : marks.replace(/^’+/, '');
  if (!closing) return join([runs, '.'], '');
  const text = `${last.text.slice(0, -closing.length)}.${closing}`;
  return [...runs.slice(0, -1), { ...last, text }];
}

export function sentences(parts: readonly Part[]): Runs {
  return join(parts.map(sentence), ' ');
}

function toRuns(part: Part): Runs {
  if (!part) return [];
  return typeof part === 'string' ? [{ text: part, italic: false }] : part;
}

function append(runs: Run[], run: Run): void {
  const last = runs[runs.length - 1];
  if (last?.italic === run.italic) runs[runs.length - 1] = { ...last, text: last.text + run.text };
  else runs.push(run);
}
