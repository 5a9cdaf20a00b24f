import type { ReactElement } from 'react';

import { useEarlierCapture } from './useEarlierCapture';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { type Entry, httpsForm } from '../../validation/address';
import { AddressCard, CardActions } from '../lists/AddressCard';

type Props = Readonly<{ entry: Entry; onTryHttps: () => void }>;

export function ReviewRow({ entry: { address, labels, check }, onTryHttps }: Props): ReactElement {
  const earlier = useEarlierCapture(check);
  const remark = check.ok ? earlier : check.message;
  return (
    <AddressCard labels={labels} address={check.ok ? check.requestedUrl : address}>
      {remark !== null && (
        <AppText kind="detail" colour={check.ok ? 'muted' : 'alarm'}>
          {remark}
        </AppText>
      )}
      {httpsForm(address) !== null && (
        <CardActions>
          <Button label="Try HTTPS" onPress={onTryHttps} testID="try-https" />
        </CardActions>
      )}
    </AddressCard>
  );
}
