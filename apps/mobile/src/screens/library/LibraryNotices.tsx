import type { ReactElement } from 'react';

import { UnreadNotice } from './UnreadNotice';
import { BackupReminder } from '../backup/BackupReminder';
import { RecoveryNotice } from '../launch/RecoveryNotice';
import { ListBanner } from '../lists/ListBanner';

/** What the app has to say above the list. Each part draws nothing unless it has news. */
export function LibraryNotices(): ReactElement {
  return (
    <>
      <RecoveryNotice />
      <ListBanner />
      <BackupReminder />
      <UnreadNotice />
    </>
  );
}
