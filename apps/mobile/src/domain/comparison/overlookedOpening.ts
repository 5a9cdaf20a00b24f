import type { Line } from './lines';
import type { Match } from './matchLines';

/** How many lines count as next to the headline, or to the article's first paragraph. */
const NEAR = 3;
/** More lines than this between the two are a menu or a table of contents. */
const LONGEST_OPENING = 12;
const LONGEST_DATE_LINE = 120;

/** A year with a day or a month, in any order. */
const DATE =
  /(?:\b\d\d?\D{1,16}|\p{L}{3}\.?,? )(?:19|20)\d\d(?!\d)|(?:19|20)\d\d ?[-./年년] ?\d|\b\d\d?[./]\d\d?[./]\d\d\b/u;
/** Above a headline, a date with no such word may only be today's. */
const DATE_LABEL =
  /effective|updated|revis|modifi|amended|version|as of|stand\b|aktualisiert|gültig|à jour|vigueur|actualiza|atualiza|aggiorna|bijgewerkt|обновл|更新|生效|改定/i;
/** Three words, or as much in a script without spaces. */
const STATEMENT = /\p{L}\P{L}{1,20}\p{L}{1,40}\P{L}{1,20}\p{L}|[\u0e00-\u0e7f\u3040-\u9fff]{6}/u;
const COUNTER =
  /\d[\d.,]{0,9}[km]? (?:[ck]omm?ent\w*|shares?|views?|likes?|min(?:ute)?s? read|(?:sec|min|h|day|week|month|year)\w* ago)\b/gi;

const withoutCounters = ({ text }: Line): string => text.replace(COUNTER, '');
const isDate = ({ text }: Line): boolean => text.length <= LONGEST_DATE_LINE && DATE.test(text);
const isLabelledDate = (line: Line): boolean => isDate(line) && DATE_LABEL.test(line.text);
const isStatement = (line: Line): boolean => STATEMENT.test(withoutCounters(line));

/**
 * Summaries, key points and dates that the article finder left out at the article's start. Those
 * that are `doubtful` have no headline close above them, so they may be the page's.
 */
function overlookedOpening(lines: readonly Line[]): Record<'likely' | 'doubtful', Line[]> {
  const body = lines.findIndex(({ inArticle, role }) => inArticle && !role);
  if (body < 0) return { likely: [], doubtful: [] };
  const headline = lines.slice(0, body).findLastIndex(({ role }) => role === 'headline');
  const leftOut = (from: number, to: number): Line[] =>
    lines.slice(Math.max(0, from), to).filter(({ inArticle, role }) => !inArticle && !role);
  const around = (at: number): Line[] => (at < 0 ? [] : leftOut(at - NEAR, at + 1 + NEAR));

  const end = body - headline > LONGEST_OPENING ? headline + 1 + NEAR : body;
  const underHeadline = headline < 0 ? [] : leftOut(headline, end);
  return {
    likely: [
      ...underHeadline.filter((line) => isStatement(line) || isDate(line)),
      ...[headline, body].flatMap(around).filter(isLabelledDate),
    ],
    doubtful: leftOut(Math.max(headline, body - NEAR), body).filter(isStatement),
  };
}

/** Says whether a changed line is in the opening of either version, with more than a counter new. */
export function openingMatcher(versions: readonly (readonly Line[])[]): (match: Match) => boolean {
  const openings = versions.map(overlookedOpening);
  const likely = new Set(openings.flatMap((opening) => opening.likely));
  const doubtful = new Set(openings.flatMap((opening) => opening.doubtful));
  return ({ earlier, later, moved }) => {
    const isLikely = [earlier, later].some((line) => line && likely.has(line));
    if (!earlier || !later) return isLikely && !moved;
    const isInOpening = isLikely || (doubtful.has(earlier) && doubtful.has(later));
    return isInOpening && withoutCounters(earlier) !== withoutCounters(later);
  };
}
