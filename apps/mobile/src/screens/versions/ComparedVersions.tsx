import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChangeList } from './ChangeList';
import { comparisonKey } from './useVersions';
import { VERDICT_LOOKS } from './verdictLooks';
import { VersionPicker } from './VersionPicker';
import { verifyAndCompare } from '../../application/versions/compareCaptures';
import { Progress } from '../../components/Progress';
import { Loading } from '../../components/States';
import { VerdictPanel } from '../../components/VerdictPanel';
import { VERDICT_LABELS } from '../../domain/comparison/verdict';
import type { ListedCapture } from '../../domain/search/listing';
import { layout } from '../../theme/metrics';
import { Cautions } from '../shared/Cautions';
import { FIXED, useRead } from '../shared/reads';

type Props = Readonly<{
  earlier: ListedCapture;
  later: ListedCapture;
  versions: readonly ListedCapture[];
  onChoose: (id: string, otherId: string) => void;
}>;

export function ComparedVersions({ earlier, later, versions, onChoose }: Props): ReactElement {
  const navigation = useNavigation();
  const read = useRead([FIXED, 'comparison', comparisonKey(earlier, later)], (archive, signal) =>
    verifyAndCompare(archive, { earlierId: earlier.id, laterId: later.id }, signal)
  );

  const picker = (label: string, chosen: ListedCapture, kept: ListedCapture): ReactElement => (
    <VersionPicker
      label={label}
      chosen={chosen}
      choices={versions.filter(({ id }) => id !== kept.id)}
      onChoose={(id) => onChoose(id, kept.id)}
    />
  );
  const pickers = (
    <View>
      {picker('Earlier', earlier, later)}
      {picker('Later', later, earlier)}
    </View>
  );

  if (!read.data) {
    return (
      <View style={[layout.inset, layout.stack]}>
        {pickers}
        {read.error ? (
          <Loading read={read} />
        ) : (
          <Progress
            label="Verifying and comparing…"
            onCancel={() => navigation.goBack()}
            cancelTestID="compare-cancel"
          />
        )}
      </View>
    );
  }

  const { verdict, sections } = read.data;
  const [icon, colour] = VERDICT_LOOKS[verdict.kind];
  // Two pages with the same caution need it said once.
  const cautioned = earlier.caution === later.caution && !later.cautionDismissed ? [] : [earlier];
  const header = (
    <View style={layout.stack}>
      {pickers}
      <VerdictPanel
        icon={icon}
        colour={colour}
        label={VERDICT_LABELS[verdict.kind]}
        detail={verdict.detail}
        testID="compare-verdict"
      />
      {[...cautioned, later].map((capture) => (
        <Cautions key={capture.id} capture={capture} />
      ))}
    </View>
  );
  return <ChangeList sections={sections} header={header} />;
}
