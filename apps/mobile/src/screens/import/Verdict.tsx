import { type ReactElement, useState } from 'react';

import { describeFile } from './wording';
import type { FileCheck } from '../../application/imports/checkFile';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { VerdictPanel } from '../../components/VerdictPanel';
import { groupDigits } from '../../support/display';

const FAULTS_AT_ONCE = 20;

export function Verdict({ check }: Readonly<{ check: FileCheck }>): ReactElement {
  const [shown, setShown] = useState(FAULTS_AT_ONCE);
  const { faults } = check;
  const isIntact = faults.length === 0;
  const proof = isIntact ? ' Every file matches its hash, and every page its receipt.' : '';
  return (
    <VerdictPanel
      icon={isIntact ? 'shield-check' : 'shield-alert'}
      colour={isIntact ? 'brand' : 'alarm'}
      label={isIntact ? 'Intact' : 'Not intact'}
      detail={describeFile(check) + proof}
      testID="import-verdict"
    >
      {faults.slice(0, shown).map((fault, index) => (
        <AppText key={index} kind="detail" selectable testID="import-fault">
          {fault}
        </AppText>
      ))}
      {faults.length > shown && (
        <Button
          label={`Show more (${groupDigits(faults.length - shown)})`}
          look="outline"
          onPress={() => setShown(shown * 5)}
        />
      )}
    </VerdictPanel>
  );
}
