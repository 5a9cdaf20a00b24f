import { readDate } from './dates';
import { readDoi } from './doi';
import { CITATION_LIMITS, type CitationFields } from './fields';
import { wholeName } from './names';
import type { PageContent } from '../extraction/page';
import { toAuthors } from './sources/bylines';
import { jsonLd } from './sources/jsonLd';
import { citationTags, dublinCore, indexTags, openGraph } from './sources/metaTags';
import { isCompany, siteMatcher, trimTitle, withoutSlogan } from './sources/siteNames';
import type { Source, SourceField } from './sources/source';
import { comparable } from './text';
import { oneLine } from '../../support/whitespace';

const MOST_VALUES = 20;
/** What a site prints when it has no date. */
const EPOCH = '1970-01-01';

/** Each field comes from the highest-ranked source that has a usable value, or stays empty. */
export function prefillCitation(
  page: Pick<PageContent, 'title' | 'metadata'>,
  requestedUrl: string
): CitationFields {
  const tags = indexTags(page.metadata.tags);
  const sources: readonly Source[] = [
    citationTags(tags),
    dublinCore(tags),
    jsonLd(page.metadata.jsonLd, page.title ?? ''),
    openGraph(tags),
    { headline: [page.title ?? ''], credits: [] },
  ];
  const values = (field: SourceField, limit: number): string[] =>
    sources.flatMap((source) => usable(source[field] ?? [], limit));

  const [journal] = values('journal', CITATION_LIMITS.container);
  const inJournal = (field: 'volume' | 'issue' | 'pages'): string =>
    (journal && values(field, CITATION_LIMITS[field])[0]) ?? '';
  const fullSiteNames = values('site', CITATION_LIMITS.container).filter(
    (name) => !name.includes('://')
  );
  const sites = fullSiteNames.map(withoutSlogan).filter(Boolean);
  const authors =
    sources.map(({ credits }) => toAuthors(credits, sites)).find((list) => list.length > 0) ?? [];

  const isSite = siteMatcher([journal ?? '', ...sites, ...fullSiteNames], requestedUrl);
  const authorNames = new Set(authors.map((author) => comparable(wholeName(author))));
  const isAuthor = (text: string): boolean => authorNames.has(comparable(text));
  const headlines = values('headline', CITATION_LIMITS.title);
  const trimmed = headlines
    .filter((headline) => !isSite(headline))
    .map((headline) => trimTitle(headline, isSite, isAuthor));
  const titles = [...values('title', CITATION_LIMITS.title), ...trimmed.map(({ title }) => title)];
  const siteInTitle = usable(
    trimmed.map(({ site }) => site),
    CITATION_LIMITS.container
  );

  return {
    kind: journal ? 'article-journal' : 'webpage',
    // A home page's only title is the site's name.
    title: titles.find(Boolean) ?? headlines[0] ?? '',
    authors,
    container:
      journal ?? sites.find((site) => !isCompany(site)) ?? siteInTitle[0] ?? sites[0] ?? '',
    published: values('published', CITATION_LIMITS.published).map(dateIn).find(Boolean) ?? '',
    doi: values('doi', CITATION_LIMITS.doi).map(readDoi).find(Boolean) ?? '',
    url: requestedUrl,
    volume: inJournal('volume'),
    issue: inJournal('issue'),
    pages: inJournal('pages'),
  };
}

function usable(values: readonly string[], limit: number): string[] {
  return values
    .slice(0, MOST_VALUES)
    .filter((value) => value.length <= 4 * limit)
    .map(oneLine)
    .filter((value) => value && value.length <= limit);
}

function dateIn(line: string): string {
  const reading = readDate(line);
  return 'date' in reading && reading.date !== EPOCH ? reading.date : '';
}
