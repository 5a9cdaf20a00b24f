import type { Finding } from '../../application/exports/exportFolders';
import { countOf } from '../../support/display';

const FINDINGS_SHOWN = 5;

export function describeFindings(findings: readonly Finding[]): string {
  const lines = findings
    .slice(0, FINDINGS_SHOWN)
    .map(({ title, faults }) => `“${title}”\n${faults.join('\n')}`);
  const more = findings.length - lines.length;
  return [...lines, ...(more > 0 ? [`And ${countOf(more, 'more capture')}.`] : [])].join('\n\n');
}
