import type { CslItem, CslName } from '../cslItem';
import { type CslDate, isoDate, seasonNumbers, startOf } from '../dates';
import type { CitationKind } from '../fields';
import { singleRange } from '../pageRanges';
import { joinPresent, withoutCommas } from '../text';

const TYPES: Readonly<Record<CitationKind, readonly [type: string, containerField: string]>> = {
  webpage: ['online', 'organization'],
  'article-journal': ['article', 'journaltitle'],
  'paper-conference': ['inproceedings', 'booktitle'],
  chapter: ['incollection', 'booktitle'],
  'entry-encyclopedia': ['inreference', 'booktitle'],
};

const COMMANDS: Readonly<Record<string, string>> = {
  '\\': '\\textbackslash{}',
  '~': '\\textasciitilde{}',
  '^': '\\textasciicircum{}',
  '`': '{`}',
};
/** BibTeX counts a brace even after a backslash, so a lone one is given an unprinted partner. */
const WITH_PARTNERS: Readonly<Record<string, string>> = {
  ...COMMANDS,
  '{': '\\{\\vphantom{\\}}',
  '}': '\\vphantom{\\{}\\}',
};
/** The first of two characters that TeX would set as one dash or quotation mark. */
const LIGATURE = /([-',<>])(?=\1)/g;

export function writeBiblatex(items: readonly CslItem[]): string {
  const uses = new Map<string, number>();
  return items
    .map((item) => {
      const stem = keyStem(item);
      const count = (uses.get(stem) ?? 0) + 1;
      uses.set(stem, count);
      // No stem holds a hyphen, so a numbered key cannot equal another stem.
      return entry(item, count === 1 ? stem : `${stem}-${count}`);
    })
    .join('\n');
}

function entry(item: CslItem, key: string): string {
  const [type, containerField] = TYPES[item.type];
  const container = item['container-title'];
  const fields: Readonly<Record<string, string | undefined>> = {
    author: item.author?.map(name).join(' and '),
    title: item.title && protect(item.title),
    [containerField]: container && protect(container),
    editor: item.editor?.map(name).join(' and '),
    publisher: item.publisher && protect(item.publisher),
    date: item.issued && date(item.issued),
    volume: item.volume && escape(item.volume),
    number: item.issue && escape(item.issue),
    pages: item.page && (singleRange(item.page) ?? [item.page]).map(escape).join('--'),
    doi: item.DOI && verbatim(item.DOI),
    url: item.URL && verbatim(item.URL),
    urldate: date(item.accessed),
  };
  const lines = Object.entries(fields)
    .filter(([, value]) => value)
    .map(([field, value]) => `  ${field} = {${value}},\n`);
  return `% ${item.note}\n@${type}{${key},\n${lines.join('')}}\n`;
}

/** As in ISO 8601-2, where the seasons are months 21 to 24. */
function date({ 'date-parts': [start, end], season }: CslDate): string {
  const [first, last = first] = seasonNumbers(season);
  if (!first) return joinPresent([isoDate(start), end && isoDate(end)], '/');
  const [from, to] = [`${start[0]}-2${first}`, `${(end ?? start)[0]}-2${last}`];
  return from === to ? from : `${from}/${to}`;
}

function bracesBalance(text: string): boolean {
  let depth = 0;
  for (const brace of text.match(/[{}]/g) ?? []) {
    depth += brace === '{' ? 1 : -1;
    if (depth < 0) return false;
  }
  return depth === 0;
}

function escape(text: string): string {
  const commands = bracesBalance(text) ? COMMANDS : WITH_PARTNERS;
  return text
    .replace(/[&%$#_\\{}~^`]/g, (character) => commands[character] ?? `\\${character}`)
    .replace(LIGATURE, '$1{}');
}

/** Braces keep the case as it is, and keep "and" or a comma from dividing a name. */
function protect(text: string): string {
  // A group that opens with a command counts as one accented letter, whose case may change.
  return `{${escape(text).replace(/^\\/, '{}\\')}}`;
}

/** An address is read without escapes. Only what could end the field early is encoded. */
function verbatim(address: string): string {
  return address.replace(/[{}\\]/g, encodeURIComponent);
}

function name(author: CslName): string {
  if ('literal' in author) return protect(author.literal);
  if (!author.given) return protect(author.family);
  // Biber skips an entry whose name has a third comma, even inside braces.
  const parts = [author.family, author.suffix, author.given]
    .map((part) => part && withoutCommas(part))
    .map((part) => part && (/=|(?:^| )(?:and|others)(?: |$)/i.test(part) ? protect : escape)(part));
  return joinPresent(parts, ', ');
}

/** Such as "doe2020climate": the first author or the site, the year, and a word of the title. */
function keyStem(item: CslItem): string {
  const [author] = item.author ?? [];
  const owner = author && ('literal' in author ? author.literal : author.family);
  const [year] = startOf(item.issued ?? item.accessed);
  return `${keyWord(owner ?? item['container-title']) || 'page'}${year}${keyWord(item.title)}`;
}

function keyWord(text = ''): string {
  const plain = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '');
  return /\b(?!(?:the|an)\b)[a-z]{2,20}/.exec(plain)?.[0] ?? '';
}
