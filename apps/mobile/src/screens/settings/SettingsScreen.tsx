import type { ReactElement } from 'react';

import { StoragePanel } from './StoragePanel';
import { VerifyAllPanel } from './VerifyAllPanel';
import { appVersion } from '../../application/about';
import { loadTotals } from '../../application/library/browse';
import { AppText } from '../../components/AppText';
import { Frame, Scrolling } from '../../components/Frame';
import { Panel } from '../../components/Panel';
import { Loading } from '../../components/States';
import { layout } from '../../theme/metrics';
import { BackupPanel } from '../backup/BackupPanel';
import { LIVE, useRead } from '../shared/reads';

const PRIVACY = [
  'There is no account, sync or analytics. The only network activity is a capture that you ask for, and it sends no cookies.',
  'Everything is stored on this device, and is kept out of cloud backups. Nothing leaves unless you export it or back it up.',
];

export function SettingsScreen(): ReactElement {
  const totals = useRead([LIVE, 'totals'], loadTotals);
  return (
    <Frame title="Settings" main>
      <Scrolling>
        {totals.data ? (
          <>
            <VerifyAllPanel captureCount={totals.data.captureCount} />
            <BackupPanel captureCount={totals.data.captureCount} />
            <StoragePanel {...totals.data} />
          </>
        ) : (
          <Loading read={totals} />
        )}
        <Panel heading="Privacy">
          {PRIVACY.map((text) => (
            <AppText key={text} colour="muted">
              {text}
            </AppText>
          ))}
        </Panel>
        <AppText kind="detail" colour="muted" style={layout.centred}>
          Page Archive {appVersion()}
        </AppText>
      </Scrolling>
    </Frame>
  );
}
