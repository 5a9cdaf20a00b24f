import { cleanByline, LABEL_WORDS, looksLikePeople } from './bylines';
import type { PageHead } from './pageHead';
import type { Credit } from './source';
import type { Clue } from '../../extraction/page';

const NAMES_AN_AUTHOR = /author|autor|auteur|byline|writer|creator|\bfn\b|\/by\//i;
const NOT_A_NAME =
  /comment|bio|avatar|image|photo|caption|licen[cs]e|copyright|desc|twitter|social|follow|job|date|time/i;
/** "By", in the common European languages and in Chinese and Japanese. */
const BY =
  /(?:^|[|·•–—/-] ?|\d,? |[^)], |(?:written|features?|review|opinion|analysis|story|words|posted|published|geschrieben|gespeichert|eingestellt|erstellt|gepostet|text|veröffentlicht|verfasst|artikel|beitrag|écrit|publié|escrito|publicado) )(?:(?:by|von|par|por|door|przez|av|af):? |(?:authors?|autor(?:in|en|a)?|auteure?|text|автор) ?: ?|(?:作者|文|责任编辑|记者|記者|著者) ?[:：/／｜] ?)(.+)/i;
/** After an article, a plain "By" may belong to the next one. */
const SIGNED = /^(?:authors?|autor(?:in|en|a)?|auteure?|text|автор) ?:/i;
const NAME_AND_MORE = /^([^,]*[^, ]), (?!.*(?:\b(?:and|und|et|y|e)|&) )([^,]+)$/;
const LONGEST_BYLINE = 200;
const MOST_READ = 20;

function marks({ attributes }: Clue): string {
  const { itemprop, rel, class: names, id, href } = attributes;
  return [itemprop, rel, names, id, href].join(' ');
}

function isAuthorClue(clue: Clue): boolean {
  const { class: names = '', id = '', datetime } = clue.attributes;
  return !datetime && NAMES_AN_AUTHOR.test(marks(clue)) && !NOT_A_NAME.test(`${names} ${id}`);
}

const textOf = ({ text, attributes }: Clue): string => text || (attributes.content ?? '');
const namesIn = (text: string): string => cleanByline(BY.exec(text)?.[1] ?? text);
const afterBy = (lines: readonly string[]): string[] =>
  unique(lines.map((line) => BY.exec(line.slice(0, LONGEST_BYLINE))?.[1] ?? '')).map(cleanByline);
/** Nested elements give the same text many times. */
const unique = (texts: readonly string[]): string[] => [...new Set(texts)].filter(Boolean);
const alone = (name: string): string[] => [name];

/** The bylines that a page shows, the likeliest first. Each is worked out when it is asked for. */
export function* pageBylines(head: PageHead, all: readonly Clue[]): Generator<Credit[]> {
  const marked = all.filter(isAuthorClue);
  const markedNames = new Set(marked.map(textOf));
  const credit = (byline: string): Credit => {
    // In "Ann Abel, New York" the second is a place or an employer, unless the page marks it.
    const [, first = '', second = ''] = NAME_AND_MORE.exec(byline) ?? [];
    const name = !markedNames.has(second) && looksLikePeople(first) ? first : byline;
    return { name, isPerson: looksLikePeople(name) };
  };
  const people = (names: readonly string[]): string[][] => names.filter(looksLikePeople).map(alone);
  const searches: readonly (() => string[][])[] = [
    () => inClues(head.clues),
    () => people(afterBy(head.lines)),
    // A bare name under the heading, which an author's box further down bears out.
    () => people(head.lines.filter((line) => markedNames.has(line))),
    () =>
      afterBy(head.clues.map(({ text }) => text))
        .filter(isNameOrPenName)
        .map(alone),
    () => people(afterBy(head.closingLines.filter((line) => SIGNED.test(line)))),
    () => inClues(head.closingClues.filter((clue) => !clue.isAside || isDeclared(clue))),
    () => inClues(marked.filter((clue) => !clue.isAside && isDeclared(clue))),
  ];
  for (const search of searches) for (const names of search()) yield names.map(credit);
}

function inClues(clues: readonly Clue[]): string[][] {
  const authors = clues
    .filter((clue) => isAuthorClue(clue) && textOf(clue).length <= LONGEST_BYLINE)
    .slice(0, MOST_READ);
  const names = new Map(unique(authors.map(textOf)).map((text) => [text, namesIn(text)]));
  const namesOf = (some: readonly Clue[]): string[] =>
    unique(some.map((clue) => names.get(textOf(clue)) ?? ''));
  // A link to an author's page holds the name alone, and co-authors' links stand together.
  const links = authors.filter(
    (clue) => clue.element === 'a' && (mayHoldAPenName(clue) || clue.text.includes(' '))
  );
  const linked = links.filter(({ block }) => block === links.find(textOf)?.block);
  const people = namesOf(authors).filter(looksLikePeople);
  // An outer element may run the employer's name into the author's.
  const runsOn = (outer: string): boolean =>
    people.some(
      (name) =>
        outer.startsWith(name) &&
        /^ \p{Lu}/u.test(outer.slice(name.length)) &&
        !outer.includes(' AND ')
    );
  return [
    namesOf(linked).filter(isNameOrPenName),
    ...people.filter((name) => !runsOn(name)).map(alone),
    ...namesOf(authors.filter(mayHoldAPenName)).filter(isPenName).map(alone),
  ];
}

function isDeclared({ attributes: { rel = '', itemprop = '' } }: Clue): boolean {
  return `${rel} ${itemprop}`.includes('author');
}

/** A byline also holds a section, a date and buttons, so one word in it need not be a name. */
function mayHoldAPenName(clue: Clue): boolean {
  return NAMES_AN_AUTHOR.test(marks(clue).replace(/byline/gi, ''));
}

function isPenName(name: string): boolean {
  return /^[^ :：?!]{2,}$/.test(name) && !LABEL_WORDS.test(name);
}

const isNameOrPenName = (name: string): boolean => isPenName(name) || looksLikePeople(name);
