import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { saveNotes } from '../../application/annotate';
import { Field } from '../../components/Field';
import { Scrolling } from '../../components/Frame';
import { Awaiting } from '../../components/States';
import { useArchive } from '../shared/archiveContext';
import { useAutosave } from '../shared/useAutosave';
import { TagEditor } from './TagEditor';
import { useAnnotations } from './useAnnotations';

const HINTS = { untouched: 'Notes save as you type.', unsaved: 'Saving…', saved: 'Saved' } as const;

function NotesEditor({ id, stored }: Readonly<{ id: string; stored: string }>): ReactElement {
  const archive = useArchive();
  const notes = useAutosave(stored, (text) => saveNotes(archive, id, text));
  return (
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
  );
}

export function NotesTab({ id }: Readonly<{ id: string }>): ReactElement {
  const read = useAnnotations(id);
  if (!read.data) return <Awaiting read={read} />;
  return (
    <Scrolling>
      <NotesEditor id={id} stored={read.data.notes} />
      <TagEditor id={id} tags={read.data.tags} />
    </Scrolling>
  );
}

const styles = StyleSheet.create({ notes: { height: 220, textAlignVertical: 'top' } });
