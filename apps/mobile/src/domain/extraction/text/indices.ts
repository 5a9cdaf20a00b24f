const alphabet = (plain: string, shifted: string): ReadonlyMap<string, string> =>
  new Map([...plain].map((character, at) => [character, shifted.charAt(at)]));

const RAISED = alphabet(
  '0123456789+-−–=()abcdefghijklmnoprstuvwxyzT′″',
  '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻᵀ′″'
);
const LOWERED = alphabet(
  '0123456789+-−–=()aehijklmnoprstuvx',
  '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ'
);

/** A word in these tiny letters is hard to read, and fonts draw them unevenly. */
const WORD = /[a-z]{2}/i;
/** Ordinals, abbreviations and signs, which mean the same on the line. */
const SAME_ON_THE_LINE =
  /^(?:st|nd|rd|th|ers?|[eè]?res?|[eè]?mes?|es|nde|lles?|TM|SM|°[CF]|[℃℉ºª°®©™℠*†‡§¶,.′″]+)$/;
const ALREADY_SHIFTED = /^[¹²³\u2070-\u209c]+$/;

function shifted(text: string, letters: ReadonlyMap<string, string>, sign: string): string {
  // A page may say it twice, with an element and with a style.
  if (ALREADY_SHIFTED.test(text)) return text;
  const characters = [...text].map((character) => letters.get(character));
  return WORD.test(text) || characters.includes(undefined)
    ? `${sign}(${text})`
    : characters.join('');
}

/** A superscript as plain text: 10⁶, or else x^(a/b). */
export const raised = (text: string): string =>
  SAME_ON_THE_LINE.test(text) ? text : shifted(text, RAISED, '^');

/** A subscript as plain text: H₂O, or else x_(max). */
export const lowered = (text: string): string => shifted(text, LOWERED, '_');
