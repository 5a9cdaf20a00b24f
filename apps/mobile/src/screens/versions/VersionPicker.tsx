import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IntegrityBadge } from '../../components/IntegrityBadge';
import { Menu } from '../../components/Menu';
import type { MenuItem } from '../../components/MenuEntry';
import { Tappable } from '../../components/Tappable';
import type { Capture } from '../../domain/capture/capture';
import { localSecond } from '../../support/display';
import { layout } from '../../theme/metrics';

type Props = Readonly<{
  label: string;
  chosen: Capture;
  choices: readonly Capture[];
  onChoose: (id: string) => void;
}>;

/** One side of a comparison, with a menu of the captures that can take its place. */
export function VersionPicker({ label, chosen, choices, onChoose }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const items = choices.map(({ id, capturedAt }, index): MenuItem => ({
    label: localSecond(capturedAt),
    icon: id === chosen.id ? 'radiobox-marked' : 'radiobox-blank',
    testID: `version-${index}`,
    run: () => onChoose(id),
  }));
  return (
    <>
      <Tappable
        onPress={() => setOpen(true)}
        style={[layout.row, styles.side]}
        testID={`compare-${label.toLowerCase()}`}
      >
        <View style={layout.fill}>
          <AppText kind="label" colour="muted">
            {label}
          </AppText>
          <View style={layout.row}>
            <AppText style={layout.shrink}>{localSecond(chosen.capturedAt)}</AppText>
            <Icon name="menu-down" colour="muted" />
          </View>
        </View>
        <View>
          <IntegrityBadge integrity={chosen.integrity} />
        </View>
      </Tappable>
      {open && <Menu title="Choose a capture" items={items} onClosed={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ side: { paddingVertical: 4 } });
