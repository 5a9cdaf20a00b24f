import { type ReactElement, type RefObject, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';

import { TagEditor } from './TagEditor';
import { useAnnotations } from './useAnnotations';
import { useTagEntry } from './useTagEntry';
import { type Annotations, saveNotes } from '../../application/annotations/annotate';
import { Field } from '../../components/Field';
import { Scrolling } from '../../components/Frame';
import { Loading } from '../../components/States';
import type { Passage } from '../../domain/search/passage';
import { SavedQuotations } from '../quotations/SavedQuotations';
import { useArchive } from '../shared/archiveContext';
import { type Autosaved, useAutosave } from '../shared/useAutosave';
import { useLeaveGuard } from '../shared/useLeaveGuard';

/** Holds the note's editor once the tab has been opened. */
export type NoteEditorRef = RefObject<Autosaved<string> | null>;

type Props = Readonly<{
  id: string;
  editorRef: NoteEditorRef;
  onOpenPassage: (passage: Passage) => void;
}>;

const HINTS = { untouched: 'Notes save as you type.', unsaved: 'Saving…', saved: 'Saved' } as const;

function Editors({
  id,
  editorRef,
  onOpenPassage,
  stored,
}: Props & Readonly<{ stored: Annotations }>): ReactElement {
  const archive = useArchive();
  const notes = useAutosave(stored.notes, (text) => saveNotes(archive, id, text));
  useImperativeHandle(editorRef, () => notes);
  const tagEntry = useTagEntry(id);
  useLeaveGuard(notes.status === 'unsaved' || tagEntry.hasText, notes.flush, tagEntry.settle);
  return (
    <Scrolling>
      <Field
        label="Notes"
        placeholder="Why you kept this page"
        multiline
        value={notes.value}
        onChangeText={notes.change}
        onBlur={notes.flush}
        hint={HINTS[notes.status]}
        error={notes.problem}
        style={styles.notes}
        testID="notes-input"
      />
      <TagEditor entry={tagEntry} tags={stored.tags} />
      <SavedQuotations id={id} onOpen={onOpenPassage} />
    </Scrolling>
  );
}

export function NotesTab(props: Props): ReactElement {
  const read = useAnnotations(props.id);
  return read.data ? <Editors {...props} stored={read.data} /> : <Loading read={read} />;
}

const styles = StyleSheet.create({ notes: { height: 140, textAlignVertical: 'top' } });
