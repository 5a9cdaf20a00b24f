import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChoiceChip } from './ChoiceChip';
import type { Filter } from './useFilter';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field, verbatim } from '../../components/Field';
import type { Listing, Sort } from '../../domain/search/listing';
import { layout } from '../../theme/metrics';

const SORT_LABELS: Readonly<Record<Sort, string>> = {
  newest: 'Newest',
  oldest: 'Oldest',
  title: 'Title',
  domain: 'Domain',
};

const STATE_LABELS: Readonly<Record<NonNullable<Listing['state']> | 'all', string>> = {
  all: 'All',
  flagged: 'With a caution',
  intact: 'Intact',
  altered: 'Altered',
  missing: 'Missing',
  unreadable: 'Unreadable',
};

export function FilterBar({ filter }: Readonly<{ filter: Filter }>): ReactElement {
  const { listing, search, tags, sortBy, narrow } = filter;
  const clear = search.typed !== '' && (
    <Button label="Clear search" icon="close" iconOnly onPress={() => search.type('')} />
  );
  return (
    <>
      <View style={layout.inset}>
        <Field
          label="Search"
          hideLabel
          placeholder="Search text, notes and tags"
          value={search.typed}
          onChangeText={search.type}
          enterKeyHint="search"
          beside={clear}
          testID="search-input"
          {...verbatim}
        />
      </View>
      {/* A new key scrolls back to the start, where the choices in force are. */}
      <ScrollView
        key={`${listing.tagId} ${listing.state}`}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={[layout.row, layout.inset]}
      >
        <ChoiceChip
          title="Sort"
          icon="sort"
          labels={SORT_LABELS}
          chosen={listing.sort}
          onChoose={sortBy}
          testID="sort"
        />
        <ChoiceChip
          title="Show"
          icon="filter-variant"
          labels={STATE_LABELS}
          chosen={listing.state ?? 'all'}
          onChoose={(state) => narrow({ state: state === 'all' ? undefined : state })}
          emphasised={listing.state !== undefined}
          testID="state"
        />
        {tags.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={id === listing.tagId}
            onPress={() => narrow({ tagId: id === listing.tagId ? undefined : id })}
            testID="tag-filter"
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ bar: { flexGrow: 0, flexShrink: 0, marginVertical: 6 } });
