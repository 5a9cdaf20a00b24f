import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button } from './Button';
import { KeyboardScrollView } from './KeyboardScrollView';
import { layout, MARGIN, MAX_WIDTH } from '../theme/metrics';

type FrameProps = Readonly<{
  title: string | ReactElement;
  /** A main tab has a large title and no way back. */
  main?: boolean;
  /** A tab bar keeps the content clear of the home bar by itself. */
  hasTabBar?: boolean;
  /** Puts a main tab into a mode, such as selecting, with a button that ends it. */
  onClose?: () => void;
  actions?: ReactNode;
  children: ReactNode;
}>;

/** A screen's title bar and margins. */
export function Frame({
  title,
  main,
  hasTabBar = main,
  onClose,
  actions,
  children,
}: FrameProps): ReactElement {
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.frame, clear, !hasTabBar && { paddingBottom: bottom }]}>
      <View style={[layout.row, main ? styles.mainBar : styles.bar]}>
        {!main && (
          <Button
            label="Back"
            icon="arrow-left"
            iconOnly
            onPress={() => navigation.goBack()}
            testID="back"
          />
        )}
        {onClose && (
          <View style={styles.close}>
            <Button label="Close" icon="close" iconOnly onPress={onClose} testID="close" />
          </View>
        )}
        {typeof title === 'string' ? (
          <AppText
            kind={main && !onClose ? 'title' : 'heading'}
            role="heading"
            numberOfLines={1}
            style={layout.fill}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
        {actions}
      </View>
      {children}
    </View>
  );
}

/** Scrolling content that keeps the focused field above the keyboard. */
export function Scrolling({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  return (
    <KeyboardScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      style={layout.fill}
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
  mainBar: { minHeight: 68, paddingHorizontal: MARGIN, paddingTop: 8 },
  bar: { minHeight: 56, paddingHorizontal: 6, gap: 4 },
  close: { marginLeft: -10 },
  content: { padding: MARGIN, paddingTop: 8, gap: MARGIN },
});
