import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddressCard, CardActions } from './AddressCard';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { addressOf, type Row } from '../../domain/lists/captureList';
import { detailOf, type Verdict, verdictOf } from '../../domain/lists/wording';
import { withReadableAddresses } from '../../support/urls';
import { layout } from '../../theme/metrics';
import type { Colour } from '../../theme/palette';
import { httpsForm } from '../../validation/address';

const LOOKS: Readonly<Record<Verdict, readonly [IconName, Colour]>> = {
  Saved: ['check-circle-outline', 'brand'],
  'Saved with a caution': ['alert-outline', 'caution'],
  Failed: ['alert-circle-outline', 'alarm'],
  'Waiting for an answer': ['help-circle-outline', 'caution'],
  'Not saved': ['close-circle-outline', 'muted'],
  Cancelled: ['close-circle-outline', 'muted'],
  Interrupted: ['pause-circle-outline', 'muted'],
  Deleted: ['delete-outline', 'muted'],
  Queued: ['clock-outline', 'muted'],
  Capturing: ['download-outline', 'ink'],
};

type Props = Readonly<{
  row: Row;
  onOpen: (captureId: string) => void;
  onAnswer: (save: boolean) => void;
  onTryHttps: () => void;
}>;

export function OutcomeRow({ row, onOpen, onAnswer, onTryHttps }: Props): ReactElement {
  const { labels, outcome } = row;
  const [verdict, detail] = [verdictOf(outcome), detailOf(outcome)];
  const [icon, colour] = LOOKS[verdict];
  const status = (
    <View style={[layout.row, layout.shrink, styles.status]}>
      <Icon name={icon} size={16} colour={colour} />
      <AppText kind="label" colour={colour} style={layout.shrink}>
        {verdict}
      </AppText>
    </View>
  );
  const card = (
    <AddressCard labels={labels} address={addressOf(outcome)} status={status}>
      {detail !== '' && (
        <AppText
          kind="detail"
          colour={colour}
          testID={outcome.state === 'saved' ? 'row-caution' : undefined}
        >
          {withReadableAddresses(detail)}
        </AppText>
      )}
      {outcome.state === 'waiting' && (
        <CardActions>
          <Button label="Save anyway" onPress={() => onAnswer(true)} testID="list-save-anyway" />
          <Button label="Don't save" onPress={() => onAnswer(false)} testID="list-decline" />
        </CardActions>
      )}
      {outcome.state === 'refused' && httpsForm(outcome.address) !== null && (
        <CardActions>
          <Button label="Try HTTPS" onPress={onTryHttps} testID="try-https" />
        </CardActions>
      )}
    </AddressCard>
  );
  if (outcome.state !== 'saved') return card;
  return <Tappable onPress={() => onOpen(outcome.capture.id)}>{card}</Tappable>;
}

const styles = StyleSheet.create({ status: { gap: 4 } });
