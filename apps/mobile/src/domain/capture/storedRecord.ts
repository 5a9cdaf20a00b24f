import type { Capture, Verification } from './capture';
import type { CitationFields } from '../citation/fields';
import type { SealedReceipt } from '../formats/receipt';

/** Everything stored about a capture that an export can draw on, apart from its page and text. */
export type StoredRecord = Readonly<{
  capture: Capture;
  receipt: SealedReceipt;
  /** Oldest first. */
  history: readonly Verification[];
  citation: CitationFields;
  /** The citation as the page gave it, before any edit. */
  prefilledCitation: CitationFields;
  notes: string;
  tags: readonly string[];
}>;
