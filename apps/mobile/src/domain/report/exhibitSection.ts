import { address, code, markup, type Markup, quoted, row } from './html';
import { eventLines, originsOf } from './origins';
import { countOf, utcTime } from '../../support/display';
import { displayTitle, INTEGRITY_LABELS, type Verification } from '../capture/capture';
import { reportedCautions, wasRedirected } from '../capture/cautions';
import { faultsOf } from '../capture/description';
import { clockWarning, receiptFacts } from '../capture/receiptFacts';
import type { CslItem } from '../citation/cslItem';
import { formatReference, referenceHtml } from '../citation/styles';
import { captureFolder, type Exhibit, exhibitPaths } from '../formats/bag';

const LONGEST_LISTED_RUN = 3;

/** Reasons for care that are no fault in the files. */
export function cautionsOf({ capture, trustedReceipt }: Exhibit): string[] {
  const clock = trustedReceipt && clockWarning(trustedReceipt);
  return [...reportedCautions(capture), ...(clock ? [clock] : [])];
}

export function verdictWord({ check, discrepancies }: Exhibit): string {
  const mismatched = check.result === 'intact' && discrepancies.length > 0;
  return mismatched ? 'Record mismatch' : INTEGRITY_LABELS[check.result];
}

/** One line a check, except that a long run of checks that found the same is summed up. */
function historyLines(history: readonly Verification[]): Markup[] {
  const runs: Verification[][] = [];
  for (const check of history) {
    const run = runs[runs.length - 1];
    const isSame =
      run?.[0]?.foundSha256 === check.foundSha256 && run[0].bySender === check.bySender;
    if (isSame) run.push(check);
    else runs.push([check]);
  }
  return runs.flatMap((run) =>
    run.flatMap(({ verifiedAt, result, foundSha256, bySender }, index) => {
      if (run.length > LONGEST_LISTED_RUN && index > 0 && index < run.length - 1) {
        return index === 1
          ? markup`<div>… ${run.length - 2} more with the same result …</div>`
          : [];
      }
      const found = result === 'altered' && foundSha256 && markup`, found ${code(foundSha256)}`;
      return markup`<div>${utcTime(verifiedAt)}: ${INTEGRITY_LABELS[result]}${found}${bySender === true && ', as claimed by the sender'}</div>`;
    })
  );
}

function verdict(exhibit: Exhibit): Markup {
  const faults = faultsOf(exhibit);
  const lead = faults.length === 0 && ': the page matches the SHA-256 recorded at capture.';
  const remarks = [
    ...faults.map((fault) => markup`<li>${fault}</li>`),
    ...originsOf(exhibit).map(({ label, text }) => markup`<li><b>${label}.</b> ${text}</li>`),
    ...cautionsOf(exhibit).map((caution) => markup`<li><b>Caution.</b> ${caution}</li>`),
  ];
  return markup`<div class="verdict${faults.length > 0 && ' fault'}"><p>${verdictWord(exhibit)}${lead}</p>${remarks.length > 0 && markup`<ul>${remarks}</ul>`}</div>`;
}

export function exhibitSection(exhibit: Exhibit, item: CslItem): Markup {
  const { capture, check, receipt, trustedReceipt, foundFingerprint, withheld, number } = exhibit;
  const { page, ...others } = exhibitPaths(exhibit);
  const files = [...(check.result === 'missing' ? [] : [page]), ...Object.values(others)];
  const names = files.map((path) => path.slice(path.lastIndexOf('/') + 1));
  const clock = capture.receivedAt === null ? "the device's clock" : "the sender's clock";
  const quotations = exhibit.quotations
    .map(({ text, comment }) => `“${text}”${comment && `\nComment: ${comment}`}`)
    .join('\n\n');
  const annotation = (isWithheld: boolean, text: string): Markup | string =>
    isWithheld ? markup`<i>Withheld</i>` : text ? markup`<div class="typed">${text}</div>` : 'None';

  return markup`<section id="c${number}">
<header><h2>Capture ${number}: ${quoted(displayTitle(capture))}</h2>
${verdict(exhibit)}</header>
<table class="facts"><thead><tr><th colspan="2">Record of capture ${number}</th></tr></thead>
${[
  row('Requested address', address(capture.requestedUrl)),
  row('Final address', wasRedirected(capture) ? address(capture.finalUrl) : 'The same'),
  row('HTTP status', capture.httpStatus),
  row('Content type', quoted(capture.contentType ?? 'Not given')),
  row('Size at capture', countOf(capture.byteCount, 'byte')),
  row('Captured', `${utcTime(capture.capturedAt)}, by ${clock}`),
  trustedReceipt && receiptFacts(trustedReceipt).map(([label, text]) => row(label, quoted(text))),
  row('SHA-256 at capture', code(capture.sha256)),
  check.result === 'altered' && row('SHA-256 at export', code(check.foundSha256 ?? '')),
  row('Fingerprint', receipt.fingerprint ? code(receipt.fingerprint) : 'Lost'),
  !trustedReceipt && row('Receipt at export', code(foundFingerprint)),
  row('Checked at export', `${utcTime(check.verifiedAt)}: ${INTEGRITY_LABELS[check.result]}`),
  exhibit.events.length > 0 && row('Other events', eventLines(exhibit.events)),
  row('Earlier checks', historyLines(exhibit.history)),
  row(
    'Citation (APA 7)',
    markup`<bdi dir="ltr">${{ html: referenceHtml(formatReference(item, 'apa')) }}</bdi>`
  ),
  row('Tags', annotation(withheld.tags, exhibit.tags.join('\n'))),
  row('Notes', annotation(withheld.notes, exhibit.notes)),
  (withheld.quotations || quotations !== '') &&
    row('Quotations', annotation(withheld.quotations, quotations)),
  row(
    `Files in ${captureFolder(number)}`,
    names.map((name) => markup`<code class="name">${name}</code> `)
  ),
]}</table>
</section>
`;
}
