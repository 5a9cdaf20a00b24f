import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { DetailTabs } from './DetailTabs';
import { openCapture } from '../../application/library/openCapture';
import { Frame } from '../../components/Frame';
import { Loading } from '../../components/States';
import type { StackProps } from '../../navigation/routes';
import { LIVE, useRead } from '../shared/reads';
import { useDelete } from '../shared/useDelete';
import { useRecord } from '../shared/useRecord';

export function DetailScreen({ navigation, route }: StackProps<'Detail'>): ReactElement {
  const { id, justCaptured = false, search, passage } = route.params;
  const read = useRead([LIVE, 'capture', id], (archive) => openCapture(archive, id));
  const record = useRecord(id).data;
  const { deletingId, askToDelete } = useDelete();
  const focused = useIsFocused();
  const opened = read.data;

  useEffect(() => {
    if (opened === null && focused) navigation.goBack();
  }, [opened, focused, navigation]);

  if (!opened || deletingId) {
    return (
      <Frame title={deletingId ? 'Deleting…' : 'Capture'}>
        <Loading read={read} />
      </Frame>
    );
  }
  // The facts are the receipt's, as in every export. The state is the one found on opening.
  const capture = { ...(record?.capture ?? opened), integrity: opened.integrity };
  return (
    <DetailTabs
      capture={capture}
      justCaptured={justCaptured}
      purpose={{ search, passage }}
      onDelete={() => askToDelete(capture)}
    />
  );
}
