import { useArchive } from './archiveContext';
import {
  discardExport,
  type Finding,
  type PreparedExport,
  shareExport,
} from '../../application/exports/exportFolders';
import { verifyCapture } from '../../application/verify/verify';
import { useAsk } from '../../components/Dialogs';
import { BIBLIOGRAPHY_FORMATS, type BibliographyFormat } from '../../domain/citation/bibliography';
import { countOf } from '../../support/display';

const FINDINGS_SHOWN = 5;

export const FORMAT_KEYS = Object.keys(BIBLIOGRAPHY_FORMATS) as BibliographyFormat[];

function describe(findings: readonly Finding[]): string {
  const lines = findings
    .slice(0, FINDINGS_SHOWN)
    .map(({ title, faults }) => `“${title}”\n${faults.join('\n')}`);
  const more = findings.length - lines.length;
  return [...lines, ...(more > 0 ? [`And ${countOf(more, 'more capture')}.`] : [])].join('\n\n');
}

/** Opens the share sheet. If the export's own check found a fault, it asks first. */
export function useSharing(): (prepared: PreparedExport) => Promise<void> {
  const archive = useArchive();
  const ask = useAsk();
  return async (prepared) => {
    const { findings } = prepared;
    if (findings.length === 0) return shareExport(prepared);
    const answer = await ask({
      title: `${countOf(findings.length, 'capture')} failed the check`,
      message: describe(findings),
      confirm: 'Share anyway',
      alternative: 'Verify now',
      destructive: true,
    });
    if (answer === 'confirm') return shareExport(prepared);
    await discardExport(archive, prepared);
    if (answer === 'alternative') for (const { id } of findings) await verifyCapture(archive, id);
  };
}
