import { passageLink } from './passageLink';
import type { Anchor } from './savedQuotations';
import { brokenAtCuts, type Quotable } from './selection';
import type { CaptureRecord } from '../capture/captureRecord';
import { isCitable, toCslItem } from '../citation/cslItem';
import { type CitationStyle, formatReference, referenceHtml } from '../citation/styles';

/** HTML for the clipboard: the words, the capture's reference, and a link to the passage. */
export function quotedWithReference(
  anchor: Anchor,
  paragraph: Quotable | undefined,
  { capture, citation }: Pick<CaptureRecord, 'capture' | 'citation'>,
  style: CitationStyle
): string {
  const item = toCslItem(citation, capture);
  const plain = (text: string): string => referenceHtml([{ text, italic: false }]);
  const link = plain(
    passageLink(capture.finalUrl, paragraph ? brokenAtCuts(anchor, paragraph) : anchor)
  );
  const lines = [
    ...`“${anchor.text}”`.split('\n').map(plain),
    ...(isCitable(item) ? [referenceHtml(formatReference(item, style))] : []),
    `<a href="${link}">${link}</a>`,
  ];
  return lines.join('<br>\n');
}
