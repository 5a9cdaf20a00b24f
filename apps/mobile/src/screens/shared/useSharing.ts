import { useArchive } from './archiveContext';
import { describeFindings } from './findings';
import {
  discardExport,
  type PreparedExport,
  shareExport,
} from '../../application/exports/exportFolders';
import { verifyCapture } from '../../application/verify/verify';
import { useAsk } from '../../components/Dialogs';
import { BIBLIOGRAPHY_FORMATS, type BibliographyFormat } from '../../domain/citation/bibliography';
import { countOf } from '../../support/display';

export const FORMAT_KEYS = Object.keys(BIBLIOGRAPHY_FORMATS) as BibliographyFormat[];

/** Opens the share sheet. If the export's own check found a fault, it asks first. */
export function useSharing(): (prepared: PreparedExport) => Promise<void> {
  const archive = useArchive();
  const ask = useAsk();
  return async (prepared) => {
    const { findings } = prepared;
    if (findings.length === 0) return shareExport(prepared);
    const answer = await ask({
      title: `${countOf(findings.length, 'capture')} failed the check`,
      message: describeFindings(findings),
      confirm: 'Share anyway',
      alternative: 'Verify now',
      destructive: true,
    });
    if (answer === 'confirm') return shareExport(prepared);
    await discardExport(archive, prepared);
    if (answer === 'alternative') for (const { id } of findings) await verifyCapture(archive, id);
  };
}
