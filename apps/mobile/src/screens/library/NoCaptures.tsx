import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Filter } from './useFilter';
import { Button } from '../../components/Button';
import { Empty } from '../../components/States';
import type { StackNavigation } from '../../navigation/routes';
import { OpenFileButton } from '../import/OpenFileButton';

/** Stands in place of an empty list, and says why it is empty. */
export function NoCaptures({ filter }: Readonly<{ filter: Filter }>): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { tagId, state, search } = filter.listing;

  function showAll(): void {
    filter.search.type('');
    filter.narrow({ tagId: undefined, state: undefined });
  }

  if (tagId || state || search?.trim()) {
    const advice = search?.trim()
      ? 'Try fewer words or another tag. You can also type domain:example.org or tag:law.'
      : 'Nothing in the Library passes this filter.';
    return (
      <Empty icon="magnify" title="No matching captures" text={advice}>
        <Button label="Show all captures" look="outline" onPress={showAll} testID="show-all" />
      </Empty>
    );
  }
  return (
    <Empty
      icon="archive-outline"
      title="No captures yet"
      text="Keep your own copy of a page that you cite, and verify later that the copy has not changed."
    >
      <Button
        label="Capture a page"
        look="brand"
        onPress={() => navigation.navigate('NewCapture')}
      />
      <OpenFileButton quiet testID="library-import" />
    </Empty>
  );
}
