import { useState } from 'react';

import type { Author } from '../../domain/citation/fields';
import { joinName } from '../../domain/citation/names';
import { looksLikeOrganisation, splitNames } from '../../domain/citation/splitNames';

/** A name that was split or joined. Neither is exact, so the way back is remembered. */
type Switch = Readonly<{ before: readonly Author[]; after: readonly Author[] }>;

export type NameList = Readonly<{
  removed: Readonly<{ name: Author; index: number }> | null;
  /** Counts the changes that move the rows. */
  moves: number;
  /** How many names `splitAll` would split. */
  splittable: number;
  edit(index: number, name: Author): void;
  remove(index: number): void;
  undoRemoval(): void;
  swapWithNext(index: number): void;
  /** Splits a whole name, joins a split one, or takes back the last of those. */
  switchForm(index: number): void;
  /** Whether the name is one of several that were split from one. */
  wasInAList(index: number): boolean;
  splitAll(): void;
}>;

const isSplittable = (name: Author): name is { literal: string } =>
  'literal' in name && name.literal !== '' && !looksLikeOrganisation(name.literal);

function switchOf(name: Author): Switch {
  const after = 'literal' in name ? splitNames(name.literal) : [joinName(name)];
  return { before: [name], after: after.length > 0 ? after : [{ family: '', given: '' }] };
}

export function useNameList(
  names: readonly Author[],
  onChange: (names: readonly Author[]) => void
): NameList {
  const [removed, setRemoved] = useState<NameList['removed']>(null);
  const [switches, setSwitches] = useState<readonly Switch[]>([]);
  const [moves, setMoves] = useState(0);

  const replace = (index: number, count: number, ...others: readonly Author[]): void =>
    onChange([...names.slice(0, index), ...others, ...names.slice(index + count)]);

  /** The switch that made this name, if all that it made is still there, unedited and in order. */
  function madeBy(index: number): Switch | undefined {
    return switches.find(({ after }) => {
      const start = names.indexOf(after[0] as Author);
      const isIntact = start >= 0 && after.every((name, at) => names[start + at] === name);
      return isIntact && index >= start && index < start + after.length;
    });
  }

  return {
    removed,
    moves,
    splittable: names.filter(isSplittable).length,
    edit: (index, name) => replace(index, 1, name),
    remove(index) {
      setRemoved({ name: names[index] as Author, index });
      setMoves(moves + 1);
      replace(index, 1);
    },
    undoRemoval() {
      if (removed) replace(removed.index, 0, removed.name);
      setRemoved(null);
      setMoves(moves + 1);
    },
    swapWithNext(index) {
      setMoves(moves + 1);
      replace(index, 2, ...names.slice(index, index + 2).reverse());
    },
    switchForm(index) {
      const earlier = madeBy(index);
      const made = earlier ?? switchOf(names[index] as Author);
      const { before, after } = made;
      if (after.length > 1) setMoves(moves + 1);
      if (earlier) return replace(names.indexOf(after[0] as Author), after.length, ...before);
      setSwitches([...switches, made]);
      return replace(index, 1, ...after);
    },
    wasInAList: (index) => (madeBy(index)?.after.length ?? 0) > 1,
    splitAll() {
      const made = names.map((name) => (isSplittable(name) ? switchOf(name) : null));
      setSwitches([...switches, ...made.filter((each) => each !== null)]);
      setMoves(moves + 1);
      onChange(names.flatMap((name, index) => made[index]?.after ?? [name]));
    },
  };
}
