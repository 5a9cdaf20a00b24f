import { createClutterTest } from './clutter';
import { findCore } from './core';
import { withEdges } from './edges';
import { textIn, widen } from './extent';
import { findHeadline, titleMatcher } from './headline';
import { findLead } from './lead';
import { isListing } from './listing';
import { type Measure, measureBlocks, proseOf } from './measures';
import { outlineOf } from './outline';
import { hintByShape } from './shapes';
import type { Pause } from '../../../support/pacing';
import type { PageContent } from '../page';
import type { BlockList } from '../text/blockList';

type Page = Pick<PageContent, 'title' | 'metadata'>;

/** With less prose than this, no article stands out. */
const LEAST_PROSE = 100;
/** The article arrives hidden if the visible one is slight and a hidden one is far longer. */
const HIDDEN_ARTICLE = { slightProse: 500, timesLonger: 3 };
/** An article that gets this far through the measured blocks has not ended. */
const STILL_GOING = 0.9;

async function articleAmong(
  measures: readonly Measure[],
  page: Page,
  pause: Pause
): Promise<Measure[]> {
  const outline = await outlineOf(measures, pause);
  const titles = [page.title, page.metadata.tags.find(([name]) => name === 'og:title')?.[1]];
  const headline = findHeadline(
    outline.lines,
    titles.filter((title) => typeof title === 'string')
  );
  await pause();
  hintByShape(outline, headline);
  await pause();
  const core = findCore(outline, headline);
  await pause();
  const isClutter = createClutterTest(outline, core);
  await pause();
  const root = widen(core, outline, headline, isClutter);
  await pause();
  const text = textIn(root, outline, headline, isClutter);
  await pause();
  if (isListing(outline, core, headline, text)) return [];
  if (!headline || headline.position >= (text[0]?.position ?? 0)) return text;

  const whole = withEdges(text, root, outline.lines, headline, isClutter);
  const lead = findLead(outline.lines, headline, whole, isClutter);
  // The capture's title is shown above the article, so a headline that repeats it is left out.
  const isNew = titleMatcher(page.title ?? '')(headline) === 0;
  return [...(isNew ? [headline] : []), ...(lead ? [lead] : []), ...whole];
}

/** Says whether a block is in the article. Where none stands out, all visible blocks are. */
export type ArticleTest = (index: number, isHidden: boolean) => boolean;

export async function findArticle(
  blocks: BlockList,
  page: Page,
  pause: Pause
): Promise<ArticleTest> {
  const all = await measureBlocks(blocks, pause);
  const visible = all.filter(({ isHidden }) => !isHidden);
  let article = await articleAmong(visible, page, pause);

  const { slightProse, timesLonger } = HIDDEN_ARTICLE;
  if (proseOf(article) < slightProse && proseOf(all) - proseOf(visible) > slightProse) {
    const withHidden = await articleAmong(all, page, pause);
    if (proseOf(withHidden) > proseOf(article) * timesLonger) article = withHidden;
  }
  if (proseOf(article) < LEAST_PROSE) article = visible.length > 0 ? visible : all;

  const indices = new Set(article.map(({ index }) => index));
  const last = article.at(-1);
  // Only the start of a huge page is measured. An article that is still going there runs on.
  const runsOn = last !== undefined && last.index > all.length * STILL_GOING;
  return (index, isHidden) =>
    index < all.length ? indices.has(index) : runsOn && (!isHidden || last.isHidden);
}
