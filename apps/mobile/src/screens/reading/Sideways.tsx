import { type ComponentRef, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { viewDirection } from './direction';

type Props = Readonly<{
  /** A distance from the left edge to bring into view. */
  reveal: number;
  children: ReactNode;
}>;

/** What is revealed keeps a little of what comes before it. */
const CONTEXT = 80;

/** Holds a table or code that may be wider than the screen. */
export function Sideways({ reveal, children }: Props): ReactElement {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const x = Math.max(0, reveal - CONTEXT);
  useEffect(() => scroller.current?.scrollTo({ x, animated: false }), [x]);
  // Each platform counts a right-to-left scroll offset differently, so this is always left to right.
  return (
    <View {...viewDirection('ltr')}>
      <ScrollView
        ref={scroller}
        horizontal
        persistentScrollbar
        tabIndex={0}
        onContentSizeChange={() => scroller.current?.scrollTo({ x, animated: false })}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
