import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Annotations, saveNotes } from '../../application/annotate';
import { Field } from '../../components/Field';
import { Scrolling } from '../../components/Frame';
import { Awaiting } from '../../components/States';
import { useArchive } from '../shared/archiveContext';
import { useAutosave } from '../shared/useAutosave';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { TagEditor } from './TagEditor';
import { useAnnotations } from './useAnnotations';
import { useTagEntry } from './useTagEntry';

const HINTS = { untouched: 'Notes save as you type.', unsaved: 'Saving…', saved: 'Saved' } as const;

function Editors({ id, stored }: Readonly<{ id: string; stored: Annotations }>): ReactElement {
  const archive = useArchive();
  const notes = useAutosave(stored.notes, (text) => saveNotes(archive, id, text));
  const tagEntry = useTagEntry(id);
  useLeaveGuard(notes.status === 'unsaved' || tagEntry.hasText, notes.flush, tagEntry.add);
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
    </Scrolling>
  );
}

export function NotesTab({ id }: Readonly<{ id: string }>): ReactElement {
  const read = useAnnotations(id);
  return read.data ? <Editors id={id} stored={read.data} /> : <Awaiting read={read} />;
}

const styles = StyleSheet.create({ notes: { height: 220, textAlignVertical: 'top' } });
