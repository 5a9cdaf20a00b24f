import { BottomSheet, BottomSheetScrollView } from '@expo/ui/community/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button } from './Button';
import { MenuEntry, type MenuItem } from './MenuEntry';
import { MARGIN } from '../theme/metrics';
import { usePalette } from '../theme/palette';

type Props = Readonly<{
  title: string;
  items: readonly MenuItem[];
  /** Choices of one kind, set two abreast above the items to keep a long menu short. */
  tiles?: readonly MenuItem[];
  onClosed: () => void;
  /** Shown between the tiles and the items. */
  children?: ReactNode;
}>;

/** Android's sheet is no wider, but its content is laid out at the width of the window. */
const ANDROID_SHEET_WIDTH = 640;

/** An action sheet, open while it is mounted. */
export function Menu({ title, items, tiles, onClosed, children }: Props): ReactElement {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const [open, setOpen] = useState(true);
  const chosen = useRef<MenuItem>(undefined);
  useEffect(() => Keyboard.dismiss(), []);

  // iOS cannot present a share sheet while this one is closing, so the choice runs afterwards.
  function close(item?: MenuItem): void {
    chosen.current ??= item;
    setOpen(false);
  }
  function closed(): void {
    onClosed();
    chosen.current?.run();
  }

  return (
    <BottomSheet
      index={open ? 0 : -1}
      enablePanDownToClose
      onClose={closed}
      backgroundStyle={{ backgroundColor: palette.panel, paddingHorizontal: 0 }}
    >
      <BottomSheetScrollView nestedScrollEnabled style={{ maxHeight: height * 0.85 }}>
        <SafeAreaView edges={['bottom']} style={styles.sheet}>
          <AppText kind="heading" role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {tiles && (
            <View style={styles.tiles}>
              {tiles.map((item) => (
                <MenuEntry key={item.testID} item={item} shape="tile" onPress={() => close(item)} />
              ))}
            </View>
          )}
          {children}
          {items.map((item) => (
            <MenuEntry key={item.testID} item={item} shape="row" onPress={() => close(item)} />
          ))}
          <View style={styles.cancel}>
            <Button label="Cancel" look="outline" onPress={() => close()} testID="menu-cancel" />
          </View>
        </SafeAreaView>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: ANDROID_SHEET_WIDTH,
    alignSelf: 'center',
    padding: MARGIN,
    paddingTop: 0,
  },
  title: { textAlign: 'center', paddingBottom: 12 },
  cancel: { marginTop: 8 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginBottom: 8 },
});
