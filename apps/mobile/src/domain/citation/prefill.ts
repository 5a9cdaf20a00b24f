import { readDoi } from './doi';
import {
  CITATION_LIMITS,
  type CitationFields,
  type CitationKind,
  type ExtraField,
  kindHas,
} from './fields';
import { englishness } from './language';
import type { PageContent } from '../extraction/page';
import { chooseAuthors } from './sources/authors';
import { toAuthors } from './sources/bylines';
import { writesDayFirst } from './sources/findDates';
import { jsonLd } from './sources/jsonLd';
import { citationTags, dublinCore, indexTags, openGraph, otherTags } from './sources/metaTags';
import { pageBylines } from './sources/pageBylines';
import { dateOfValue, publicationDate } from './sources/pageDates';
import { type PageHead, readHead } from './sources/pageHead';
import { isCompany, SEPARATOR, siteMatcher, withoutSlogan } from './sources/siteNames';
import type { Source, SourceField } from './sources/source';
import { titleOf } from './sources/title';
import { revisionAddress, revisionDate } from './sources/wiki';
import { oneLine } from '../../support/whitespace';

const MOST_VALUES = 20;

/** The usable values of a field in all sources, the most trusted first. */
type Values = (field: SourceField, limit: number) => string[];

/** Each field comes from the highest-ranked source that has a usable value, or stays empty. */
export function prefillCitation(
  page: PageContent,
  requestedUrl: string,
  finalUrl: string = requestedUrl
): CitationFields {
  const tags = indexTags(page.metadata.tags);
  const sources: readonly Source[] = [
    citationTags(tags),
    dublinCore(tags),
    jsonLd(page.metadata.jsonLd, page.title ?? ''),
    openGraph(tags),
    otherTags(page.metadata.tags),
    { headline: [page.title ?? ''], credits: [] },
  ];
  const values: Values = (field, limit) =>
    usable(
      sources.flatMap((source) => source[field]?.slice(0, MOST_VALUES) ?? []),
      limit
    );

  const [kind, work] = kindOfWork(values, /wiki/i.test(tags('generator').join()));
  const fullSiteNames = values('site', CITATION_LIMITS.container).filter(
    (name) => !/^@|:\/\//.test(name)
  );
  const sites = fullSiteNames
    .map((name) => withoutSlogan(name, tags('og:title')[0]))
    .filter(Boolean);
  const isSite = siteMatcher([work ?? '', ...sites, ...fullSiteNames], finalUrl);
  const headlines = values('headline', CITATION_LIMITS.title);
  const head = readHead(page, { headlines, isSite });

  const isWiki = kind === 'entry-encyclopedia';
  const credits = sources.map((source) => source.credits);
  const authors = isWiki
    ? []
    : chooseAuthors(credits, pageBylines(head, page.clues), head.lines, isSite);
  const named = titleOf(head.heading, headlines, isSite, authors);
  const title = values('title', CITATION_LIMITS.title)[0] ?? named.title;
  const [siteInTitle] = usable(named.sites, CITATION_LIMITS.container);

  const extra = (field: Exclude<ExtraField, 'editors'>): string =>
    kindHas(kind, field) ? (values(field, CITATION_LIMITS[field])[0] ?? '') : '';
  return {
    kind,
    title,
    ...(isForeign(title, page.language) && { keepTitle: true }),
    authors,
    ...(kindHas(kind, 'editors') && {
      editors: toAuthors(
        tags('citation_editor').map((name) => ({ name, isPerson: true, isSingle: true })),
        isSite
      ),
      publisher: extra('publisher'),
    }),
    container: work ?? sites.find((site) => !isCompany(site)) ?? siteInTitle ?? sites[0] ?? '',
    published: dateOf(page, kind, values, head, [
      finalUrl,
      ...usable(tags('og:url').slice(0, 1), CITATION_LIMITS.url),
    ]),
    doi: values('doi', CITATION_LIMITS.doi).map(readDoi).find(Boolean) ?? '',
    url: (isWiki && revisionAddress(page.links, finalUrl)) || requestedUrl,
    volume: extra('volume'),
    issue: extra('issue'),
    pages: extra('pages'),
  };
}

function usable(values: readonly string[], limit: number): string[] {
  return values
    .filter((value) => value && value.length <= 4 * limit)
    .map(oneLine)
    .filter((value) => value && value.length <= limit);
}

/** The kind of source, and the journal, proceedings or book that it is part of. */
function kindOfWork(values: Values, isWiki: boolean): readonly [CitationKind, string?] {
  const kinds = [
    ['journal', 'article-journal'],
    ['proceedings', 'paper-conference'],
    ['book', 'chapter'],
  ] as const;
  for (const [field, kind] of kinds) {
    const [name] = values(field, CITATION_LIMITS.container);
    if (name) return [kind, name];
  }
  return [isWiki ? 'entry-encyclopedia' : 'webpage'];
}

function dateOf(
  page: PageContent,
  kind: CitationKind,
  values: Values,
  head: PageHead,
  addresses: readonly string[]
): string {
  const given = (field: SourceField): string[] => values(field, CITATION_LIMITS.published);
  const firstOf = (field: SourceField): string => given(field).map(dateOfValue).find(Boolean) ?? '';
  if (kind === 'entry-encyclopedia') return revisionDate(page) || firstOf('modified');
  // A paper's page also shows when it was received and accepted, so its metadata has the last word.
  const ofAPaper = kind === 'webpage' ? '' : firstOf('published');
  const dayFirst = writesDayFirst(page.language);
  return (
    ofAPaper ||
    publicationDate({
      declared: given('published'),
      vague: given('dated'),
      clues: page.clues,
      head,
      addresses,
      titleEndings: (page.title ?? '').split(SEPARATOR, MOST_VALUES).slice(2),
      dayFirst,
    })
  );
}

/** A title that the page's language shows to be foreign, though its own words do not. */
function isForeign(title: string, language: string): boolean {
  const balance = /^(?:en|$)/i.test(language) ? 1 : englishness(title);
  return balance >= 0 && balance < 1;
}
