/** The end is exclusive. */
export type Range = readonly [start: number, end: number];

/** Where a quotation lies among the terms of a source. */
export type Placement = Readonly<{
  isExact: boolean;
  /** The source's terms for each part that could be placed, in order. */
  spans: readonly Range[];
  /** The source's terms that the quotation lacks or has otherwise. */
  sourceDifferences: readonly Range[];
  /** The characters of the quotation that the source lacks or has otherwise. */
  typedDifferences: readonly Range[];
  /** The share of the quotation that agrees, up to 1. */
  closeness: number;
}>;
