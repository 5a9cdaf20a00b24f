import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ExportListed } from './ExportListed';
import type { Filter } from './useFilter';
import { Button } from '../../components/Button';
import type { StackNavigation } from '../../navigation/routes';

/** The buttons beside the Library's title. Three are all that a small phone has room for. */
export function LibraryActions({ filter }: Readonly<{ filter: Filter }>): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  return (
    <>
      <Button
        label="Check a quotation"
        icon="comment-quote-outline"
        iconOnly
        onPress={() => navigation.navigate('CheckQuotation')}
        testID="check-quotation"
      />
      <ExportListed listing={filter.listing} search={filter.search.typed} />
      <Button
        label="New capture"
        icon="plus"
        iconOnly
        look="brand"
        onPress={() => navigation.navigate('NewCapture')}
        testID="new-capture"
      />
    </>
  );
}
