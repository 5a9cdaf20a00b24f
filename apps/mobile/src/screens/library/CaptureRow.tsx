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

export const CaptureRow = memo(function CaptureRow({
  capture,
}: Readonly<{ capture: ListedCapture }>): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const swipeable = useRef<SwipeableMethods>(null);
  const { deletingId, askToDelete } = useDelete();
  const deleting = deletingId === capture.id;
  const openTimeline = (): void => navigation.navigate('Timeline', { url: capture.requestedUrl });
  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.row}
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
        testID="capture-row"
        disabled={deleting}
        onPress={() => navigation.navigate('Detail', { id: capture.id })}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={() => askToDelete(capture)}
        style={({ pressed }) => (pressed || deleting) && dimmed}
      >
        <CaptureSummary
          capture={capture}
          snippet={capture.snippet}
          remark={
            capture.sameUrlCount > 1 && (
              <TimelineLink count={capture.sameUrlCount} onPress={openTimeline} />
            )
          }
        />
      </Pressable>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: 10 },
  hint: { width: 88, alignItems: 'center', justifyContent: 'center' },
});
