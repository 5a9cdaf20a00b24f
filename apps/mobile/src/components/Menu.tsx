import { BottomSheet, BottomSheetScrollView } from '@expo/ui/community/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { layout, MARGIN } from '../theme/metrics';
import { usePalette } from '../theme/palette';

export type MenuItem = Readonly<{
  label: string;
  icon: IconName;
  testID: string;
  destructive?: boolean;
  /** Draws a rule above the item, to set it apart from those before it. */
  startsGroup?: boolean;
  run: () => void;
}>;

type Props = Readonly<{
  title: string;
  items: readonly MenuItem[];
  onClosed: () => void;
  /** Shown above the items. */
  children?: ReactNode;
}>;

/** Android's sheet is no wider, but its content is laid out at the width of the window. */
const ANDROID_SHEET_WIDTH = 640;

/** An action sheet, open while it is mounted. */
export function Menu({ title, items, onClosed, children }: Props): ReactElement {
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
          {children}
          {items.map((item, index) => (
            <Tappable
              key={item.testID}
              aria-label={item.label}
              testID={item.testID}
              onPress={() => close(item)}
              style={[
                layout.row,
                styles.item,
                (item.startsGroup || index === 0) && {
                  borderTopWidth: 1,
                  borderTopColor: palette.rule,
                },
              ]}
            >
              <Icon name={item.icon} size={22} colour={item.destructive ? 'alarm' : 'ink'} />
              <AppText
                kind="strong"
                colour={item.destructive ? 'alarm' : 'ink'}
                style={layout.fill}
              >
                {item.label}
              </AppText>
            </Tappable>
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
  item: { minHeight: 48, gap: 14 },
});
