import type { Glance } from './glance';
import type { PageContent } from '../extraction/page';

const LITTLE_TEXT = 200;
/** A notice or two, such as a footer's small print or the request for scripts itself. */
const LITTLE_PROSE = 400;
/** A long footer. A page with this little to say still has a heading, unless it is a shell. */
const FOOTER_PROSE = 1500;
/** Less than the menus alone of a site that has several scripts. */
const BARE_FRAME = 500;
const LONGER_THAN_A_DIALOG = 1000;
const SCRIPTS_OF_AN_APP = 3;

const MENTIONS_SCRIPTS = /javascript|no-?(?:js|script)|\bjs\b/i;
const ABOUT_COMMENTS = /[ck]omm?ent/i;
const ASKS_FOR_SCRIPTS =
  /(?:enabl|turn on|requir|need|activ|aktiv|habilit|abilit|włącz|включ|启用|开启)[^.\n]{0,40}javascript|javascript[^.\n]{0,40}(?:abled|requir|turned off|activ|aktiv|habilit|inschakel|etkinleştir|включ|有効|启用|활성화)/;
const PLACEHOLDER =
  /^(?:loading|lädt|wird geladen|chargement|cargando|caricamento|carregando|загрузка|加载中|読み込み中)[a-z ]{0,20}[.…]*$|^you(?:'re| are) being redirected|\{\{[^{}\n]{1,60}\}\}/m;

function isOnlyMenus({ links }: PageContent, glance: Glance): boolean {
  let ownText = glance.textLength - glance.consentLength - glance.smallPrintLength;
  for (const { anchorText } of links) if ((ownText -= anchorText.length) < LITTLE_TEXT) break;
  return ownText < LITTLE_TEXT;
}

/** Whether a page is a frame that scripts were to fill, or has almost nothing in it at all. */
export function emptinessOf(
  page: PageContent,
  glance: Glance
): 'needs-scripts' | 'little-text' | null {
  const { scriptCount, noscriptText, refresh } = page.machinery;
  const { textLength, proseLength, messages } = glance;
  // An article that arrives hidden, for a script to reveal, has still been captured.
  if (glance.hiddenArticleLength >= LONGER_THAN_A_DIALOG) return null;
  if (textLength < LITTLE_TEXT) return scriptCount > 0 ? 'needs-scripts' : 'little-text';
  const hasSubject = glance.hasMainHeading || glance.isLikeAnArticle;
  if (scriptCount === 0 || proseLength >= (hasSubject ? LITTLE_PROSE : FOOTER_PROSE)) return null;
  const isApp = scriptCount >= SCRIPTS_OF_AN_APP && proseLength < LITTLE_PROSE;
  const isBare = textLength < BARE_FRAME && proseLength < LITTLE_TEXT && !glance.isLikeAnArticle;
  const isShell =
    (MENTIONS_SCRIPTS.test(`${noscriptText} ${refresh ?? ''}`) &&
      !ABOUT_COMMENTS.test(noscriptText)) ||
    ASKS_FOR_SCRIPTS.test(messages) ||
    PLACEHOLDER.test(messages) ||
    (isApp && (isBare || isOnlyMenus(page, glance)));
  return isShell ? 'needs-scripts' : null;
}
