import type { Line } from './lines';

/** A line without its bullet or number, and the number of the footnote to which it belongs. */
type NoteLine = Line & Readonly<{ note: string | undefined }>;

const BULLET = /^[-*•–]\s+/;
const NUMBERINGS = [
  // [12], [^12]: and ［12］
  /[[［]\^?(\w{1,12})[\]］](?!\():?/,
  // 12., 12), (12) and (a)
  /\(?(\d{1,4}[a-z]?|[a-z](?=\)))[.):](?=\s|http|[A-Z][a-z])/,
  // 12．, 12、 and （12）
  /（?([\d０-９]{1,4})[．、）]/,
  /(?:[Ff][Nn]|[Ff]ootnote|[Nn]ote|注)\.? ?(\d{1,4})\b[.:：]?/,
  // A raised number, which a PDF may give as a plain one with no space after it.
  /(\d{1,3}(?=\s|http|[A-Z][a-z])|[¹²³⁴⁵⁶⁷⁸⁹⁰]{1,4}|[①-⑳])/,
];
const NOTE_NUMBER = new RegExp(`^(?:${NUMBERINGS.map(({ source }) => source).join('|')})\\s*`);

/** A wrapped note's next line may start with a volume or a year: "12 Harv. L. Rev.", "(2020)". */
const VOLUME_OR_YEAR = /^(?:\d+\s|\(?(?:19|20)\d\d)/;
const MID_SENTENCE = /(?:,|\s[\p{L}\d]{1,30})$/u;

/** A note runs on until the next one, a bullet or an empty line. */
export function* withNotes(lines: Iterable<Line>): Generator<NoteLine> {
  let note: string | undefined;
  let previous = '';
  for (const line of lines) {
    let text = line.text.replace(BULLET, '');
    if (text === '' || text !== line.text) note = undefined;
    const [marker, ...forms] = NOTE_NUMBER.exec(text) ?? [];
    const number = forms.find(Boolean)?.normalize('NFKC');
    const isOutOfTurn = note !== undefined && Number(number) !== Number(note) + 1;
    if (marker && !(isOutOfTurn && VOLUME_OR_YEAR.test(marker) && MID_SENTENCE.test(previous))) {
      note = number;
      text = text.slice(marker.length);
    }
    previous = line.text;
    yield { ...line, text, note };
  }
}
