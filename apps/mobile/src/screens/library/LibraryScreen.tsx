import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CaptureList } from './CaptureList';
import { ExportListed } from './ExportListed';
import { FilterBar } from './FilterBar';
import { useSearchText } from './useSearchText';
import { listTags } from '../../application/annotations/annotate';
import { SORT } from '../../application/preferences';
import { Button } from '../../components/Button';
import { Field, verbatim } from '../../components/Field';
import { Frame } from '../../components/Frame';
import { Empty } from '../../components/States';
import type { Sort } from '../../domain/search/listing';
import type { HomeProps } from '../../navigation/routes';
import { layout } from '../../theme/metrics';
import { LIVE, useRead } from '../shared/reads';
import { usePreference } from '../shared/usePreference';

export function LibraryScreen({ navigation, route }: HomeProps<'Library'>): ReactElement | null {
  const search = useSearchText(route.params?.visit);
  const [sort, setSort] = usePreference<Sort>(SORT);
  const { data: tags = [] } = useRead([LIVE, 'tags'], listTags);
  if (!sort) return null;

  const tag = tags.find(({ id }) => id === route.params?.tagId);
  const listing = { sort, search: search.settled, tagId: tag?.id };
  const newCapture = (): void => navigation.navigate('NewCapture');

  const actions = (
    <>
      <ExportListed listing={listing} search={search.typed} />
      <Button
        label="New capture"
        icon="plus"
        iconOnly
        look="brand"
        onPress={newCapture}
        testID="new-capture"
      />
    </>
  );
  const clear = search.typed !== '' && (
    <Button label="Clear search" icon="close" iconOnly onPress={() => search.type('')} />
  );
  const empty =
    tag || search.settled.trim() ? (
      <Empty
        icon="magnify"
        title="No matching captures"
        text="Try fewer words or another tag. You can also type domain:example.org or tag:law."
      />
    ) : (
      <Empty
        icon="archive-outline"
        title="No captures yet"
        text="Keep your own copy of a page that you cite, and check later that it has not changed."
      >
        <Button label="Capture a page" look="brand" onPress={newCapture} />
      </Empty>
    );

  return (
    <Frame title="Library" main actions={actions}>
      <View style={layout.inset}>
        <Field
          label="Search"
          hideLabel
          placeholder="Search text, notes, tags and domains"
          value={search.typed}
          onChangeText={search.type}
          enterKeyHint="search"
          beside={clear}
          testID="search-input"
          {...verbatim}
        />
      </View>
      <FilterBar
        sort={sort}
        onSort={setSort}
        tags={tags}
        selected={tag}
        onSelect={(tagId) => navigation.setParams({ tagId })}
      />
      <CaptureList listing={listing} empty={empty} />
    </Frame>
  );
}
