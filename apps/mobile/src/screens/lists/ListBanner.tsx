import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLists } from './useLists';
import { Banner } from '../../components/Banner';
import { isRunning } from '../../domain/lists/captureList';
import { describeList } from '../../domain/lists/wording';
import type { StackNavigation } from '../../navigation/routes';

/** Leads back to a list that is running, or else to the newest that has not been dismissed. */
export function ListBanner(): ReactElement | null {
  const navigation = useNavigation<StackNavigation>();
  const { lists = [] } = useLists();
  const list = lists.find(isRunning) ?? lists.at(-1);
  if (!list) return null;
  return (
    <Banner
      icon="format-list-checks"
      text={`${isRunning(list) ? 'Capturing a list' : 'Your list'}: ${describeList(list)}`}
      onPress={() => navigation.navigate('CaptureList', { id: list.id })}
      testID="list-banner"
    />
  );
}

/** The Library has a line for one list only, so each list leads to the others. */
export function OtherLists({ except }: Readonly<{ except: string }>): ReactElement[] {
  const navigation = useNavigation<StackNavigation>();
  const { lists = [] } = useLists();
  return lists
    .filter(({ id }) => id !== except)
    .map((list) => (
      <Banner
        key={list.id}
        icon="format-list-checks"
        text={`Another list${list.tag === null ? '' : ` (${list.tag})`}: ${describeList(list)}`}
        onPress={() => navigation.replace('CaptureList', { id: list.id })}
        testID="other-list"
      />
    ));
}
