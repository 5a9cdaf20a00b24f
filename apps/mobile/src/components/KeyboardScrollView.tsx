import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Room for a field's error, or for a Footer, between the field and the keyboard. */
const CLEARANCE = 96;

/** Keeps the focused field in sight, and lets its own end scroll clear of the keyboard. */
export function KeyboardScrollView(
  props: ComponentProps<typeof KeyboardAwareScrollView>
): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={CLEARANCE} {...props} />;
}

/** For a virtualised list. A browser makes room for its keyboard by itself. */
export const ListScrollView = Platform.OS === 'web' ? undefined : KeyboardScrollView;
