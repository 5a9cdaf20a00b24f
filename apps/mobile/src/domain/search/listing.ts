import type { SnippetPiece } from './snippet';
import type { Capture } from '../capture/capture';

export const SORTS = ['newest', 'oldest', 'title', 'domain'] as const;
export type Sort = (typeof SORTS)[number];

/** Which captures to list, and in what order. */
export type Listing = Readonly<{
  sort: Sort;
  search?: string;
  tagId?: string;
  /** Matches the requested or the final address, without fragments. */
  url?: string;
  /** `flagged` is a caution that has not been dismissed. */
  state?: 'intact' | 'altered' | 'missing' | 'unreadable' | 'flagged';
  /** Only these captures, as in a selection. */
  ids?: readonly string[];
}>;

/** A capture's place in a listing. The next page starts after it. */
export type ListPosition = Readonly<{ seq: number; sortKey: string; capturedAt: number }>;

export type ListedCapture = Capture &
  ListPosition &
  Readonly<{ sameUrlCount: number; snippet?: readonly SnippetPiece[] }>;
