import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { CaptureSummary } from './CaptureSummary';
import { TimelineLink } from './TimelineLink';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { dimmed } from '../../components/Tappable';
import type { ListedCapture } from '../../domain/search/listing';
import type { StackNavigation } from '../../navigation/routes';
import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { useDelete } from '../shared/useDelete';

function DeleteHint(): ReactElement {
  return (
    <View aria-hidden style={styles.hint}>
      <Icon name="delete-outline" size={24} colour="alarm" />
      <AppText kind="label" colour="alarm">
        Delete
      </AppText>
    </View>
  );
}

type Props = Readonly<{
  capture: ListedCapture;
  /** What was searched for, so that the capture opens at its match. */
  search?: string;
  /** Undefined unless captures are being selected. */
  selected?: boolean;
  onSelect?: (id: string) => void;
}>;

export const CaptureRow = memo(function CaptureRow(props: Props): ReactElement {
  const { capture, search, selected, onSelect } = props;
  const { id, requestedUrl, sameUrlCount } = capture;
  const navigation = useNavigation<StackNavigation>();
  const swipeable = useRef<SwipeableMethods>(null);
  const { deletingId, askToDelete } = useDelete();
  const { brandWash, panel } = usePalette();
  const deleting = deletingId === id;
  const selecting = selected !== undefined;

  const open = (): void =>
    navigation.navigate('Detail', { id, search: search?.trim() || undefined });
  const select = (): void => onSelect?.(id);
  const openTimeline = (): void => navigation.navigate('Timeline', { url: requestedUrl });
  // What a long press and a swipe do, for someone who uses a screen reader.
  const actions = [
    ...(onSelect ? [{ name: 'select', label: 'Select', run: select }] : []),
    { name: 'delete', label: 'Delete', run: () => askToDelete(capture) },
  ];

  return (
    <Swipeable
      ref={swipeable}
      enabled={!selecting}
      containerStyle={styles.row}
      childrenContainerStyle={[styles.card, { backgroundColor: selected ? brandWash : panel }]}
      overshootRight={false}
      renderRightActions={() => <DeleteHint />}
      onSwipeableOpen={() => {
        swipeable.current?.close();
        askToDelete(capture);
      }}
    >
      {/* React Native's own Pressable would also fire at the end of a swipe. */}
      <Pressable
        role="button"
        aria-pressed={selected}
        accessibilityState={{ selected }}
        testID="capture-row"
        disabled={deleting}
        onPress={selecting ? select : open}
        onLongPress={onSelect && select}
        accessibilityActions={selecting ? [] : actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
        style={({ pressed }) => (pressed || deleting) && dimmed}
      >
        <CaptureSummary capture={capture} snippet={capture.snippet} selected={selected} />
      </Pressable>
      {sameUrlCount > 1 && (
        <TimelineLink count={sameUrlCount} disabled={selecting} onPress={openTimeline} />
      )}
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: 10 },
  card: { borderRadius: RADIUS },
  hint: { width: 88, alignItems: 'center', justifyContent: 'center' },
});
