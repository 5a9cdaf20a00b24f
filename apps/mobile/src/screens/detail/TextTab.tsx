import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptureHeader } from './CaptureHeader';
import { TextPart } from './TextPart';
import { readText } from '../../application/library/browse';
import { TEXT_SIZE } from '../../application/preferences';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Rows } from '../../components/Rows';
import { Empty } from '../../components/States';
import type { Capture } from '../../domain/capture/capture';
import { layout } from '../../theme/metrics';
import { Cautions } from '../shared/Cautions';
import { FIXED, usePagedRead } from '../shared/reads';
import { usePreference } from '../shared/usePreference';

export function TextTab({
  capture,
  factsOpen,
}: Readonly<{ capture: Capture; factsOpen: boolean }>): ReactElement {
  const source = usePagedRead<string, number>([FIXED, 'text', capture.id], (archive, start) =>
    readText(archive, capture.id, start)
  );
  const [size = TEXT_SIZE.initial, setSize] = usePreference(TEXT_SIZE);

  function sizeButton(step: 1 | -1): ReactElement {
    const next = TEXT_SIZE.choices[TEXT_SIZE.choices.indexOf(size) + step];
    return (
      <Button
        label={step > 0 ? 'Larger text' : 'Smaller text'}
        icon={step > 0 ? 'format-font-size-increase' : 'format-font-size-decrease'}
        iconOnly
        disabled={!next}
        onPress={() => next && setSize(next)}
      />
    );
  }

  const header = (
    <>
      <Cautions capture={capture} />
      <CaptureHeader capture={capture} open={factsOpen} />
      {capture.textByteCount > 0 && (
        <View style={[layout.row, styles.sizes]}>
          <AppText kind="heading" role="heading" style={layout.fill}>
            Page text
          </AppText>
          {sizeButton(-1)}
          {sizeButton(1)}
        </View>
      )}
    </>
  );
  return (
    <Rows
      testID="text-list"
      source={source}
      header={header}
      renderRow={(part) => <TextPart part={part} size={size} />}
      empty={
        <Empty
          icon="text-box-remove-outline"
          title="No readable text"
          text="The stored file can still be verified, viewed as source and exported."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ sizes: { marginTop: 8 } });
