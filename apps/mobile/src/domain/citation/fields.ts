import * as v from 'valibot';

/** The most characters in each field. `authors` counts names, and `name` is the length of one. */
export const CITATION_LIMITS = {
  title: 1000,
  authors: 500,
  name: 200,
  container: 300,
  publisher: 300,
  published: 60,
  doi: 300,
  url: 8192,
  volume: 40,
  issue: 40,
  pages: 40,
} as const;

/** CSL's names for a web page, an article, a paper in proceedings, a chapter and a wiki's page. */
export const CITATION_KINDS = [
  'webpage',
  'article-journal',
  'paper-conference',
  'chapter',
  'entry-encyclopedia',
] as const;

const STORED_DATE =
  /^(?:\d{4}(?:-\d\d){0,2}|\d{4}-\d\d\/\d{4}-\d\d|(?:Spring|Summer|Autumn|Fall|Winter)(?:\/(?:Spring|Summer|Autumn|Fall|Winter))? \d{4}(?:\/\d{4})?)?$/;

const text = (limit: number): v.GenericSchema<string> => v.pipe(v.string(), v.maxLength(limit));
const NAME = text(CITATION_LIMITS.name);
const AUTHOR = v.union([v.object({ family: NAME, given: NAME }), v.object({ literal: NAME })]);
const NAMES = v.pipe(v.array(AUTHOR), v.maxLength(CITATION_LIMITS.authors), v.readonly());

/** What the user can edit. Libraries hold it as JSON, so a new member must be optional. */
export const CITATION_FIELDS = v.object({
  kind: v.picklist(CITATION_KINDS),
  title: text(CITATION_LIMITS.title),
  /** No style may change the title's capitals. */
  keepTitle: v.optional(v.boolean()),
  authors: NAMES,
  /** Of the proceedings or the book. */
  editors: v.optional(NAMES),
  /** The site, journal, proceedings, book or wiki. */
  container: text(CITATION_LIMITS.container),
  publisher: v.optional(text(CITATION_LIMITS.publisher)),
  /**
   * Empty, 2020, 2020-09, 2020-09-01, the months 2020-01/2020-02, Spring 2020, Spring/Summer 2020
   * or Winter 2019/2020. For a wiki it is the revision's date.
   */
  published: v.pipe(v.string(), v.regex(STORED_DATE)),
  doi: text(CITATION_LIMITS.doi),
  /** For a wiki it is the revision's permanent address. */
  url: text(CITATION_LIMITS.url),
  volume: text(CITATION_LIMITS.volume),
  issue: text(CITATION_LIMITS.issue),
  pages: text(CITATION_LIMITS.pages),
});

export type CitationFields = Readonly<v.InferOutput<typeof CITATION_FIELDS>>;
export type CitationKind = CitationFields['kind'];

/** A person, or a name that is kept whole, such as an organisation's. */
export type Author = v.InferOutput<typeof AUTHOR>;

const IN_A_BOOK = ['editors', 'publisher', 'volume', 'pages'] as const;
const EXTRA_FIELDS: Readonly<Record<CitationKind, readonly ExtraField[]>> = {
  webpage: [],
  'article-journal': ['volume', 'issue', 'pages'],
  'paper-conference': IN_A_BOOK,
  chapter: IN_A_BOOK,
  'entry-encyclopedia': [],
};

/** A field that only some kinds have. It keeps its value, unused, while the kind is another. */
export type ExtraField = 'editors' | 'publisher' | 'volume' | 'issue' | 'pages';

export function kindHas(kind: CitationKind, field: ExtraField): boolean {
  return EXTRA_FIELDS[kind].includes(field);
}
