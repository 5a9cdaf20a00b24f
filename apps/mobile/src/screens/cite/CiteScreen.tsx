import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CitationForm } from './CitationForm';
import { Reference } from './Reference';
import { saveCitation } from '../../application/annotations/annotate';
import { exportBibliography } from '../../application/exports/exportBibliography';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { useAsk } from '../../components/Dialogs';
import { Frame, Scrolling } from '../../components/Frame';
import { Notice } from '../../components/Notice';
import { Loading } from '../../components/States';
import type { StoredRecord } from '../../domain/capture/storedRecord';
import { BIBLIOGRAPHY_FORMATS, type BibliographyFormat } from '../../domain/citation/bibliography';
import { toCslItem } from '../../domain/citation/cslItem';
import type { StackProps } from '../../navigation/routes';
import { layout } from '../../theme/metrics';
import { checkCitation, citationToSave } from '../../validation/citationForm';
import { useArchive } from '../shared/archiveContext';
import { Cautions } from '../shared/Cautions';
import { useAutosave } from '../shared/useAutosave';
import { useJob } from '../shared/useJob';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { useRecord } from '../shared/useRecord';
import { FORMAT_KEYS, useSharing } from '../shared/useSharing';

function Citation({ record }: Readonly<{ record: StoredRecord }>): ReactElement {
  const { capture, citation, prefilledCitation } = record;
  const archive = useArchive();
  const share = useSharing();
  const ask = useAsk();
  const job = useJob('Nothing was exported');
  const form = useAutosave(citation, async (typed) => {
    const { fields, problem } = citationToSave(typed, citation);
    await saveCitation(archive, capture.id, fields);
    if (problem) throw new Error(problem);
  });
  useLeaveGuard(form.status === 'unsaved', form.flush);
  const checked = checkCitation(form.value);

  async function restore(): Promise<void> {
    const answer = await ask({
      title: "Restore the page's details?",
      message: 'Your edits to this citation will be lost.',
      confirm: 'Restore',
      destructive: true,
    });
    if (answer === 'confirm') form.change(prefilledCitation);
  }

  const exportAs = (format: BibliographyFormat): void =>
    job.start(async () => {
      if (!(await form.flush())) throw new Error('Your edits could not be saved. See why below.');
      await share(await exportBibliography(archive, { id: capture.id }, format));
    });

  return (
    <Scrolling>
      <Cautions capture={capture} />
      <Reference
        item={toCslItem(checked.ok ? checked.fields : citation, capture)}
        outdated={!checked.ok}
      />
      <View>
        <AppText kind="label" colour="muted">
          Export for a reference manager
        </AppText>
        <View style={layout.wrap}>
          {FORMAT_KEYS.map((format) => (
            <Chip
              key={format}
              label={BIBLIOGRAPHY_FORMATS[format].name}
              aria-label={`Export ${BIBLIOGRAPHY_FORMATS[format].name}`}
              icon="export-variant"
              onPress={() => exportAs(format)}
              testID={`export-${format}`}
            />
          ))}
        </View>
      </View>
      {checked.ok && form.problem !== null && <Notice tone="alarm" text={form.problem} />}
      <CitationForm
        capture={capture}
        fields={form.value}
        errors={checked.ok ? {} : checked.errors}
        onChange={form.change}
      />
      <Button
        label="Restore the page's details"
        look="outline"
        onPress={() => void restore()}
        testID="cite-restore"
      />
    </Scrolling>
  );
}

export function CiteScreen({ route }: StackProps<'Cite'>): ReactElement {
  const read = useRecord(route.params.id);
  return (
    <Frame title="Cite">
      {read.data ? <Citation record={read.data} /> : <Loading read={read} />}
    </Frame>
  );
}
