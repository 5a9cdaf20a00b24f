import { pageSpan, type Credit, type Source } from './source';
import type { PageMetadata } from '../../extraction/page';
import { readDoi } from '../doi';

/** The values of the named tags, in the order of the names. */
export type Tags = (...names: string[]) => readonly string[];

type Names = readonly [names: readonly string[], arePeople: boolean];

const INVERTED = /^[^ ,]+, [^,]+$/;

export function indexTags(tags: PageMetadata['tags']): Tags {
  const values = new Map<string, string[]>();
  for (const [name, content] of tags) {
    if (!content.trim()) continue;
    const key = name.replace(/^(?:dcterms[.:]|dc:)/, 'dc.').replace(/^bepress_/, '');
    const known = values.get(key);
    if (known) known.push(content);
    else values.set(key, [content]);
  }
  return (...names) => names.flatMap((name) => values.get(name) ?? []);
}

/** The names from the first list that has any, since the later lists repeat them or name others. */
function credits(...lists: readonly Names[]): Credit[] {
  const [names, isPerson] = lists.find(([list]) => list.length > 0) ?? [[], false];
  return names
    .flatMap((list) => list.split(';'))
    .map((name) => ({ name, isPerson, isSingle: isPerson }));
}

export function citationTags(tags: Tags): Source {
  const eachAlone = credits([tags('citation_author'), true]);
  const together = credits([tags('citation_authors'), true]).map((credit, _, all) => ({
    ...credit,
    isSingle: all.length > 1,
  }));
  return {
    title: tags('citation_title'),
    credits: eachAlone.length > 0 ? eachAlone : together,
    journal: tags('citation_journal_title'),
    proceedings: tags('citation_conference_title', 'citation_conference'),
    book: tags('citation_inbook_title', 'citation_book_title'),
    publisher: tags('citation_publisher'),
    published: tags(
      'citation_publication_date',
      'citation_date',
      'citation_cover_date',
      'citation_online_date',
      'citation_year'
    ),
    doi: tags('citation_doi'),
    volume: tags('citation_volume'),
    issue: tags('citation_issue'),
    pages: [pageSpan(tags('citation_firstpage')[0], tags('citation_lastpage')[0])],
  };
}

/** Dublin Core has no terms for a journal, so publishers add PRISM's beside it. */
export function dublinCore(tags: Tags): Source {
  const doi = tags('dc.identifier.doi', 'prism.doi', 'dc.identifier');
  // A paper's creators are people, and Dublin Core has only a person's name written "Doe, Jane".
  const listOf = (names: readonly string[]): Names => [
    names,
    doi.some(readDoi) || names.every((name) => INVERTED.test(name)),
  ];
  return {
    headline: tags('dc.title'),
    credits: credits(
      [tags('dc.creator.personalname'), true],
      listOf(tags('dc.creator')),
      [tags('dc.creator.corporatename'), false],
      listOf(tags('dc.contributor'))
    ),
    journal: tags('prism.publicationname'),
    published: tags(
      'dc.date.issued',
      'dc.issued',
      'dc.date',
      'prism.publicationdate',
      'dc.date.created',
      'dc.created'
    ),
    dated: tags('dc.date'),
    doi,
    volume: tags('prism.volume', 'dc.source.volume'),
    issue: tags('prism.number', 'dc.source.issue'),
    pages: [pageSpan(tags('prism.startingpage')[0], tags('prism.endingpage')[0])],
  };
}

export function openGraph(tags: Tags): Source {
  return {
    headline: tags('og:title'),
    credits: credits([tags('author'), false], [tags('article:author'), false]),
    // A publisher is often a company and not the site, so it comes last.
    site: tags('og:site_name', 'application-name', 'dc.publisher'),
    published: tags('article:published_time', 'og:article:published_time', 'date'),
    dated: tags('date'),
  };
}

const PUBLICATION_TAG =
  /pub\w*(?:date|time|at$)|published(?!type)|date\w*(?:pub|orig|creat)|created|release.date|[.:_-]date$/;
const OTHER_DATE_TAG =
  /modif|updat|expir|revis|last|copyright|event|start|end.?date|current|server|cache/;
const AUTHOR_TAG = /^(?:byl|byline)$|^(?!citation|smartbanner).*[.:_-]author$/;

/** Publishing systems each coin their own names, such as `x-pub-date` and `x.author`. */
export function otherTags(tags: PageMetadata['tags']): Source {
  const named = (isWanted: (name: string) => boolean): string[] =>
    tags.filter(([name]) => isWanted(name)).map(([, content]) => content);
  const isDate = (name: string): boolean =>
    PUBLICATION_TAG.test(name) && !OTHER_DATE_TAG.test(name);
  return {
    credits: credits([named((name) => AUTHOR_TAG.test(name)).slice(0, 1), false]),
    published: named(isDate),
    dated: named((name) => isDate(name) && !/pub|orig|creat|release/.test(name)),
  };
}
