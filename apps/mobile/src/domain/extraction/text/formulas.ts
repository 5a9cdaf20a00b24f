import { lowered, raised } from './indices';
import { readAsOneNumber } from './spacing';
import type { Attributes } from '../markup/elements';

/** A number, a letter, or something already in brackets. */
const ONE_TERM = /^(?:[\d.,]+|.|\([^()]*\))[\p{No}\p{Lm}′″]*$/u;
const ENDS_IN_FRACTION = /\/(?:[^\s+−=<>,()-]+|\([^()]*\))$/;
const STARTS_TERM = /^[\p{L}\d(√!]/u;
const DIVIDES = /^[/÷∕]$/;
/** Of a function or an operator, such as "sin" or "mod". */
const NAME = /^\p{Ll}{2,}$/u;
/** Under a power these need brackets, as sin² and cm² do not. */
const SEVERAL_TERMS = /[-+−±/×⋅· ]|\d\p{L}/u;
const TIMES = '\u2062';
/** MathML's "apply function", and its invisible times, comma and plus. */
const INVISIBLE_OPERATOR = /^[\u2061-\u2064]$/;
/** What stands over a letter, and the combining mark for it. */
const ACCENTS = new Map(
  [...'^ˆ~˜¯‾˙¨→'].map((sign, at) => [
    sign,
    '\u0302\u0302\u0303\u0303\u0304\u0304\u0307\u0308\u20d7'.charAt(at),
  ])
);

const term = (text: string): string => (text === '' || ONE_TERM.test(text) ? text : `(${text})`);

function scripts(below = '', above = ''): string {
  return (below && lowered(below)) + (above && raised(above));
}

/** Parts side by side, with a space where they would read as one number or one denominator. */
function row(parts: readonly string[]): string {
  const shown = parts
    .map((part, at) =>
      part === TIMES && readAsOneNumber(parts[at - 1], parts[at + 1]) ? '×' : part
    )
    .filter((part) => part !== '' && !INVISIBLE_OPERATOR.test(part));
  return shown
    .map((part, at) => {
      const next = shown[at + 1] ?? '';
      const bindsTighter = STARTS_TERM.test(next) || DIVIDES.test(shown[at - 1] ?? '');
      if (bindsTighter && ENDS_IN_FRACTION.test(part)) return `(${part})`;
      const touchesName =
        (NAME.test(part) && /^[\p{L}\d]/u.test(next)) || (NAME.test(next) && /\p{L}$/u.test(part));
      return readAsOneNumber(part, next) || touchesName ? `${part} ` : part;
    })
    .join('');
}

/** A base with pairs of scripts after it, then `<mprescripts>` and pairs before it. */
function multiscripts([base = '', ...rest]: readonly string[]): string {
  const divide = rest.includes(PRESCRIPTS) ? rest.indexOf(PRESCRIPTS) : rest.length;
  const pairs = (parts: readonly string[]): string =>
    parts.map((part, at) => (at % 2 === 0 ? scripts(part) : scripts('', part))).join('');
  return pairs(rest.slice(divide + 1)) + base + pairs(rest.slice(0, divide));
}

/** What `<mprescripts>` reads as, until its parent takes it out. It is an invisible separator. */
const PRESCRIPTS = '\u2063';

/** A MathML element as one line of plain text, given the text of each of its children. */
export function formula(name: string, attributes: Attributes, parts: readonly string[]): string {
  const [first = '', second = '', third = ''] = parts;
  switch (name) {
    case 'mfrac':
      return parseFloat(attributes.linethickness ?? '') === 0
        ? `${first}; ${second}`
        : `${term(first)}/${term(second)}`;
    case 'msqrt':
      return `√(${row(parts)})`;
    case 'mroot':
      return `${raised(second)}√(${first})`;
    case 'msup':
      return (SEVERAL_TERMS.test(first) ? term(first) : first) + scripts('', second);
    case 'mover':
      return ACCENTS.has(second)
        ? first.replace(/[\p{Ll}\p{Lu}\d]/gu, `$&${ACCENTS.get(second)}`)
        : first + scripts('', second);
    case 'msub':
    case 'munder':
    case 'msubsup':
    case 'munderover':
      return first + scripts(second, third);
    case 'mmultiscripts':
      return multiscripts(parts);
    case 'mprescripts':
      return PRESCRIPTS;
    case 'mfenced':
      return `${attributes.open ?? '('}${parts.join(', ')}${attributes.close ?? ')'}`;
    case 'mtable':
      return parts.join('; ');
    case 'mtr':
    case 'mlabeledtr':
      return parts.filter((part) => part !== '').join(' ');
    case 'mo':
      return parts.join('');
    case 'math':
      return attributes.display === 'block' ? ` ${row(parts)} ` : row(parts);
    case 'mspace':
      return ' ';
    default:
      return row(parts);
  }
}
