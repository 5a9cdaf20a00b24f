import { type ReactElement, useCallback, useState } from 'react';

import { QuoteForm } from './QuoteForm';
import { useSavedQuotations } from './useSavedQuotations';
import { WordPicker } from './WordPicker';
import { loadQuotable } from '../../application/quotations/savedQuotations';
import { AppText } from '../../components/AppText';
import { Frame } from '../../components/Frame';
import { Empty, Loading } from '../../components/States';
import type { CaptureRecord } from '../../domain/capture/captureRecord';
import type { Quotation } from '../../domain/capture/details';
import { anchorOf } from '../../domain/quotation/selection';
import type { StackProps } from '../../navigation/routes';
import { FIXED, useRead } from '../shared/reads';
import { useRecord } from '../shared/useRecord';

const PROMPTS = [
  'Tap the first word.',
  'Now tap the last word.',
  'To choose again, tap a new first word.',
];

const NO_WORDS = (
  <Empty icon="format-quote-close" title="Nothing to quote here" text="Try another paragraph." />
);

function NewQuote({
  record,
  block,
}: Readonly<{ record: CaptureRecord; block: number }>): ReactElement {
  const { id } = record.capture;
  const read = useRead([FIXED, 'quotable', id, block], (archive) =>
    loadQuotable(archive, id, block)
  );
  const [ends, setEnds] = useState<readonly number[]>([]);
  const tap = useCallback(
    (word: number) => setEnds((before) => (before.length === 1 ? [...before, word] : [word])),
    []
  );
  if (!read.data) return <Loading read={read} />;
  if (read.data.words.length === 0) return NO_WORDS;
  const [first, last = first] = ends;
  const anchor = first === undefined ? null : anchorOf(read.data, first, last ?? first);
  return (
    <QuoteForm record={record} anchor={anchor} paragraph={read.data} prompt={PROMPTS[ends.length]}>
      <WordPicker quotable={read.data} ends={ends} onTap={tap} />
    </QuoteForm>
  );
}

function SavedQuote({
  record,
  saved,
}: Readonly<{ record: CaptureRecord; saved: Quotation }>): ReactElement {
  const { id } = record.capture;
  const placed = useSavedQuotations(id).find(({ quotation }) => quotation.id === saved.id);
  // As it is known on opening, since to load again would lose a comment that is being typed.
  const [block] = useState(placed?.passage?.block);
  const read = useRead([FIXED, 'quotable', id, block], async (archive) =>
    block === undefined ? null : loadQuotable(archive, id, block)
  );
  if (read.isPending) return <Loading read={read} />;
  return (
    <QuoteForm record={record} anchor={saved} paragraph={read.data ?? undefined} saved={saved}>
      <AppText selectable>“{saved.text}”</AppText>
    </QuoteForm>
  );
}

/** Chooses words of a paragraph to copy or save, or opens a quotation that was saved before. */
export function QuoteScreen({ route: { params } }: StackProps<'Quote'>): ReactElement {
  const read = useRecord(params.id);

  function content(record: CaptureRecord): ReactElement {
    if ('block' in params) return <NewQuote record={record} block={params.block} />;
    const saved = record.quotations.find(({ id }) => id === params.quotationId);
    return saved ? <SavedQuote record={record} saved={saved} /> : NO_WORDS;
  }

  return <Frame title="Quote">{read.data ? content(read.data) : <Loading read={read} />}</Frame>;
}
