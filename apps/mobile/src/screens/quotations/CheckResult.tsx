import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SourceCard } from './SourceCard';
import type { IconName } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { VerdictPanel } from '../../components/VerdictPanel';
import {
  type QuotationCheck,
  type QuotationVerdict,
  quotationVerdict,
  type Source,
} from '../../domain/quotation/verdict';
import type { StackNavigation } from '../../navigation/routes';
import type { Tone } from '../../theme/palette';

const LOOKS: Readonly<Record<QuotationVerdict['label'], readonly [IconName, Tone]>> = {
  Found: ['check-circle-outline', 'brand'],
  Differs: ['not-equal-variant', 'alarm'],
  'Not found': ['close-circle-outline', 'caution'],
};

export function CheckResult({ check }: Readonly<{ check: QuotationCheck }>): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const verdict = quotationVerdict(check);
  const [icon, colour] = LOOKS[verdict.label];
  const [best] = check.sources;
  const open = ({ capture, passage }: Source): void =>
    navigation.push('Detail', { id: capture.id, passage });
  const panel = (
    <VerdictPanel icon={icon} colour={colour} {...verdict} testID="quotation-verdict" />
  );
  return (
    <>
      {best ? <Tappable onPress={() => open(best)}>{panel}</Tappable> : panel}
      {check.sources.map((source) => (
        <SourceCard key={source.capture.id} source={source} onOpen={() => open(source)} />
      ))}
    </>
  );
}
