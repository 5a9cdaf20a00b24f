import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { IntegrityBadge } from '../../components/IntegrityBadge';
import { Panel } from '../../components/Panel';
import type { Verification } from '../../domain/capture/capture';
import type { CaptureEvent } from '../../domain/capture/details';
import { EVENT_WORDS, type HistoryEntry } from '../../domain/capture/history';
import { groupDigits, localSecond } from '../../support/display';
import { layout } from '../../theme/metrics';

const SHOWN_AT_FIRST = 8;
const SHOWN_PER_TAP = 50;

function CheckRow({ check }: Readonly<{ check: Verification }>): ReactElement {
  return (
    <View style={layout.tight} testID="history-row">
      <View style={layout.row}>
        <AppText style={layout.fill}>{localSecond(check.verifiedAt)}</AppText>
        <IntegrityBadge integrity={check.result} />
      </View>
      {check.bySender && (
        <AppText kind="detail" colour="muted">
          Claimed by the sender. This device did not make this check.
        </AppText>
      )}
      {check.result === 'altered' && check.foundSha256 !== null && (
        <Fact label="Hash found" text={check.foundSha256} mono />
      )}
    </View>
  );
}

function EventRow({ event }: Readonly<{ event: CaptureEvent }>): ReactElement {
  const [name, meaning] = EVENT_WORDS[event.kind];
  return (
    <View style={layout.tight} testID="history-row">
      <View style={layout.row}>
        <AppText style={layout.fill}>{localSecond(event.at)}</AppText>
        <AppText kind="label">{name}</AppText>
      </View>
      <AppText kind="detail" colour="muted">
        {meaning}
      </AppText>
    </View>
  );
}

/** The latest entries, so that a long history does not bury the receipt below it. */
export function History({ entries }: Readonly<{ entries: readonly HistoryEntry[] }>): ReactElement {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Panel heading="History">
      {entries.length === 0 && <AppText colour="muted">It has not been verified yet.</AppText>}
      {entries
        .slice(0, shown)
        .map((entry, index) =>
          'check' in entry ? (
            <CheckRow key={index} check={entry.check} />
          ) : (
            <EventRow key={index} event={entry} />
          )
        )}
      {entries.length > shown && (
        <Button
          label={`Show earlier (${groupDigits(entries.length - shown)})`}
          icon="chevron-down"
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
          testID="history-earlier"
        />
      )}
    </Panel>
  );
}
