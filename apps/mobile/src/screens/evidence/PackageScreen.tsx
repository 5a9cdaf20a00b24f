import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Choices, PackageChoices } from './PackageChoices';
import { exportPackage, planPackage } from '../../application/exports/exportPackage';
import { compareCaptures } from '../../application/versions/compareCaptures';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Frame } from '../../components/Frame';
import { Progress } from '../../components/Progress';
import { Rows } from '../../components/Rows';
import { Loading, Empty } from '../../components/States';
import type { Capture } from '../../domain/capture/capture';
import { comparisonSection } from '../../domain/report/comparisonSection';
import type { StackProps } from '../../navigation/routes';
import { outOf } from '../../support/display';
import { isBlank } from '../../validation/annotations';
import { CaptureSummary } from '../library/CaptureSummary';
import { useArchive } from '../shared/archiveContext';
import { LIVE, useRead } from '../shared/reads';
import { useExport } from '../shared/useExport';

export function PackageScreen({ route }: StackProps<'Package'>): ReactElement {
  const { scope, comparison } = route.params;
  const archive = useArchive();
  const job = useExport<number>('The package was not made');
  const [choices, setChoices] = useState<Choices>({ notes: false, tags: false, name: null });
  const plan = useRead([LIVE, 'package', scope], () => planPackage(archive, scope));

  const pack = (captures: readonly Capture[]): void =>
    job.start(async (signal, onProgress) => {
      const { notes, tags, name } = choices;
      const options = { notes, tags, collectedBy: name === null || isBlank(name) ? '' : name };
      const compared = comparison ? [await compareCaptures(archive, comparison, signal)] : [];
      const sections = compared.map(comparisonSection);
      return exportPackage(archive, captures, { ...options, sections }, { signal, onProgress });
    });

  const { data: captures, error, refetch } = plan;
  if (!captures || error) {
    return (
      <Frame title="Evidence package">
        {error ? (
          <Empty
            icon="package-variant-remove"
            title="No package can be made"
            text={error.message}
          />
        ) : (
          <Loading read={plan} />
        )}
      </Frame>
    );
  }
  const done = job.progress ?? 0;
  return (
    <Frame title="Evidence package">
      <Rows
        source={{ rows: captures, error, refetch }}
        header={
          <PackageChoices
            captures={captures}
            choices={choices}
            onChange={setChoices}
            locked={job.running}
            isComparison={comparison !== undefined}
          />
        }
        keyExtractor={(capture) => capture.id}
        renderRow={(capture) => (
          <View style={styles.capture}>
            <CaptureSummary capture={choices.tags ? capture : { ...capture, tags: [] }} />
          </View>
        )}
      />
      <Footer>
        {job.running && (
          <Progress
            label={`Packed ${outOf(done, captures.length)}`}
            fraction={done / captures.length}
            onCancel={job.cancel}
            cancelTestID="package-cancel"
          />
        )}
        {/* It stays in place, so that a double tap does not land on Cancel. */}
        <Button
          label="Share package"
          icon="export-variant"
          look="brand"
          disabled={job.running}
          onPress={() => pack(captures)}
          testID="package-share"
        />
      </Footer>
    </Frame>
  );
}

const styles = StyleSheet.create({ capture: { marginBottom: 10 } });
