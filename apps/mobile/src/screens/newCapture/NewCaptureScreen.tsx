import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddressField } from './AddressField';
import { ListChoices } from './ListChoices';
import { OneCapture } from './OneCapture';
import { ReviewRow } from './ReviewRow';
import { useCapture } from './useCapture';
import { Button } from '../../components/Button';
import { Frame } from '../../components/Frame';
import { Rows } from '../../components/Rows';
import { TapGuard } from '../../components/TapGuard';
import type { StackProps } from '../../navigation/routes';
import { MARGIN } from '../../theme/metrics';
import { checkText, httpsForm } from '../../validation/address';
import { drawDistanceFor } from '../lists/AddressCard';

export function NewCaptureScreen({ route }: StackProps<'NewCapture'>): ReactElement {
  const { url = '', startAtOnce = false } = route.params ?? {};
  const [typed, setTyped] = useState(url);
  const [asHttps, setAsHttps] = useState<ReadonlySet<string>>(new Set());
  const checked = useMemo(() => checkText(typed, asHttps), [typed, asHttps]);
  const list = checked.ok && checked.entries.length > 1 ? checked.entries : null;
  const address = checked.ok ? checked.entries[0].check : checked;
  const secure = checked.ok && !list ? httpsForm(checked.entries[0].address) : null;
  const capturing = useCapture(address);

  const onOpened = useEffectEvent(() => startAtOnce && !list && capturing.capture());
  useEffect(() => void onOpened(), []);

  function change(text: string): void {
    setTyped(text);
    capturing.forgetFailure();
    if (text === '') setAsHttps(new Set());
  }

  // The field stays in one place for one address and for many, so that it keeps its focus.
  const form = (
    <View style={styles.form}>
      <AddressField
        text={typed}
        onChange={change}
        onSubmit={list ? undefined : () => capturing.capture()}
        error={!list && !address.ok && typed.trim() ? address.message : null}
        readOnly={capturing.running}
        autoFocus={!url}
      />
      {secure !== null && (
        <Button
          label="Try HTTPS"
          look="outline"
          onPress={() => change(secure)}
          testID="try-https"
        />
      )}
      {list ? <ListChoices entries={list} /> : <OneCapture {...{ typed, address, capturing }} />}
    </View>
  );

  return (
    <Frame title="New capture">
      <Rows
        source={{ rows: list ?? [], error: null, refetch: () => undefined }}
        keyExtractor={(entry) => entry.address}
        header={form}
        drawDistance={drawDistanceFor(list ?? [])}
        renderRow={(entry) => (
          <TapGuard layoutKey={asHttps.size}>
            <ReviewRow
              entry={entry}
              onTryHttps={() => setAsHttps(new Set(asHttps).add(entry.address))}
            />
          </TapGuard>
        )}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ form: { gap: MARGIN, paddingTop: 8, paddingBottom: MARGIN } });
