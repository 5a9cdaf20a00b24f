import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { CheckedCapture } from '../../application/imports/checkFile';
import { Field, verbatim } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { VerdictPanel } from '../../components/VerdictPanel';
import { displayTitle } from '../../domain/capture/capture';
import { wasRedirected } from '../../domain/capture/cautions';
import type { BagKind } from '../../domain/formats/bag';
import { type FingerprintAnswer, lookUpFingerprints } from '../../domain/imports/sentFingerprints';
import { utcTime } from '../../support/display';
import { oneLine } from '../../support/whitespace';
import { layout } from '../../theme/metrics';

type AnswerProps = Readonly<{ answer: FingerprintAnswer<CheckedCapture>; kind: BagKind }>;

function Answer({ answer, kind }: AnswerProps): ReactElement {
  const testID = 'fingerprint-result';
  if (answer.match === 'none') {
    const text = `No match: this ${kind} does not hold the capture with the fingerprint ${answer.hash.slice(0, 12)}…`;
    return <Notice tone="alarm" text={text} testID={testID} />;
  }
  const { capture } = answer;
  const named = `“${displayTitle(capture)}”`;
  if (answer.match === 'page') {
    const text = `That is the SHA-256 of the page ${named}, not a fingerprint. It says nothing of the address or the time.`;
    return <Notice tone="caution" text={text} testID={testID} />;
  }
  if (capture.integrity !== 'intact') {
    const text = `This ${kind} has the receipt of ${named}, but its page is ${capture.integrity}.`;
    return <Notice tone="alarm" text={text} testID={testID} />;
  }
  const from =
    oneLine(capture.requestedUrl) +
    (wasRedirected(capture) ? `, which led to ${oneLine(capture.finalUrl)},` : '');
  const detail = `This ${kind} holds that capture: ${named}, from ${from} at ${utcTime(capture.capturedAt)}. The fingerprint covers the page itself, and no report, text file or note beside it.`;
  return (
    <VerdictPanel
      icon="check-decagram"
      colour="brand"
      label="Match"
      detail={detail}
      testID={testID}
    />
  );
}

type Props = Readonly<{ captures: readonly CheckedCapture[]; kind: BagKind }>;

export function FingerprintCheck({ captures, kind }: Props): ReactElement {
  const [pasted, setPasted] = useState('');
  const answers = lookUpFingerprints(pasted, captures);
  const isUnusable = pasted.trim() !== '' && answers.length === 0;
  return (
    <View style={layout.stack}>
      <Field
        label="Fingerprint sent earlier"
        placeholder="Paste it here"
        hint={`An intact ${kind} shows only that its parts agree. A fingerprint that was sent earlier shows that a capture has not changed since.`}
        error={isUnusable ? 'A fingerprint is 64 digits and letters from a to f.' : null}
        value={pasted}
        onChangeText={setPasted}
        multiline
        {...verbatim}
        testID="fingerprint-input"
      />
      {answers.map((answer) => (
        <Answer key={answer.hash} answer={answer} kind={kind} />
      ))}
    </View>
  );
}
