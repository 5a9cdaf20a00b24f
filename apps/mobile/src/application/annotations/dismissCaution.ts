import type { Archive } from '../archive';
import { editDetails } from '../storage/editDetails';

export const dismissCaution = (archive: Archive, id: string): Promise<void> =>
  editDetails(archive, [id], (details) => ({ ...details, cautionDismissed: true }));
