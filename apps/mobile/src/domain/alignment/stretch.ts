/** A range of each of two sequences. Ends are exclusive, and either range may be empty. */
export type Stretch = Readonly<
  Record<'earlierStart' | 'earlierEnd' | 'laterStart' | 'laterEnd', number>
>;

/** A place in each of two sequences. */
export type Pair = readonly [earlier: number, later: number];
