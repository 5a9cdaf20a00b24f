import type { ReactElement } from 'react';

import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { clockWarning, receiptFacts } from '../../domain/capture/receiptFacts';
import type { Receipt } from '../../domain/formats/receipt';
import { utcTime } from '../../support/display';

const headerLines = (headers: Readonly<Record<string, string>>): string =>
  Object.entries(headers)
    .map(([name, value]) => `${name}: ${value}`)
    .join('\n');

export function ReceiptFacts({ receipt }: Readonly<{ receipt: Receipt }>): ReactElement {
  const { request, response } = receipt;
  const clock = clockWarning(receipt);
  return (
    <Panel heading="Receipt">
      {clock !== null && <Notice tone="caution" text={clock} />}
      <Fact label="Started" text={utcTime(Date.parse(receipt.startedAt))} />
      <Fact label="Finished" text={utcTime(Date.parse(receipt.completedAt))} />
      {receiptFacts(receipt).map(([label, text]) => (
        <Fact key={label} label={label} text={text} />
      ))}
      <Fact label="Request headers" text={headerLines(request.headers)} mono />
      <Fact label="Response headers" text={headerLines(response.headers) || 'None'} mono />
      <Fact
        label="Other headers, by name only"
        text={response.otherHeaderNames.join(', ') || 'None'}
        mono
      />
    </Panel>
  );
}
