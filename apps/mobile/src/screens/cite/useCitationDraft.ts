import { useRef } from 'react';

import { saveCitation } from '../../application/annotations/annotate';
import type { CaptureRecord } from '../../domain/capture/captureRecord';
import type { CitationFields } from '../../domain/citation/fields';
import { checkCitation, type CitationErrors, citationToSave } from '../../validation/citationForm';
import { useArchive } from '../shared/archiveContext';
import { useAutosave } from '../shared/useAutosave';
import { useLeaveGuard } from '../shared/useLeaveGuard';

export type CitationDraft = Readonly<{
  typed: CitationFields;
  /** Tidied, or null while a field is in error. */
  valid: CitationFields | null;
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
  const settled = useRef(stored);
  const form = useAutosave(stored, async (typed) => {
    const { fields, problem } = citationToSave(typed, settled.current);
    // The page's own details are not an edit, and so follow when the page is read again.
    await saveCitation(archive, capture.id, typed === prefilledCitation ? null : fields);
    if (problem) throw new Error(problem);
  });
  useLeaveGuard(form.status === 'unsaved', form.flush);

  const settleOn = (typed: CitationFields): void => {
    settled.current = citationToSave(typed, settled.current).fields;
  };
  const checked = checkCitation(form.value);
  return {
    typed: form.value,
    valid: checked.ok ? checked.fields : null,
    errors: checked.ok ? {} : checked.errors,
    problem: checked.ok ? form.problem : null,
    edit: (change) => form.change({ ...form.value, ...change }),
    settle: () => settleOn(form.value),
    set(fields) {
      settleOn(fields);
      form.change(fields);
    },
    flush: form.flush,
  };
}
