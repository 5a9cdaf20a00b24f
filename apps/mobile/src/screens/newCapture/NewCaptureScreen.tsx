import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { useCapture } from './useCapture';
import type { CaptureProgress } from '../../application/capture/capturePage';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { Field, verbatim } from '../../components/Field';
import { Frame, Scrolling } from '../../components/Frame';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import type { StackProps } from '../../navigation/routes';
import { shortSize } from '../../support/display';
import { checkAddress } from '../../validation/address';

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

export function NewCaptureScreen({ navigation, route }: StackProps<'NewCapture'>): ReactElement {
  const { url = '', startAtOnce = false } = route.params ?? {};
  const [typed, setTyped] = useState(url);
  const [savedId, setSavedId] = useState<string | null>(null);
  const { running, progress, failure, forgetFailure, capture, cancel } = useCapture(setSavedId);
  const address = checkAddress(typed);
  const submit = (): void => void (address.ok && !savedId && capture(typed));

  const onOpened = useEffectEvent(() => startAtOnce && submit());
  useEffect(() => void onOpened(), []);
  useEffect(() => {
    if (savedId) navigation.replace('Detail', { id: savedId, justCaptured: true });
  }, [savedId, navigation]);

  return (
    <Frame title="New capture">
      <Scrolling>
        <Field
          label="Page address"
          placeholder="https://example.org/article"
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            forgetFailure();
          }}
          onSubmitEditing={submit}
          error={!address.ok && typed.trim() ? address.message : null}
          readOnly={running}
          autoFocus={!url}
          inputMode="url"
          enterKeyHint="go"
          testID="url-input"
          {...verbatim}
        />
        {address.ok && address.requestedUrl !== typed && (
          <Fact label="Will capture" text={address.requestedUrl} testID="resolved-url" />
        )}
        {failure !== null && <Notice tone="alarm" text={failure} testID="capture-error" />}
        <Button
          label={failure === null ? 'Capture' : 'Retry'}
          look="brand"
          disabled={!address.ok || running}
          onPress={submit}
          testID="capture-submit"
        />
        {running ? (
          <Progress {...describe(progress)} onCancel={cancel} cancelTestID="capture-cancel" />
        ) : (
          <AppText kind="detail" colour="muted">
            One request, with no cookies. The page is stored exactly as it arrives. Its scripts do
            not run, and its images and styles are not fetched.
          </AppText>
        )}
      </Scrolling>
    </Frame>
  );
}
