import { useState } from 'react';

import { saveCitation } from '../../application/annotations/annotate';
import type { CaptureRecord } from '../../domain/capture/captureRecord';
import type { CitationFields } from '../../domain/citation/fields';
import { checkCitation, type CitationErrors, citationToSave } from '../../validation/citationForm';
import { useArchive } from '../shared/archiveContext';
import { useAutosave } from '../shared/useAutosave';
import { useLeaveGuard } from '../shared/useLeaveGuard';

export type CitationDraft = Readonly<{
  typed: CitationFields;
  /** What leaving now would keep. */
  fields: CitationFields;
  isValid: boolean;
  errors: CitationErrors;
  /** Why valid fields could not be saved. */
  problem: string | null;
  edit(change: Partial<CitationFields>): void;
  /** Says that the user has finished with a field. */
  settle(): void;
  /** A change that is finished as soon as it is made. */
  set(fields: CitationFields): void;
  flush(): Promise<boolean>;
}>;

/**
 * The citation as it is being edited. A half-typed value can be valid, as 2023-03-1 is, and so be
 * saved. A field in error therefore goes back to what it held when the user last finished with it,
 * and not to what was saved last.
 */
export function useCitationDraft(record: CaptureRecord): CitationDraft {
  const { capture, citation: stored, prefilledCitation } = record;
  const archive = useArchive();
  const [settled, setSettled] = useState(stored);
  const form = useAutosave(stored, async (typed) => {
    const saving = citationToSave(typed, settled);
    // The page's own details are not an edit, and so follow when the page is read again.
    await saveCitation(archive, capture.id, typed === prefilledCitation ? null : saving.fields);
    if (saving.problem) throw new Error(saving.problem);
  });
  useLeaveGuard(form.status === 'unsaved', form.flush);

  const { fields } = citationToSave(form.value, settled);
  const checked = checkCitation(form.value);
  return {
    typed: form.value,
    fields,
    isValid: checked.ok,
    errors: checked.ok ? {} : checked.errors,
    problem: checked.ok ? form.problem : null,
    edit: (change) => form.change({ ...form.value, ...change }),
    settle: () => setSettled(fields),
    set(whole) {
      setSettled(citationToSave(whole, settled).fields);
      form.change(whole);
    },
    flush: form.flush,
  };
}
