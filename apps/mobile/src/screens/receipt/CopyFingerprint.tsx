import type { ReactElement } from 'react';

import { CopyButton } from '../../components/CopyButton';
import type { CaptureRecord } from '../../domain/capture/captureRecord';
import { fingerprintMessage } from '../../domain/formats/fingerprintMessage';

export function CopyFingerprint({ record }: Readonly<{ record: CaptureRecord }>): ReactElement {
  return (
    <CopyButton
      label="Copy fingerprint"
      text={fingerprintMessage(record)}
      testID="copy-fingerprint"
    />
  );
}
