import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Capturing } from './useCapture';
import { useEarlierCapture } from './useEarlierCapture';
import type { CaptureProgress } from '../../application/capture/capturePage';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import type { StackNavigation } from '../../navigation/routes';
import { shortSize } from '../../support/display';
import { withReadableAddresses } from '../../support/urls';
import type { AddressCheck } from '../../validation/address';

function describe(
  progress: CaptureProgress | null
): Readonly<{ label: string; fraction?: number }> {
  if (progress?.step === 'saving') return { label: 'Saving and checking…', fraction: 1 };
  if (progress?.step !== 'receiving') return { label: 'Connecting…' };
  const { received, total } = progress;
  return total
    ? {
        label: `Received ${shortSize(received)} of ${shortSize(total)}`,
        fraction: received / total,
      }
    : { label: `Received ${shortSize(received)}` };
}

type Props = Readonly<{ typed: string; address: AddressCheck; capturing: Capturing }>;

/** What stands under the field while it holds at most one address. */
export function OneCapture({ typed, address, capturing }: Props): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { running, progress, failure, capture, cancel } = capturing;
  const earlier = useEarlierCapture(address);
  return (
    <>
      {address.ok && address.requestedUrl !== typed && (
        <Fact label="Will capture" text={address.requestedUrl} testID="resolved-url" />
      )}
      {failure && (
        <Notice tone="alarm" text={withReadableAddresses(failure.message)} testID="capture-error">
          {failure.isOffline && (
            <Button label="Try anyway" onPress={() => capture(true)} testID="capture-anyway" />
          )}
        </Notice>
      )}
      <Button
        label={failure ? 'Retry' : 'Capture'}
        look="brand"
        disabled={!address.ok || running}
        onPress={() => capture()}
        testID="capture-submit"
      />
      {running ? (
        <Progress {...describe(progress)} onCancel={cancel} cancelTestID="capture-cancel" />
      ) : (
        <AppText kind="detail" colour="muted">
          One request, with no cookies. The page is stored exactly as it arrives. Its scripts do not
          run, and its images and styles are not fetched.
        </AppText>
      )}
      {address.ok && earlier !== null && !running && (
        <Banner
          icon="history"
          text={`${earlier}. Capturing it again makes a separate copy.`}
          onPress={() => navigation.navigate('Timeline', { url: address.urlToFetch })}
          testID="already-captured"
        />
      )}
    </>
  );
}
