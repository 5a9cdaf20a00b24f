import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkRow } from './LinkRow';
import { useSummary } from './useSummary';
import { countLinks, loadTimesCaptured, readLinks } from '../../application/library/readLinks';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Field, verbatim } from '../../components/Field';
import { Rows } from '../../components/Rows';
import { Empty } from '../../components/States';
import type { ListedLink } from '../../domain/capture/capture';
import { MAX_LINKS } from '../../domain/extraction/links';
import { countOf, groupDigits } from '../../support/display';
import { layout } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { FIXED, LIVE_BUT_FOR_EDITS, usePagedRead, useRead } from '../shared/reads';
import { useSearchText } from '../shared/useSearchText';

function countText(total: number, matching: number | null | undefined): string {
  const all = countOf(total, 'link');
  if (typeof matching === 'number') return `${groupDigits(matching)} of ${all}`;
  return total >= MAX_LINKS ? `The first ${all}` : all;
}

export function LinksTab({ id }: Readonly<{ id: string }>): ReactElement {
  const { rule } = usePalette();
  const total = useSummary(id).data?.linkCount;
  const search = useSearchText();
  const [articleOnly, setArticleOnly] = useState(false);
  const filter = { text: search.settled.trim(), articleOnly };
  const isFiltered = filter.text !== '' || articleOnly;
  const source = usePagedRead<ListedLink, number>([FIXED, 'links', id, filter], (archive, start) =>
    readLinks(archive, id, filter, start)
  );
  const { data: timesCaptured } = useRead([LIVE_BUT_FOR_EDITS, 'timesCaptured'], loadTimesCaptured);
  const { data: matching } = useRead([FIXED, 'linkCount', id, filter], async (archive) =>
    isFiltered ? countLinks(archive, id, filter) : null
  );

  return (
    <>
      {total !== undefined && (
        <View style={[layout.inset, styles.controls, { borderBottomColor: rule }]}>
          {total > 0 && (
            <Field
              label="Filter links"
              hideLabel
              placeholder="Filter by text or address"
              value={search.typed}
              onChangeText={search.type}
              enterKeyHint="search"
              {...verbatim}
              testID="link-filter"
            />
          )}
          <View style={[layout.wrap, styles.summary]}>
            <AppText kind="strong" role="heading" testID="link-count">
              {countText(total, matching)}
            </AppText>
            {total > 0 && (
              <View role="radiogroup" aria-label="Links shown" style={layout.row}>
                <Chip
                  label="Article"
                  selected={articleOnly}
                  onPress={() => setArticleOnly(true)}
                  testID="links-article"
                />
                <Chip
                  label="Whole page"
                  selected={!articleOnly}
                  onPress={() => setArticleOnly(false)}
                  testID="links-all"
                />
              </View>
            )}
          </View>
        </View>
      )}
      <Rows
        testID="link-list"
        source={source}
        keyExtractor={(link) => String(link.position)}
        renderRow={(link) => <LinkRow link={link} timesCaptured={timesCaptured?.(link.url) ?? 0} />}
        empty={
          isFiltered ? (
            <Empty
              icon="filter-off-outline"
              title="No matching links"
              text="Change the filter to see more."
            />
          ) : (
            <Empty
              icon="link-variant-off"
              title="No links"
              text="This page links to no other page."
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: 10, borderBottomWidth: 1 },
  summary: { justifyContent: 'space-between', minHeight: 48 },
});
