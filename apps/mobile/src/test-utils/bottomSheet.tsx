import { useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

/** Material's sheet is no wider than this, but @expo/ui lays its content out at the window's width. */
const SHEET_WIDTH = 640;

export function BottomSheet({ index, onClose, children }) {
  const closed = useEffectEvent(onClose);
  useEffect(() => void (index < 0 && closed()), [index]);
  return index < 0 ? null : children;
}

export function BottomSheetScrollView(props) {
  const { width } = useWindowDimensions();
  const { maxWidth = width } = StyleSheet.flatten(props.children.props.style);
  if (Math.min(width, maxWidth) > SHEET_WIDTH) throw new Error('Android cuts off both sides.');
  if (!props.nestedScrollEnabled) throw new Error('On Android a drag moves the sheet instead.');
  return <ScrollView {...props} />;
}
