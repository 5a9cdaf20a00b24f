/** PDFs and e-mails break a long address across lines. Its first part alone would be another page. */

const FILE_TYPE = '(?:s?html?|pdf|php|aspx?|jsp|cfm|docx?|xlsx?|pptx?|txt|csv|xml|jpe?g|png|js)';
export const ENDS_AS_A_FILE = new RegExp(`(?:^|\\.)${FILE_TYPE}$`, 'i');

const OPEN_ADDRESS = /(?:https?:|\bwww\.|\b10\.\d{4,9}\/)[^\s>"”\]]*$/i;
const OTHER_START = /:\/\/|^(?:www\.|10\.\d{4,9}\/|(?:\d{1,3}\.){3}\d{1,3}\/)|^[^/]*[@:]/i;
const NEXT_NOTE = /^(?:\d{1,3}(?:[.)]\s|[.)]?\p{Lu}\p{Ll})|[[(])/u;
const DOMAIN = /^(?:[\p{L}\d-]+\.)+\p{L}{2,}(?=[/:?]|$)/u;

/** No address ends like this. */
const LACKS_A_HOST = /^https?:(?:\/\/(?:www\.?)?)?$/i;
const LACKS_A_DOMAIN = /^(?:https?:\/\/)?(?:www\.)?[\w-]+\.$/i;
const LACKS_A_DOI = /doi\.org\/(?:10\.)?$|\b10\.\d{4,9}\/$/;
const LACKS_A_WORD = /^[^?]*[-_]$|[?&]\w+=$/;

/** Style guides ask for the break to come before such a sign. */
const STARTS_MIDWAY = /^(?:\/[\w~%]|\.[a-z\d]|[?&][\w-]+=|=\w|%[\dA-F]{2}|[-_][a-z\d]+[-_/.]\w)/;
const PIECE_OF_A_PATH = /\w[/_=]|%[\dA-F]{2}|\w-\w+-\w/;
const PROSE = /^(?:\d{1,4}[/-]\d\d?[/-]\d{1,4}|and\/or|n\/a|c\/o|w\/o?)$/i;
/** A word such as `tide-tables` or `a41`, or any that a citation's next part follows. */
const LAST_SEGMENT = /^(?:(?:[a-z]*[\d-][a-z\d-]*)[a-z\d][.,;]$|[a-z\d-]{4,}\.? [[(](?!\d))/;
/** A word is split only where it does not fit, and this fills a narrow column. */
const FULL_LINE = 35;

/** Whether an address at the end of a line goes on at the start of the next. Both are trimmed. */
export function runsOn(line: string, next: string): boolean {
  const last = line.slice(line.lastIndexOf(' ') + 1);
  const { 0: start, index = 0 } = OPEN_ADDRESS.exec(last) ?? {};
  if (start === undefined || next === '') return false;
  const [word = ''] = next.split(/\s/, 1);
  const piece = word.replace(/[.,;:)\]>"”]{1,4}$/, '');

  if (NEXT_NOTE.test(next)) return false;
  if (LACKS_A_HOST.test(start)) return /^[/.]*[\w-]+\.\w/.test(piece);
  if (LACKS_A_DOI.test(start)) return /[\d.]/.test(piece) && !piece.includes('://');
  if (OTHER_START.test(piece)) return false;
  if (last.charAt(index - 1) === '<' && (word === next || word.includes('>'))) return true;
  if (LACKS_A_DOMAIN.test(start)) return /^[a-z]/.test(piece);
  if (STARTS_MIDWAY.test(piece)) return true;

  const domain = DOMAIN.exec(piece)?.[0];
  const isInHost = /^(?:https?:\/\/)?[\w.-]+-$/.test(start);
  if (domain && !ENDS_AS_A_FILE.test(domain)) return isInHost;
  if (LACKS_A_WORD.test(start) && last.charAt(index - 1) !== '_') return /^\w/.test(piece);
  if (PROSE.test(piece)) return false;

  const isPath = PIECE_OF_A_PATH.test(piece) || ENDS_AS_A_FILE.test(piece);
  // A capital starts a name such as "Smith/Jones", or a title, more often than a folder.
  const isName = /^\p{Lu}[\p{L}/-]*$/u.test(piece) && !piece.endsWith('/');
  if (start.endsWith('/')) return (isPath && !isName) || LAST_SEGMENT.test(next);
  const mayBreakHere = start.endsWith('.') || (line.length >= FULL_LINE && /[\w?&%]$/.test(start));
  return mayBreakHere && /^[a-z\d]/.test(piece) && (isPath || /^\d{4}\.\d+\.\d{3}/.test(piece));
}
