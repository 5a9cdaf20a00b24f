import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { Menu } from '../../components/Menu';
import type { Tag } from '../../domain/capture/capture';
import { type Sort, SORTS } from '../../domain/search/listing';
import { layout } from '../../theme/metrics';

const SORT_LABELS: Readonly<Record<Sort, string>> = {
  newest: 'Newest',
  oldest: 'Oldest',
  title: 'Title',
  domain: 'Domain',
};

type Props = Readonly<{
  sort: Sort;
  onSort: (sort: Sort) => void;
  tags: readonly Tag[];
  selected: Tag | undefined;
  onSelect: (tagId: string | undefined) => void;
}>;

export function FilterBar({ sort, onSort, tags, selected, onSelect }: Props): ReactElement {
  const [choosingSort, setChoosingSort] = useState(false);
  // The chosen tag comes first, so that a filter is never out of sight.
  const ordered = selected ? [selected, ...tags.filter((tag) => tag !== selected)] : tags;
  return (
    <>
      <ScrollView
        key={selected?.id}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={[layout.row, layout.inset]}
      >
        <Chip
          label={SORT_LABELS[sort]}
          aria-label={`Sort: ${SORT_LABELS[sort]}`}
          icon="sort"
          onPress={() => setChoosingSort(true)}
          testID="sort"
        />
        {ordered.map((tag) => (
          <Chip
            key={tag.id}
            label={tag.name}
            selected={tag === selected}
            onPress={() => onSelect(tag === selected ? undefined : tag.id)}
            testID="tag-filter"
          />
        ))}
      </ScrollView>
      {choosingSort && (
        <Menu
          title="Sort by"
          onClosed={() => setChoosingSort(false)}
          items={SORTS.map((choice) => ({
            label: SORT_LABELS[choice],
            icon: choice === sort ? 'radiobox-marked' : 'radiobox-blank',
            testID: `sort-${choice}`,
            run: () => onSort(choice),
          }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ bar: { flexGrow: 0, flexShrink: 0, marginVertical: 6 } });
