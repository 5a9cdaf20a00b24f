import { wordSet } from '../text';

const MINOR_WORDS = wordSet(`a an and as at but by down for from in into nor of on onto or over so
  the till to up via with yet about de van von`);
const WORD = /[\p{L}\p{M}\p{N}]+(?:['’._][\p{L}\p{M}\p{N}]+)*/gu;
const AFTER_A_STOP = /[:.?!]["'”’]? /;

/** Headline capitals. A word that has a capital of its own, such as "iPhone", is left as it is. */
export function titleCase(text: string): string {
  const lastAt = [...text.matchAll(WORD)].pop()?.index;
  let previousEnd = 0;
  return text.replace(WORD, (word, at: number) => {
    const opens = previousEnd === 0 || AFTER_A_STOP.test(text.slice(previousEnd, at));
    previousEnd = at + word.length;
    if (word !== word.toLowerCase()) return word;
    const isMinor = word.length === 1 || (MINOR_WORDS.has(word) && at !== lastAt);
    return isMinor && !opens ? word : word.charAt(0).toUpperCase() + word.slice(1);
  });
}
