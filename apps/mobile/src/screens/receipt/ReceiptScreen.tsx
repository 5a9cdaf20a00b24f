import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Fact } from '../../components/Fact';
import { Frame } from '../../components/Frame';
import { IntegrityBadge } from '../../components/IntegrityBadge';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Rows } from '../../components/Rows';
import type { CaptureRecord } from '../../domain/capture/audit';
import type { Verification } from '../../domain/capture/capture';
import { clockWarning, receiptFacts } from '../../domain/capture/receiptFacts';
import type { Receipt } from '../../domain/formats/receipt';
import type { StackProps } from '../../navigation/routes';
import { localSecond, utcTime } from '../../support/display';
import { layout } from '../../theme/metrics';
import { useRecord } from '../shared/useRecord';

const headerLines = (headers: Readonly<Record<string, string>>): string =>
  Object.entries(headers)
    .map(([name, value]) => `${name}: ${value}`)
    .join('\n');

function ReceiptFacts({ receipt }: Readonly<{ receipt: Receipt }>): ReactElement {
  const { request, response } = receipt;
  const clock = clockWarning(receipt);
  return (
    <>
      {clock !== null && <Notice tone="caution" text={clock} />}
      <Panel>
        <Fact label="Requested" text={utcTime(Date.parse(receipt.startedAt))} />
        <Fact label="Received" text={utcTime(Date.parse(receipt.completedAt))} />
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
    </>
  );
}

function Header({ record }: Readonly<{ record: CaptureRecord }>): ReactElement {
  return (
    <View style={layout.stack}>
      <AppText colour="muted">
        The receipt was written at capture, and its SHA-256 is the fingerprint. Send the fingerprint
        to someone soon after capturing, so that there is a record of it outside this device.
      </AppText>
      {record.discrepancies.map((text) => (
        <Notice key={text} tone="alarm" text={text} />
      ))}
      {record.trustedReceipt && <ReceiptFacts receipt={record.trustedReceipt} />}
      <AppText kind="heading" role="heading" style={styles.heading}>
        Verification history
      </AppText>
    </View>
  );
}

function HistoryRow({ check }: Readonly<{ check: Verification }>): ReactElement {
  return (
    <View style={[layout.tight, styles.check]} testID="history-row">
      <View style={layout.row}>
        <AppText style={layout.fill}>{localSecond(check.verifiedAt)}</AppText>
        <IntegrityBadge integrity={check.result} />
      </View>
      {check.result === 'altered' && (
        <Fact label="Hash found" text={check.foundSha256 ?? ''} mono />
      )}
    </View>
  );
}

export function ReceiptScreen({ route }: StackProps<'Receipt'>): ReactElement {
  const { data, error, refetch } = useRecord(route.params.id);
  return (
    <Frame title="Receipt and history">
      <Rows
        source={{ rows: data && [...data.history].reverse(), error, refetch }}
        header={data && <Header record={data} />}
        renderRow={(check) => <HistoryRow check={check} />}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: 8 }, check: { paddingTop: 12 } });
