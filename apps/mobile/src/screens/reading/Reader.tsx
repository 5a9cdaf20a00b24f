import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlockList } from './BlockList';
import { BlockView } from './BlockView';
import { FindBar } from './FindBar';
import { Headline } from './Headline';
import type { HighlightKind } from './MarkedText';
import { ReadingBar } from './ReadingBar';
import { useBlocks } from './useBlocks';
import { useFind } from './useFind';
import { usePosition } from './usePosition';
import type { Opening } from '../../application/library/opening';
import { TEXT_SIZE } from '../../application/preferences';
import type { ContentSummary } from '../../domain/capture/content';
import { rangesByBlock } from '../../domain/reading/runs';
import { blockOf } from '../../domain/reading/target';
import type { Passage } from '../../domain/search/passage';
import { usePalette } from '../../theme/palette';
import { usePreference } from '../shared/usePreference';

type Props = Readonly<{
  id: string;
  summary: ContentSummary;
  opening: Opening;
  /** Stands above the first block, and holds the facts while they are open. */
  header: ReactNode;
  factsOpen: boolean;
  empty: ReactElement;
  quotations?: readonly Passage[];
  onLongPress?: (position: number) => void;
}>;

/** A page's text, under its controls. */
export function Reader(props: Props): ReactElement {
  const { id, summary, opening, header, factsOpen, empty, quotations, onLongPress } = props;
  const { rule } = usePalette();
  const [size = TEXT_SIZE.initial, setSize] = usePreference(TEXT_SIZE);
  const position = usePosition(id, opening, factsOpen);
  const { view, target } = position;
  const blocks = useBlocks(id, view, blockOf(target));
  const first = 'passage' in opening.target ? opening.target.passage : undefined;
  const find = useFind(id, view, opening.find, first);
  const { matches, current } = find;

  const [followed, setFollowed] = useState(current);
  if (current !== followed) {
    setFollowed(current);
    if (current) position.goTo(current);
  }

  const highlights = useMemo(
    () =>
      rangesByBlock<HighlightKind>([
        ['quotation', quotations ?? []],
        ['match', matches ?? []],
        ['current', current ? [current.passage] : []],
      ]),
    [quotations, matches, current]
  );

  function resize(next: number): void {
    position.stay();
    setSize(next);
  }

  return (
    <>
      {summary.blockCount > 0 && (
        <View style={[styles.controls, { borderBottomColor: rule }]}>
          <ReadingBar
            view={view}
            onView={position.switchView}
            size={size}
            onSize={resize}
            onFind={find.open}
          />
          {find.typed !== null && (
            <FindBar find={find} onShowWhole={() => position.switchView('whole')} />
          )}
        </View>
      )}
      <BlockList
        key={blocks.key}
        blocks={blocks}
        target={target}
        textSize={size}
        onMove={position.moved}
        empty={empty}
        header={
          <View style={styles.header}>
            {header}
            {view === 'article' && (
              <Headline title={summary.citation.title} blocks={blocks.rows ?? []} size={size} />
            )}
          </View>
        }
        renderBlock={(block, previous) => (
          <BlockView
            block={block}
            previous={previous}
            size={size}
            marksHidden={view === 'whole'}
            highlights={highlights.get(block.position)}
            onLongPress={onLongPress && (() => onLongPress(block.position))}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { borderBottomWidth: 1 },
  // The list tells the very top from the first block by this row, so it always has a height.
  header: { minHeight: 4 },
});
