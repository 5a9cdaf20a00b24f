import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { viewDirection } from './direction';
import { usePalette } from '../../theme/palette';

type Props = Readonly<{
  /** A stretch to bring into view, unless it shows without scrolling. */
  left: number;
  length: number;
  children: ReactNode;
}>;

/** What is revealed keeps a little of what comes before it. */
const CONTEXT = 40;

/**
 * Holds a table or code that may be wider than the screen, and shades an edge with more beyond it.
 * Give it a key, or a recycled row keeps another's scroll offset.
 */
export function Sideways({ left, length, children }: Props): ReactElement {
  const { outline } = usePalette();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const context = Math.max(0, Math.min(CONTEXT, left, width - length));
  const x = width === 0 || left + length <= width ? 0 : left - context;
  useEffect(() => scroller.current?.scrollTo({ x, animated: false }), [x, contentWidth]);

  const shadedSides = [offset > 1 && 1, offset + width < contentWidth - 1 && -1];
  const boxShadow = shadedSides
    .flatMap((side) => (side ? `inset ${side * 12}px 0 10px -12px ${outline}` : []))
    .join();
  // Each platform counts a right-to-left scroll offset differently, so this is always left to right.
  return (
    <View {...viewDirection('ltr')}>
      <ScrollView
        ref={scroller}
        horizontal
        tabIndex={0}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        scrollEventThrottle={50}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {boxShadow !== '' && <View style={[StyleSheet.absoluteFill, styles.shade, { boxShadow }]} />}
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 }, shade: { pointerEvents: 'none' } });
