import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CitationForm } from './CitationForm';
import { ManagerExports } from './ManagerExports';
import { PinnedReference } from './PinnedReference';
import { StyleChips } from './StyleChips';
import { useCitationDraft } from './useCitationDraft';
import { exportBibliography } from '../../application/exports/exportBibliography';
import { CITATION_STYLE } from '../../application/preferences';
import { Button } from '../../components/Button';
import { CopyButton } from '../../components/CopyButton';
import { useAsk } from '../../components/Dialogs';
import { Frame, Scrolling } from '../../components/Frame';
import { Notice } from '../../components/Notice';
import { Loading } from '../../components/States';
import type { CaptureRecord } from '../../domain/capture/captureRecord';
import type { BibliographyFormat } from '../../domain/citation/bibliography';
import { isCitable, toCslItem } from '../../domain/citation/cslItem';
import { type CitationStyle, formatReference, referenceHtml } from '../../domain/citation/styles';
import type { StackProps } from '../../navigation/routes';
import { layout } from '../../theme/metrics';
import { useArchive } from '../shared/archiveContext';
import { Cautions } from '../shared/Cautions';
import { useExport } from '../shared/useExport';
import { usePreference } from '../shared/usePreference';
import { useRecord } from '../shared/useRecord';

function Citation({ record }: Readonly<{ record: CaptureRecord }>): ReactElement {
  const { capture, prefilledCitation } = record;
  const archive = useArchive();
  const ask = useAsk();
  const job = useExport();
  const [style = CITATION_STYLE.initial, setStyle] = usePreference<CitationStyle>(CITATION_STYLE);
  const draft = useCitationDraft(record);
  // A new form has nothing to undo.
  const [restorations, setRestorations] = useState(0);
  const item = toCslItem(draft.fields, capture);
  const runs = isCitable(item) ? formatReference(item, style) : null;

  async function restore(): Promise<void> {
    const answer = await ask({
      title: "Restore the page's details?",
      message: 'Your edits to this citation will be lost.',
      confirm: 'Restore',
      destructive: true,
    });
    if (answer !== 'confirm') return;
    draft.set(prefilledCitation);
    setRestorations(restorations + 1);
  }

  const exportAs = (format: BibliographyFormat): void =>
    job.start(async () => {
      if (!(await draft.flush())) throw new Error('Your edits could not be saved. See why below.');
      return exportBibliography(archive, { id: capture.id }, format);
    });

  return (
    <>
      <PinnedReference runs={runs} />
      <Scrolling>
        <Cautions capture={capture} />
        <View style={layout.stack}>
          <StyleChips chosen={style} onChoose={setStyle} />
          {/* The label gives the reason, since a notice here would move the field being typed in. */}
          <CopyButton
            label={draft.isValid ? 'Copy' : 'Correct the marked field'}
            look="brand"
            text={referenceHtml(runs ?? [])}
            isHtml
            disabled={!draft.isValid || !runs}
            testID="copy-reference"
          />
        </View>
        <ManagerExports onExport={exportAs} />
        {draft.problem !== null && <Notice tone="alarm" text={draft.problem} />}
        <CitationForm key={restorations} capture={capture} draft={draft} />
        <Button
          label="Restore the page's details"
          look="outline"
          onPress={() => void restore()}
          testID="cite-restore"
        />
      </Scrolling>
    </>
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
