import { createElement } from 'react';
import { ScrollView } from 'react-native';

/**
 * react-native-keyboard-controller's own stand-ins are plain views, which cannot be told from those
 * that the keyboard covers. These can.
 */
export const KeyboardAwareScrollView = (props) => <ScrollView {...props} endsAboveKeyboard />;
export const KeyboardStickyView = (props) => createElement('KeyboardStickyView', props);

/** The app is drawn edge to edge, so a phone resizes nothing when its keyboard opens. */
export const staysAboveKeyboard = (element) =>
  Boolean(element) &&
  (element.type === 'KeyboardStickyView' ||
    element.props.endsAboveKeyboard ||
    staysAboveKeyboard(element.parent));
