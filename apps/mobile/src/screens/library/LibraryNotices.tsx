import type { ReactElement } from 'react';

import { BackupReminder } from '../backup/BackupReminder';
import { RecoveryNotice } from '../launch/RecoveryNotice';

/** What the app has to say above the list. Each part draws nothing unless it has news. */
export function LibraryNotices(): ReactElement {
  return (
    <>
      <RecoveryNotice />
      <BackupReminder />
    </>
  );
}
