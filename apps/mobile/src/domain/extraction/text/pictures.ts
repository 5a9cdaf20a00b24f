import type { Attributes } from '../markup/elements';

const MAX_SIGN_LENGTH = 24;
const MAX_FORMULA_LENGTH = 1000;

/** Emoji, ticks and crosses, with what joins and varies them. U+FFFD is a letter that was lost. */
const SYMBOLS = /^(?!\ufffd)(?:[\p{So}×√][\p{M}\p{Cf}\p{Sk}]*)+$/u;
/** What a tick or a cross is called: in English, and yes and no in a few other languages. */
const ANSWER =
  /^(?:yes|no|ja|nein|oui|non|s[íì]|да|нет|(?:not |un)?(?:included|supported|available)|(?:green |red )?(?:tick|check|cross|(?<= )x)(?:[ -]?mark)?)(?: icon)?$/i;
const CLASS_OF_TEXT = /(?:emoji|emoticon|smiley|\b(?:la)?tex|\bmath|equation|formula)(?:\s|$)/i;
const TEX = /^\{\\|^\\[([]|^\$.+\$$|\\[a-z]+\{/;
const TEX_WRAPPER = /^\{\\(?:display|text)style\s(.*)\}$/s;
const RELATION = /[\w)] ?[=^] ?[\w({-]/;
const LONG_WORD = /\p{L}{4}/u;

/** The text of a picture that stands for a sign, an answer or a formula. A photograph has none. */
export function pictureText({ alt = '', class: classes = '' }: Attributes): string {
  const text = alt.trim();
  if (text === '' || text.length > MAX_FORMULA_LENGTH) return '';
  if (text.length <= MAX_SIGN_LENGTH) {
    if (SYMBOLS.test(text)) return text;
    if (ANSWER.test(text)) return ` ${text} `;
  }
  const isText =
    CLASS_OF_TEXT.test(classes) || TEX.test(text) || (RELATION.test(text) && !LONG_WORD.test(text));
  return isText ? text.replace(TEX_WRAPPER, '$1').trim() : '';
}
