import type { ReactElement } from 'react';

import type { Progress as Count } from '../../application/archive';
import { Footer } from '../../components/Footer';
import { Progress } from '../../components/Progress';
import { outOf } from '../../support/display';
import type { Job } from '../shared/useJob';

/** All the captures change together at the end, and that last step cannot be cancelled. */
export function TagProgress({ job }: Readonly<{ job: Job<Count> }>): ReactElement | null {
  if (!job.progress) return null;
  const { done, total } = job.progress;
  const isSaving = done === total;
  return (
    <Footer>
      <Progress
        label={isSaving ? 'Saving…' : `Updating ${outOf(done, total)}`}
        fraction={done / total}
        onCancel={isSaving ? undefined : job.cancel}
        cancelTestID="tag-cancel"
      />
    </Footer>
  );
}
