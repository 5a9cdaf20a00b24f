import { getStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Field, verbatim } from '../../components/Field';
import { TapGuard } from '../../components/TapGuard';

type Props = Readonly<{
  text: string;
  onChange: (text: string) => void;
  /** Without it, the Enter key starts a new line. */
  onSubmit: (() => void) | undefined;
  error: string | null;
  readOnly: boolean;
  autoFocus: boolean;
}>;

const NOTHING_TO_PASTE =
  'There is no text to paste, or the app may not read it. Paste it into the field.';

/** Takes an address, a sentence or a whole list. The clipboard is read only on a tap. */
export function AddressField({ text, onChange, onSubmit, error, ...input }: Props): ReactElement {
  const [pasteFailed, setPasteFailed] = useState(false);

  async function paste(): Promise<void> {
    const copied = await getStringAsync().catch(() => '');
    setPasteFailed(copied.trim() === '');
    if (copied.trim() !== '') onChange(copied);
  }

  const isEmpty = text === '';
  const button = isEmpty ? (
    <Button label="Paste" icon="content-paste" onPress={paste} testID="paste" />
  ) : (
    <Button
      label="Clear"
      icon="close"
      iconOnly
      disabled={input.readOnly}
      onPress={() => onChange('')}
    />
  );
  return (
    <Field
      label="Page address"
      placeholder="example.org/article"
      hint={isEmpty ? 'Or a DOI, or text with many addresses, such as footnotes.' : undefined}
      value={text}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      // React Native calls this `submitBehavior` now, but its web version does not.
      blurOnSubmit={Boolean(onSubmit)}
      enterKeyHint={onSubmit ? 'go' : undefined}
      error={isEmpty && pasteFailed ? NOTHING_TO_PASTE : error}
      beside={<TapGuard layoutKey={isEmpty}>{button}</TapGuard>}
      multiline
      inputMode="url"
      style={styles.input}
      testID="url-input"
      {...verbatim}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 88, maxHeight: 160, textAlignVertical: 'top' },
});
