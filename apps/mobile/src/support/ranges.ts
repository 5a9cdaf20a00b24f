import type { Bytes } from './bytes';

/** An open file that may be too large to hold in memory. */
export type RangeReader = Readonly<{
  size: number;
  /** Gives fewer bytes than `length` only at the end of the file. `length` is above zero. */
  read(start: number, length: number): Promise<Bytes>;
  close(): Promise<void>;
}>;
