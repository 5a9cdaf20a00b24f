import { MAX_TEXT_MB } from './limits';
import type { Section, SectionName } from './sections';
import { countOf } from '../../support/display';
import type { Capture } from '../capture/capture';
import { shortCaution } from '../capture/cautions';

export const VERDICT_LABELS = {
  sameBytes: 'Same bytes',
  sameText: 'Same text',
  sameArticle: 'Same article',
  articleChanged: 'Article changed',
  notCompared: 'Not compared',
} as const;

export type Verdict = Readonly<{ kind: keyof typeof VERDICT_LABELS; detail: string }>;

/** Two captures, each with the state that a check has just found. */
export type Versions = Readonly<Record<'earlier' | 'later', Capture>>;

export type Comparison = Versions & Readonly<{ verdict: Verdict; sections: readonly Section[] }>;

const SIDES = ['earlier', 'later'] as const;

const FAULTS: Readonly<Partial<Record<Capture['integrity'], string>>> = {
  altered: 'is altered: it no longer matches what was recorded at capture',
  missing: 'is missing: its file is no longer on this device',
  unreadable: 'is unreadable: its file could not be opened',
};

export const notCompared = (detail: string): Verdict => ({ kind: 'notCompared', detail });

export const verdictSentence = ({ kind, detail }: Verdict): string =>
  `${VERDICT_LABELS[kind]}. ${detail}`;

/** Says of each capture what `describe` finds wrong with it. */
function objections(versions: Versions, describe: (capture: Capture) => string | null): string[] {
  return SIDES.flatMap((side) => {
    const fault = describe(versions[side]);
    return fault ? `The ${side} capture ${fault}.` : [];
  });
}

/** The verdict where the files alone decide it. */
export function verdictOnFiles(versions: Versions): Verdict | null {
  const faults = objections(versions, ({ integrity }) => FAULTS[integrity] ?? null);
  if (faults.length > 0)
    return notCompared(`${faults.join(' ')} This is not a change by the site.`);
  if (versions.earlier.sha256 !== versions.later.sha256) return null;
  return { kind: 'sameBytes', detail: 'The two files are identical.' };
}

/** The verdict where the pages' texts cannot be compared, or would mislead. */
export function verdictOnPages(versions: Versions): Verdict | null {
  const pages = SIDES.map((side) => versions[side]);
  // A short page is flagged as well, but two of them can still be compared.
  const areBothShort = pages.every(({ caution }) => caution === 'little-text');
  const walls = objections(versions, (capture) => shortCaution(capture)?.toLowerCase() ?? null);
  if (walls.length > 0 && !areBothShort) {
    return notCompared(`${walls.join(' ')} So a difference need not be a change to the page.`);
  }
  if (pages.every(({ textByteCount }) => textByteCount === 0)) {
    return notCompared('The two files differ, but neither has any text.');
  }
  if (pages.some(({ textByteCount }) => textByteCount > MAX_TEXT_MB * 1024 * 1024)) {
    return notCompared(
      `The two files differ, but have too much text to compare (limit ${MAX_TEXT_MB} MB each).`
    );
  }
  return null;
}

export function verdictOnText(sections: readonly Section[]): Verdict {
  const placesIn = (name: SectionName): string | undefined => {
    const section = sections.find((each) => each.name === name);
    return section && countOf(section.places, 'place');
  };
  const [article, rest] = [placesIn('article'), placesIn('rest')];
  if (article) {
    const more = rest ? `, and the rest of the page in ${rest}` : '';
    return { kind: 'articleChanged', detail: `It differs in ${article}${more}.` };
  }
  if (rest) {
    return { kind: 'sameArticle', detail: `The rest of the page differs in ${rest}.` };
  }
  const what = placesIn('hidden') ? 'markup and hidden text' : 'markup';
  return { kind: 'sameText', detail: `The files differ in their ${what}.` };
}
