import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { readLinks } from '../../application/library/browse';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Rows } from '../../components/Rows';
import { Empty } from '../../components/States';
import type { Capture, ListedLink } from '../../domain/capture/capture';
import { MAX_LINKS } from '../../domain/extraction/links';
import type { StackNavigation } from '../../navigation/routes';
import { countOf } from '../../support/display';
import { isHttps } from '../../support/urls';
import { layout } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { LIVE, usePagedRead } from '../shared/reads';

function LinkRow({ link }: Readonly<{ link: ListedLink }>): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { url, anchorText, timesCaptured } = link;
  return (
    <View
      style={[layout.row, styles.link, { borderTopColor: usePalette().rule }]}
      testID="link-row"
    >
      <View style={[layout.fill, layout.tight]}>
        {anchorText !== '' && (
          <AppText kind="strong" numberOfLines={3}>
            {anchorText}
          </AppText>
        )}
        <AppText kind="detail" colour="muted" selectable numberOfLines={4}>
          {url}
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

export function LinksTab({ capture }: Readonly<{ capture: Capture }>): ReactElement {
  const { id } = capture;
  const source = usePagedRead<ListedLink, number>([LIVE, 'links', id], (archive, start) =>
    readLinks(archive, id, start)
  );
  const linkCount = source.rows?.length ?? 0;
  const header = (
    <AppText kind="heading" role="heading" style={styles.count} testID="link-count">
      {linkCount >= MAX_LINKS && 'The first '}
      {countOf(linkCount, 'link')}
    </AppText>
  );
  return (
    <Rows
      testID="link-list"
      source={source}
      header={header}
      keyExtractor={(link) => String(link.position)}
      renderRow={(link) => <LinkRow link={link} />}
      empty={
        <Empty icon="link-variant-off" title="No links" text="This page links to no other page." />
      }
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingVertical: 14 },
  link: { gap: 12, paddingVertical: 10, borderTopWidth: 1 },
});
