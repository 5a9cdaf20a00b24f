import { type PreparedExport, shareExport } from './exportFolders';
import { showInViewer } from '../../device/viewer';

/** A viewer would run a web page's scripts and contact its site. */
const VIEWABLE = /^(application\/pdf|image\/|audio\/|video\/)/;

/** "Open with…": shows an exported file in another app, or else offers the share sheet. */
export async function openExport(prepared: PreparedExport): Promise<void> {
  const [file] = prepared.files;
  const isShown = file && VIEWABLE.test(file.mimeType) && (await showInViewer(file));
  if (!isShown) await shareExport(prepared);
}
