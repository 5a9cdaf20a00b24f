import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { type Capture, hostAndTime, readableTitle } from '../../domain/capture/capture';

type Props = Readonly<{ capture: Capture; titleTestID?: string }>;

export function CaptureName({ capture, titleTestID }: Props): ReactElement {
  return (
    <>
      <AppText kind="strong" numberOfLines={1} testID={titleTestID}>
        {readableTitle(capture)}
      </AppText>
      <AppText kind="detail" colour="muted" numberOfLines={1}>
        {hostAndTime(capture)}
      </AppText>
    </>
  );
}
