import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fact } from '../../components/Fact';
import { Frame } from '../../components/Frame';
import { IntegrityBadge } from '../../components/IntegrityBadge';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Rows } from '../../components/Rows';
import { Words } from '../../components/Words';
import type { Verification } from '../../domain/capture';
import { localSecond, utcTime } from '../../domain/display';
import type { AuditedDossier } from '../../domain/provenance/audit';
import type { Receipt } from '../../domain/provenance/receipt';
import { clockWarning, receiptFacts } from '../../domain/provenance/receiptFacts';
import type { StackProps } from '../../navigation/routes';
import { layout } from '../../theme/metrics';
import { useDossier } from '../shared/useDossier';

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

function Header({ dossier }: Readonly<{ dossier: AuditedDossier }>): ReactElement {
  return (
    <View style={layout.stack}>
      <Words colour="muted">
        The receipt was written at capture, and its SHA-256 is the fingerprint. Send the fingerprint
        to someone soon after capturing, so that there is a record of it outside this device.
      </Words>
      {dossier.discrepancies.map((text) => (
        <Notice key={text} tone="alarm" text={text} />
      ))}
      {dossier.trustedReceipt && <ReceiptFacts receipt={dossier.trustedReceipt} />}
      <Words kind="heading" role="heading" style={styles.heading}>
        Verification history
      </Words>
    </View>
  );
}

function HistoryRow({ check }: Readonly<{ check: Verification }>): ReactElement {
  return (
    <View style={[layout.tight, styles.check]} testID="history-row">
      <View style={layout.row}>
        <Words style={layout.fill}>{localSecond(check.verifiedAt)}</Words>
        <IntegrityBadge integrity={check.result} />
      </View>
      {check.result === 'altered' && (
        <Fact label="Hash found" text={check.foundSha256 ?? ''} mono />
      )}
    </View>
  );
}

export function ReceiptScreen({ route }: StackProps<'Receipt'>): ReactElement {
  const { data, error, refetch } = useDossier(route.params.id);
  return (
    <Frame title="Receipt and history">
      <Rows
        source={{ rows: data && [...data.history].reverse(), error, refetch }}
        header={data && <Header dossier={data} />}
        renderRow={(check) => <HistoryRow check={check} />}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: 8 }, check: { paddingTop: 12 } });
