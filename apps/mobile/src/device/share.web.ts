import { routeAddress } from './previewCalls';
import type { SharedFile } from './types';

/** A browser has no share sheet, so each file arrives as a download. */
export async function shareFiles(shared: readonly SharedFile[]): Promise<void> {
  for (const { path } of shared) {
    const link = document.createElement('a');
    link.href = routeAddress('download', { path });
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  }
}
