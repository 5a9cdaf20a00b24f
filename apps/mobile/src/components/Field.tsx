import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from './AppText';
import { layout, TOUCH_SIZE } from '../theme/metrics';
import { usePalette } from '../theme/palette';

type Props = TextInputProps &
  Readonly<{
    label: string;
    /** For a field whose placeholder says what it is. The label is still its accessible name. */
    hideLabel?: boolean;
    hint?: string;
    error?: string | null;
    /** A control that sits beside the input. */
    beside?: ReactNode;
  }>;

/** Settings for text that a keyboard must not improve. */
export const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function Field(props: Props): ReactElement {
  const { label, hideLabel, hint, error, beside, style, ...input } = props;
  const palette = usePalette();
  const colours = {
    color: palette.ink,
    backgroundColor: palette.panel,
    borderColor: error ? palette.alarm : palette.rule,
  };
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <AppText kind="label" colour="muted">
          {label}
        </AppText>
      )}
      <View style={layout.row}>
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          style={[layout.fill, styles.input, colours, style]}
          {...input}
        />
        {beside}
      </View>
      {Boolean(error ?? hint) && (
        <AppText
          kind="detail"
          colour={error ? 'alarm' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: TOUCH_SIZE,
    borderRadius: 12,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: 11,
    fontSize: 16,
  },
});
