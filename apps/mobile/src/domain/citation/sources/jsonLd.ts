import { decodeHTMLStrict } from 'entities';

import { CITATION_LIMITS } from '../fields';
import { pageSpan, type Credit, type Source } from './source';

type Node = Readonly<Record<string, unknown>>;
/** The nodes that a property holds or refers to by `@id`. A bare string stands for a name. */
type Follow = (value: unknown) => Node[];

/** Parsing cannot pause, so data past this many characters is left unread. */
const BUDGET = 500_000;
const MOST_NODES = 2000;
const MOST_TYPES = 8;
/** A type may be a whole address, and only its end is read. */
const TYPE_ENDING = 20;
const ARTICLE = /(?:Article|Posting|Report|Chapter|Recipe|Review)$/;
const PAGE = /Page$/;

export function jsonLd(scripts: readonly string[], pageTitle: string): Source {
  const nodes = topNodes(scripts);
  const follow = follower(nodes);
  const works = [sole(nodes, ARTICLE, pageTitle), sole(nodes, PAGE, pageTitle)].filter(
    (node) => node !== undefined
  );
  const read = (from: readonly Node[], ...keys: string[]): string[] =>
    from.flatMap((node) => keys.map((key) => text(node[key])));

  // An article may sit in an issue, in a volume, in a periodical.
  const wholes = works.slice(0, 1);
  for (let depth = 0; depth < 3; depth += 1) {
    wholes.push(...follow(wholes[depth]?.isPartOf).slice(0, 1));
  }
  const publishers = works.flatMap((work) => follow(work.publisher).slice(0, 1));
  const authors = works.map((work) => follow(work.author ?? work.creator));
  return {
    headline: works.flatMap((work) => titlesOf(work, pageTitle)),
    credits: [...new Set(authors.find((list) => list.length > 0))].map(credit),
    journal: read(ofType(wholes, /Periodical$/), 'name'),
    book: read(ofType(wholes.slice(1), /Book$/), 'name'),
    publisher: read(publishers, 'name'),
    site: read([...ofType(nodes, /WebSite$/), ...publishers], 'name'),
    published: read(works, 'datePublished', 'dateCreated'),
    modified: read(works, 'dateModified'),
    doi: read(works, 'identifier', 'sameAs', '@id'),
    volume: read(wholes, 'volumeNumber'),
    issue: read(wholes, 'issueNumber'),
    pages: works.flatMap((work) => [
      pageSpan(text(work.pageStart), text(work.pageEnd)),
      text(work.pagination),
    ]),
  };
}

function topNodes(scripts: readonly string[]): Node[] {
  let left = BUDGET;
  return scripts
    .flatMap((script) => {
      if (script.length > left) return [];
      // The least charge bounds the number of failed parses, which are slow.
      left -= Math.max(script.length, 1000);
      return list(parse(script));
    })
    .slice(0, MOST_NODES)
    .filter(isNode)
    .flatMap((node) => [node, ...list(node['@graph'])])
    .slice(0, MOST_NODES)
    .filter(isNode)
    .flatMap((node) => [node, ...(isNode(node.mainEntity) ? [node.mainEntity] : [])]);
}

function parse(script: string): unknown {
  // Pages wrap the JSON in CDATA or a comment, and leave raw line breaks in its strings.
  const start = script.search(/\{|\[\s*\{/);
  const end = script.lastIndexOf('}') + 1;
  const json = script.slice(start, end).replace(/[\t\r\n]/g, ' ');
  try {
    return JSON.parse(json.startsWith('[') ? `${json}]` : json);
  } catch {
    return null;
  }
}

function follower(nodes: readonly Node[]): Follow {
  const named = nodes.filter((node) => node['@id'] && Object.keys(node).length > 1);
  const byId = new Map(named.map((node) => [node['@id'], node]));
  return (value) =>
    list(value)
      .slice(0, MOST_NODES)
      .map((entry) => (typeof entry === 'string' ? (byId.get(entry) ?? { name: entry }) : entry))
      .filter(isNode)
      .map((node) => (node.name ? node : (byId.get(node['@id']) ?? node)));
}

/** The node that describes this page. Of several with different titles, most are of other pages. */
function sole(nodes: readonly Node[], type: RegExp, pageTitle: string): Node | undefined {
  const titled = ofType(nodes, type).filter((node) => node.headline ?? node.name ?? node.author);
  const titles = titled.map((node) => text(node.headline ?? node.name));
  if (new Set(titles).size === 1) return titled[0];
  return titled[titles.findIndex((title) => title !== '' && pageTitle.startsWith(title))];
}

/** Wikipedia and others put a summary in `headline`, and the title in `name`. */
function titlesOf(work: Node, pageTitle: string): string[] {
  const [headline, name] = [text(work.headline), text(work.name)];
  const isSummary = pageTitle.startsWith(name) && !pageTitle.startsWith(headline);
  return isSummary ? [name, headline] : [headline, name];
}

function credit(node: Node): Credit {
  const [family, given] = [text(node.familyName), text(node.givenName)];
  if (family && given) return { name: `${family}, ${given}`, isPerson: true, isSingle: true };
  return { name: text(node.name), isPerson: ofType([node], /Person$/).length > 0 };
}

function ofType(nodes: readonly Node[], type: RegExp): Node[] {
  return nodes.filter((node) =>
    list(node['@type'])
      .slice(0, MOST_TYPES)
      .some((name) => typeof name === 'string' && type.test(name.slice(-TYPE_ENDING)))
  );
}

function text(value: unknown): string {
  const [first] = list(value);
  const plain = isNode(first) ? (first['@value'] ?? first.value) : first;
  if (typeof plain === 'number') return String(plain);
  const fits = typeof plain === 'string' && plain.length <= CITATION_LIMITS.title;
  // Scripts are not entity-decoded, yet many sites escape their JSON as HTML.
  return fits ? decodeHTMLStrict(plain) : '';
}

function list(value: unknown): readonly unknown[] {
  return Array.isArray(value) ? value : [value];
}

function isNode(value: unknown): value is Node {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
