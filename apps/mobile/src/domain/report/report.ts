import { closingSection } from './closing';
import { cautionsOf, exhibitSection, verdictWord } from './exhibitSection';
import { address, code, markup, type Markup, quoted, row } from './html';
import { originsOf, type Remark } from './origins';
import { stylesheet } from './stylesheet';
import { type Bytes, joinBytes, utf8 } from '../../support/bytes';
import { countOf, groupDigits, outOf, utcTime } from '../../support/display';
import { displayTitle } from '../capture/capture';
import { faultsOf } from '../capture/description';
import type { CslItem } from '../citation/cslItem';
import { abridge } from '../extraction/strings';
import type { Exhibit, PackageFacts } from '../formats/bag';

const LONGEST_IN_INDEX = 160;
const LONGEST_NAMED_WHOLE = 10;

/** The index only points to a capture, whose own section has its title and address in full. */
const shortened = (text: string): string => abridge(text, LONGEST_IN_INDEX);

/** Builds `report.html` a capture at a time, holding only finished text. */
export class Report {
  private readonly indexRows: Bytes[] = [];
  private readonly sections: Bytes[] = [];
  private readonly faults: Markup[] = [];
  /** The numbers of the captures that each remark is about. */
  private readonly remarks = new Map<string, Remark & { numbers: string[] }>();

  constructor(private readonly facts: PackageFacts) {}

  add(exhibit: Exhibit, item: CslItem): void {
    const { number, capture, check } = exhibit;
    const faults = faultsOf(exhibit);
    const cautions = cautionsOf(exhibit);
    if (faults.length > 0) {
      const hashes =
        check.result === 'altered' &&
        markup`<div>At capture: ${code(capture.sha256)}</div><div>At export: ${code(check.foundSha256 ?? '')}</div>`;
      this.faults.push(markup`<li><b>Capture ${number}.</b> ${faults.join(' ')}${hashes}</li>`);
    }
    const origins = originsOf(exhibit);
    for (const remark of [...origins, ...cautions.map((text) => ({ label: 'Caution', text }))]) {
      const known = this.remarks.get(remark.text) ?? { ...remark, numbers: [] };
      known.numbers.push(number);
      this.remarks.set(remark.text, known);
    }
    const word = faults.length > 0 ? markup`<b>${verdictWord(exhibit)}</b>` : verdictWord(exhibit);
    const indexRow = markup`<tr><td><a href="#c${number}">${number}</a></td><td>${quoted(shortened(displayTitle(capture)))}<small>${address(shortened(capture.requestedUrl))}</small></td><td>${utcTime(capture.capturedAt).slice(0, 16)}</td><td>${word}${origins.map(({ label }) => markup`<small><b>${label}</b></small>`)}${cautions.length > 0 && markup`<small><b>See caution</b></small>`}</td></tr>\n`;
    this.indexRows.push(utf8(indexRow.html));
    this.sections.push(utf8(exhibitSection(exhibit, item).html));
  }

  /** `further` sections stand between the index and the captures. */
  finish(further: readonly Markup[]): Bytes {
    return joinBytes([
      utf8(this.opening().html),
      ...this.indexRows,
      utf8('</tbody></table>\n'),
      ...further.map(({ html }) => utf8(html)),
      ...this.sections,
      utf8(`${closingSection(this.facts.name).html}</body></html>\n`),
    ]);
  }

  private headline(): string {
    const [total, failed] = [this.sections.length, this.faults.length];
    if (failed > 0) {
      const which = total === 1 ? 'The capture' : `${outOf(failed, total)} captures`;
      return `${which} failed the check made at export.`;
    }
    const all = total === 2 ? 'Both' : `All ${groupDigits(total)}`;
    return total === 1
      ? 'The capture is intact: it matches the SHA-256 recorded when it was saved.'
      : `${all} captures are intact: each matches the SHA-256 recorded when it was saved.`;
  }

  private named(numbers: readonly string[]): string {
    if (numbers.length === 1) return `capture ${numbers.join()}`;
    const isAll = numbers.length === this.sections.length && numbers.length > LONGEST_NAMED_WHOLE;
    return isAll ? 'all captures' : `captures ${numbers.join(', ')}`;
  }

  private opening(): Markup {
    const { name, madeAt, app, collectedBy } = this.facts;
    const shared = [...this.remarks.values()].map(
      ({ label, text, numbers }) =>
        markup`<li><b>${label}, ${this.named(numbers)}.</b> ${text}</li>`
    );
    const remarks = [...this.faults, ...shared];
    return markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Web page capture report, ${name}</title>
<style>${stylesheet(name)}</style></head><body>
<h1>Web page capture report</h1>
<div class="verdict${this.faults.length > 0 && ' fault'}" id="verdict"><p>${this.headline()}</p>${remarks.length > 0 && markup`<ul>${remarks}</ul>`}</div>
<table class="facts">
${[
  row('Package', `${name}, holding ${countOf(this.sections.length, 'capture')}`),
  row('Made', `${utcTime(madeAt)}, by ${app.name} ${app.version}`),
  collectedBy !== '' && row('Collected by', quoted(collectedBy)),
]}</table>
<h2>Index</h2>
<table class="index"><thead><tr><th style="width:3.2em">No.</th><th>Page</th><th style="width:9em">Captured (UTC)</th><th style="width:6em">Result</th></tr></thead><tbody>
`;
  }
}
