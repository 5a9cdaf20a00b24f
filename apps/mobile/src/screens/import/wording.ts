import type { FileCheck, Tally } from '../../application/imports/checkFile';
import { countOf, localTime, outOf } from '../../support/display';

type Sentences = Readonly<Record<keyof Tally, (captures: string) => string>>;

const PLANNED: Sentences = {
  add: (captures) => `Add ${captures}.`,
  repair: (captures) => `Repair ${captures} whose copy here is altered or missing.`,
  join: (captures) => `Join notes, tags or checks to ${captures} already here.`,
  skip: (captures) => `Skip ${captures} already here.`,
  unusable: (captures) => `Leave out ${captures} with no sound receipt.`,
};

const DONE: Sentences = {
  add: (captures) => `Added ${captures}.`,
  repair: (captures) => `Repaired ${captures}.`,
  join: (captures) => `Joined notes, tags or checks to ${captures} already here.`,
  skip: (captures) => `Skipped ${captures} already here.`,
  unusable: (captures) => `Left out ${captures} with no sound receipt.`,
};

const linesOf = (sentences: Sentences, tally: Readonly<Tally>): string =>
  (Object.keys(sentences) as (keyof Tally)[])
    .filter((key) => tally[key] > 0)
    .map((key) => sentences[key](countOf(tally[key], 'capture')))
    .join('\n');

export const describePlan = (tally: Readonly<Tally>): string =>
  linesOf(PLANNED, tally) || 'Change nothing.';

export const describeOutcome = (tally: Readonly<Tally>): string =>
  linesOf(DONE, tally) || 'Nothing was changed.';

export function describeFile({ kind, label, captures, tally }: FileCheck): string {
  const holding = countOf(captures.length + tally.unusable, 'capture');
  if (kind === 'package') return `An evidence package of ${holding}.`;
  if (!label) return `A backup of ${holding}.`;
  const { part, partCount, madeAt } = label;
  const made = localTime(Date.parse(madeAt));
  return partCount > 1
    ? `Part ${outOf(part, partCount)} of a backup made ${made}, with ${holding}.`
    : `A backup of ${holding}, made ${made}.`;
}
