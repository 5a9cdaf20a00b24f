import { type ComponentRef, type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Panel } from './Panel';
import { TapGuard } from './TapGuard';
import { layout, MARGIN } from '../theme/metrics';
import { usePalette } from '../theme/palette';

export type Answer = 'confirm' | 'alternative' | 'cancel';

/** With no `confirm`, it is a message with an OK button. */
export type Question = Readonly<{
  title: string;
  message?: string;
  confirm?: string;
  alternative?: string;
  destructive?: boolean;
}>;

type Props = Readonly<{ question: Question; onAnswer: (answer: Answer) => void }>;

export function Dialog({ question, onAnswer }: Props): ReactElement {
  const { title, message, confirm, alternative, destructive } = question;
  const box = useRef<ComponentRef<typeof View>>(null);
  const heading = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    // On a phone `focus()` works only for text fields, so the screen reader is moved instead.
    if (Platform.OS === 'web') box.current?.focus();
    else if (heading.current) AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
  }, [question]);
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: usePalette().scrim }]}>
      <View
        ref={box}
        role="alertdialog"
        aria-modal
        aria-label={title}
        tabIndex={-1}
        style={styles.box}
      >
        <Panel style={styles.panel}>
          <ScrollView tabIndex={0} contentContainerStyle={[layout.stack, styles.text]}>
            <View ref={heading} accessible role="heading">
              <AppText kind="heading">{title}</AppText>
            </View>
            {Boolean(message) && <AppText colour="muted">{message}</AppText>}
          </ScrollView>
          {/* The second half of the double tap that raised a question must not agree to it. */}
          <TapGuard layoutKey={title}>
            {confirm !== undefined && (
              <Button
                label={confirm}
                look={destructive ? 'alarm' : 'brand'}
                onPress={() => onAnswer('confirm')}
                testID="dialog-confirm"
              />
            )}
            {alternative !== undefined && (
              <Button
                label={alternative}
                look="outline"
                onPress={() => onAnswer('alternative')}
                testID="dialog-alternative"
              />
            )}
          </TapGuard>
          <Button
            label={confirm ? 'Cancel' : 'OK'}
            look="outline"
            onPress={() => onAnswer('cancel')}
            testID="dialog-cancel"
          />
        </Panel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', justifyContent: 'center', padding: MARGIN * 1.5 },
  box: { width: '100%', maxWidth: 400, maxHeight: '85%', outlineWidth: 0, outlineStyle: 'solid' },
  panel: { flexShrink: 1, padding: 20 },
  text: { paddingBottom: 8 },
});
