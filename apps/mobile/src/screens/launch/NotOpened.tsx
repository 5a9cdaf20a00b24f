import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Empty } from '../../components/States';
import { layout } from '../../theme/metrics';

type Props = Readonly<{ reason: string; onRetry: () => void }>;

export function NotOpened({ reason, onRetry }: Props): ReactElement {
  return (
    <Empty icon="database-alert-outline" title="Your archive could not be opened" text={reason}>
      <AppText style={layout.centred}>
        Your saved pages have not been touched. Removing the app would delete them.
      </AppText>
      <Button label="Retry" look="outline" onPress={onRetry} />
    </Empty>
  );
}
