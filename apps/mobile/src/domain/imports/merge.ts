import type { Details } from '../capture/details';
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
    quotations: joined(local.quotations, incoming.quotations, ({ id }) => id),
    citation: local.citation ?? incoming.citation,
    checks:
      checks === local.checks ? checks : [...checks].sort((a, b) => a.verifiedAt - b.verifiedAt),
  };
  const keys = Object.keys(gains) as (keyof typeof gains)[];
  return keys.every((key) => gains[key] === local[key]) ? local : { ...local, ...gains };
}
