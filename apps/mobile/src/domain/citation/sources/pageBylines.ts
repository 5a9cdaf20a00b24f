import { cleanByline, looksLikePeople } from './bylines';
import type { PageHead } from './pageHead';
import type { Credit } from './source';
import type { Clue } from '../../extraction/page';

const NAMES_AN_AUTHOR = /author|autor|auteur|byline|writer|creator|\bfn\b|\/by\//i;
const NOT_A_NAME = /comment|bio|avatar|image|photo|desc|twitter|social|follow|job|date|time/i;
/** "By", in the common European languages and in Chinese and Japanese. */
const BY =
  /(?:^|[|·•–—,/-] ?|\d |(?:written|features?|review|opinion|analysis|story|words|posted|published|geschrieben|gespeichert|eingestellt|erstellt|gepostet|text|veröffentlicht|verfasst|artikel|beitrag|écrit|publié|escrito|publicado) )(?:(?:by|von|par|por|door|przez|av|af):? |(?:authors?|autor(?:in|en|a)?|auteure?|text|автор) ?: ?|(?:作者|文|责任编辑|记者|記者|著者) ?[:：/／｜] ?)(.+)/i;
const LONGEST_BYLINE = 200;
const MOST_READ = 20;

function marks({ attributes }: Clue): string {
  const { itemprop, rel, class: names, id, href } = attributes;
  return [itemprop, rel, names, id, href].join(' ');
}

function isAuthorClue(clue: Clue): boolean {
  const { class: names = '', id = '' } = clue.attributes;
  return NAMES_AN_AUTHOR.test(marks(clue)) && !NOT_A_NAME.test(`${names} ${id}`);
}

const textOf = ({ text, attributes }: Clue): string => text || (attributes.content ?? '');
const namesIn = (clue: Clue): string => cleanByline(BY.exec(textOf(clue))?.[1] ?? textOf(clue));
const credit = (name: string): Credit => ({ name, isPerson: looksLikePeople(name) });

/** The bylines that a page shows, the likeliest first. */
export function pageBylines(head: PageHead, all: readonly Clue[]): Credit[][] {
  const inClues = (clues: readonly Clue[]): Credit[][] => {
    const authors = clues
      .filter((clue) => isAuthorClue(clue) && textOf(clue).length <= LONGEST_BYLINE)
      .slice(0, MOST_READ);
    // A link to an author's page holds the name alone, and co-authors' links stand together.
    const links = authors.filter(({ element }) => element === 'a');
    const linked = links.filter(({ block }) => block === links.find(textOf)?.block).map(namesIn);
    const named = authors.map(namesIn);
    return [
      [...new Set(linked)].filter(isNameOrPenName).map(credit),
      ...named.filter(looksLikePeople).map((name) => [credit(name)]),
      ...named.filter(isNameOrPenName).map((name) => [credit(name)]),
    ];
  };
  const afterBy = (line: string): string => cleanByline(BY.exec(line)?.[1] ?? '');
  const alone = (name: string): Credit[] => [credit(name)];
  const marked = all.filter(isAuthorClue);
  const markedNames = new Set(marked.map(textOf));
  const inPlace = (clue: Clue): boolean => !clue.isAside;

  return [
    ...inClues(head.clues),
    ...head.lines.map(afterBy).filter(looksLikePeople).map(alone),
    // A bare name under the heading, which an author's box further down bears out.
    ...head.lines.filter((line) => markedNames.has(line) && looksLikePeople(line)).map(alone),
    ...head.clues
      .map(({ text }) => afterBy(text))
      .filter(isNameOrPenName)
      .map(alone),
    ...inClues(head.closingClues.filter((clue) => inPlace(clue) || isDeclared(clue))),
    ...inClues(marked.filter((clue) => inPlace(clue) && isDeclared(clue))),
  ];
}

function isDeclared({ attributes: { rel = '', itemprop = '' } }: Clue): boolean {
  return `${rel} ${itemprop}`.includes('author');
}

/** A pen name may be any one word. */
function isNameOrPenName(name: string): boolean {
  return /^[^ :：?!]{2,}$/.test(name) || looksLikePeople(name);
}
