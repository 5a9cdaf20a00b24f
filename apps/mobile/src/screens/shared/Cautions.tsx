import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useArchive } from './archiveContext';
import { LIVE, useRead } from './reads';
import { useJob } from './useJob';
import { dismissCaution } from '../../application/annotations/dismissCaution';
import { loadSummary } from '../../application/library/readText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { Capture } from '../../domain/capture/capture';
import { contentCautions } from '../../domain/capture/cautions';
import { abridge } from '../../domain/extraction/strings';
import type { StackNavigation } from '../../navigation/routes';
import { readableAddress } from '../../support/urls';

const LONGEST_ADDRESS = 200;

const destinationLine = (url: string): string => abridge(readableAddress(url), LONGEST_ADDRESS);

/** Says why a capture may not be the page, however intact it is, until the user dismisses that. */
export function Cautions({ capture }: Readonly<{ capture: Capture }>): ReactElement | null {
  const { id, caution } = capture;
  const navigation = useNavigation<StackNavigation>();
  const archive = useArchive();
  const job = useJob('The caution was not dismissed');
  const destination = useRead([LIVE, 'destination', id, caution], async () =>
    caution === 'forwarding' ? ((await loadSummary(archive, id))?.forwardsTo ?? null) : null
  ).data;

  const cautions = contentCautions(capture);
  if (cautions.length === 0) return null;
  const lines = destination ? [...cautions, destinationLine(destination)] : cautions;
  return (
    <Notice tone="caution" text={lines.join('\n')} testID="detail-caution">
      {destination && (
        <Button
          label="Capture that address"
          onPress={() => navigation.push('NewCapture', { url: destination, startAtOnce: true })}
          testID="caution-capture"
        />
      )}
      <Button
        label="Dismiss"
        onPress={() => job.start(() => dismissCaution(archive, id))}
        testID="caution-dismiss"
      />
    </Notice>
  );
}
