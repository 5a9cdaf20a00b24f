import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { ListedLink } from '../../domain/capture/capture';
import type { StackNavigation } from '../../navigation/routes';
import { isHttps, readableAddress } from '../../support/urls';
import { layout } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

type Props = Readonly<{ link: ListedLink; timesCaptured: number }>;

export function LinkRow({ link, timesCaptured }: Props): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { url, anchorText } = link;
  return (
    <View
      style={[layout.row, styles.link, { borderBottomColor: usePalette().rule }]}
      testID="link-row"
    >
      <View style={[layout.fill, layout.tight]}>
        {anchorText !== '' && (
          <AppText kind="strong" numberOfLines={3}>
            {anchorText}
          </AppText>
        )}
        <AppText kind="detail" colour="muted" selectable numberOfLines={2}>
          {readableAddress(url)}
        </AppText>
        {timesCaptured > 0 && (
          <View style={layout.row}>
            <Button
              label={`captured ${timesCaptured}×`}
              icon="archive-check-outline"
              onPress={() => navigation.navigate('Timeline', { url })}
              testID="link-captured"
            />
          </View>
        )}
      </View>
      {isHttps(url) && (
        <Button
          label={`Capture ${anchorText || url}`}
          icon="tray-arrow-down"
          iconOnly
          look="outline"
          onPress={() => navigation.navigate('NewCapture', { url, startAtOnce: true })}
          testID="link-capture"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ link: { gap: 12, paddingVertical: 10, borderBottomWidth: 1 } });
