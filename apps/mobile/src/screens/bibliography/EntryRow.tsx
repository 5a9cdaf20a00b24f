import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import type { ListEntry } from '../../domain/citation/referenceList';
import type { StackNavigation } from '../../navigation/routes';
import { layout } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { ReferenceText } from '../cite/ReferenceText';

type Props = Readonly<{ entry: ListEntry; caution: string | undefined }>;

/** A reference in the list. A tap opens it for correction. */
export function EntryRow({ entry, caution }: Props): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  return (
    <Tappable
      onPress={() => navigation.navigate('Cite', { id: entry.id })}
      style={[styles.entry, { borderTopColor: usePalette().rule }]}
    >
      <ReferenceText runs={entry.runs} testID="bibliography-entry" />
      {caution !== undefined && (
        <View style={layout.row}>
          <Icon name="alert-outline" size={16} colour="caution" />
          <AppText kind="label" colour="caution" style={layout.fill}>
            {caution}
          </AppText>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({ entry: { borderTopWidth: 1, paddingVertical: 12, gap: 4 } });
