/** Small pages with a site's menus and footer around them, for the tests of cautions. */
import { extracted } from './extraction';
import { cautionOf } from './wallScores';

export const SCRIPT = '<script src="/main.js"></script>';
export const p = (...texts) => texts.map((text) => `<p>${text}</p>`).join('');
const links = (count) =>
  `<ul>${Array.from({ length: count }, (_, n) => `<li><a href="/${n}">Section number ${n}</a>`).join('')}</ul>`;
export const PROSE = p(
  'Volunteers walked the shore at low water through two winters, and wrote down what they found at each of forty marked posts along the estuary.'
);
const SMALL_PRINT = p(
  'The Courier is published by Estuary Media Limited, a company registered at 14 Harbour Street. All rights are reserved worldwide.'
);
export const TEASERS = `<aside>${'<h3><a href="/story">Harbour board votes to dredge the north channel after a second ferry runs aground in a month</a></h3>'.repeat(20)}</aside>`;
export const PASSWORD = '<form><input name="user"><input type="password"></form>';
export const bare = (title, body) => `<title>${title}</title>${body}`;
export const inSite = (title, body, beside = '') =>
  bare(
    title,
    `${SCRIPT.repeat(4)}<nav>${links(30)}</nav><main>${body}</main>${beside}<footer>${links(12)}${SMALL_PRINT.repeat(3)}</footer>`
  );
export const notice = (heading, ...texts) =>
  inSite('The Courier', `<h1>${heading}</h1>${p(...texts)}`);
export const brief = (title, ...texts) =>
  inSite(`${title} | The Courier`, `<h1>${title}</h1>${p(...texts)}`);
export const story = (title, ...texts) =>
  inSite(`${title} | The Courier`, `<h1>${title}</h1>${p(...texts)}${PROSE.repeat(3)}`);

export async function cautionFor(html) {
  const url = 'https://pages.test/reports/tide-tables';
  return cautionOf(await extracted(Buffer.from(html), 'text/html; charset=utf-8', url), url);
}
