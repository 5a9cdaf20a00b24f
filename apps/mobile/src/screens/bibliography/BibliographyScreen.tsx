import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryRow } from './EntryRow';
import { useBibliography } from './useBibliography';
import type { Progress as Counted } from '../../application/archive';
import { exportBibliography } from '../../application/exports/exportBibliography';
import { CITATION_STYLE } from '../../application/preferences';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CopyButton } from '../../components/CopyButton';
import { Footer } from '../../components/Footer';
import { Frame } from '../../components/Frame';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Rows } from '../../components/Rows';
import type { FileKind } from '../../domain/citation/bibliography';
import type { CitationStyle } from '../../domain/citation/styles';
import type { StackProps } from '../../navigation/routes';
import { countOf, outOf } from '../../support/display';
import { layout } from '../../theme/metrics';
import { ManagerExports } from '../cite/ManagerExports';
import { StyleChips } from '../cite/StyleChips';
import { useArchive } from '../shared/archiveContext';
import { useExport } from '../shared/useExport';
import { usePreference } from '../shared/usePreference';

function summary(references: number, captures: number): string {
  const counted = countOf(references, 'reference');
  return references === captures
    ? `${counted}. Tap one to correct it.`
    : `${counted} from ${countOf(captures, 'capture')}, without repeats or blanks. Tap one to correct it.`;
}

export function BibliographyScreen({
  route,
  navigation,
}: StackProps<'Bibliography'>): ReactElement {
  const { scope } = route.params;
  const archive = useArchive();
  const job = useExport<Counted>();
  const [style = CITATION_STYLE.initial, setStyle] = usePreference<CitationStyle>(CITATION_STYLE);
  const { citations, list, isCurrent, progress: loading } = useBibliography(scope, style);
  const { data, error, refetch } = citations;
  const progress = error ? null : (job.progress ?? loading);
  const isReady = Boolean(list?.entries.length) && isCurrent && !error;

  const exportAs = (kind: FileKind): void =>
    job.start((signal, onProgress) =>
      exportBibliography(archive, scope, kind, { signal, onProgress })
    );

  const header = (
    <View style={[layout.stack, styles.header]}>
      <StyleChips chosen={style} onChoose={setStyle} />
      <ManagerExports onExport={exportAs} />
      {data && data.cautions.size > 0 && (
        <Notice
          tone="caution"
          text={`${countOf(data.cautions.size, 'capture')} may not be the page that you meant to cite. See the marks below.`}
        />
      )}
      {data && list && (
        <AppText kind="detail" colour="muted" testID="bibliography-summary">
          {summary(list.entries.length, data.items.length)}
        </AppText>
      )}
    </View>
  );
  return (
    <Frame title="Bibliography">
      <Rows
        source={{ rows: list?.entries, error, refetch }}
        header={header}
        keyExtractor={(entry) => entry.id}
        renderRow={(entry) => <EntryRow entry={entry} caution={data?.cautions.get(entry.id)} />}
      />
      <Footer>
        {progress && (
          <Progress
            label={`Read ${outOf(progress.done, progress.total)}`}
            fraction={progress.done / progress.total}
            onCancel={job.running ? job.cancel : navigation.goBack}
            cancelTestID="bibliography-cancel"
          />
        )}
        <View style={layout.row}>
          <CopyButton
            label="Copy"
            look="outline"
            text={list?.html ?? ''}
            isHtml
            disabled={!isReady}
            testID="bibliography-copy"
          />
          <View style={layout.fill}>
            <Button
              label="Share for Word"
              icon="export-variant"
              look="brand"
              disabled={!isReady || job.running}
              onPress={() => exportAs({ style })}
              testID="bibliography-share"
            />
          </View>
        </View>
      </Footer>
    </Frame>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 12 } });
