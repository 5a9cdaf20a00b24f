import type { Details, Quotation } from '../capture/details';
import { caselessName } from '../capture/tags';

/** The local list, and after it each new item. The same list if none is new. */
function joined<Item>(
  local: readonly Item[],
  incoming: readonly Item[],
  keyOf: (item: Item) => string
): readonly Item[] {
  const known = new Set(local.map(keyOf));
  const added = incoming.filter((item) => !known.has(keyOf(item)) && known.add(keyOf(item)));
  return added.length > 0 ? [...local, ...added] : local;
}

/** As whole lines, so that "guilty" is not taken to be in "not guilty". */
const holdsNote = (whole: string, part: string): boolean =>
  part === '' || `\n${whole}\n`.includes(`\n${part}\n`);

function bothNotes(local: string, incoming: string): string {
  if (holdsNote(local, incoming)) return local;
  return holdsNote(incoming, local) ? incoming : `${local}\n\n${incoming}`;
}

/** A quotation's comment is a note too. The same list if nothing is new. */
function joinedQuotations(
  local: readonly Quotation[],
  incoming: readonly Quotation[]
): readonly Quotation[] {
  const comments = new Map(incoming.map(({ id, comment }) => [id, comment]));
  const commented = local.map((quotation) => {
    const comment = bothNotes(quotation.comment, comments.get(quotation.id) ?? '');
    return comment === quotation.comment ? quotation : { ...quotation, comment };
  });
  const isSame = commented.every((quotation, index) => quotation === local[index]);
  return joined(isSame ? local : commented, incoming, ({ id }) => id);
}

/**
 * Joins what came in a file to a capture that is already here, and overwrites nothing. Its facts,
 * its state and whether it was received are never the file's to change. Gives `local` itself if
 * the file adds nothing, so joining twice changes nothing.
 */
export function mergeDetails(local: Details, incoming: Details): Details {
  const checks = joined(
    local.checks,
    incoming.checks,
    ({ verifiedAt, result, foundSha256 }) => `${verifiedAt} ${result} ${foundSha256}`
  );
  const gains = {
    notes: bothNotes(local.notes, incoming.notes),
    tags: joined(local.tags, incoming.tags, caselessName),
    quotations: joinedQuotations(local.quotations, incoming.quotations),
    citation: local.citation ?? incoming.citation,
    checks:
      checks === local.checks ? checks : [...checks].sort((a, b) => a.verifiedAt - b.verifiedAt),
  };
  const keys = Object.keys(gains) as (keyof typeof gains)[];
  return keys.every((key) => gains[key] === local[key]) ? local : { ...local, ...gains };
}
