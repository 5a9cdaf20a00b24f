import type { ReactElement } from 'react';

import { RecoveryNotice } from '../launch/RecoveryNotice';

/** What the app has to say above the list. Each part draws nothing unless it has news. */
export function LibraryNotices(): ReactElement {
  return (
    <>
      <RecoveryNotice />
    </>
  );
}
