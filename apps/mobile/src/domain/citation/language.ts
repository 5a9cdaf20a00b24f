import { wordSet } from './text';

const ENGLISH = wordSet(`the of and to for with from is are was what why how that this your you
  its by at on over about after into not be it`);
const OTHER = wordSet(`el la los las del y por para una un que se es de en le les des du et
  une sur est au aux ils der das und im von mit für auf dem ein eine ist nicht zu zur
  zum beim bei gab il di della che è não da dos ao em uma het een voor och att på og
  av na nie się jak w z je ve bir yang dan`);

/**
 * English titles take headline capitals, and all others keep their own. A citation has no
 * language field, so the words decide: a title counts as English unless they say otherwise.
 */
export function looksEnglish(title: string): boolean {
  let balance = 0;
  for (const word of title.match(/[\p{L}\p{M}]+/gu) ?? []) {
    if (ENGLISH.has(word.toLowerCase())) balance += 1;
    // Capitalised words are often names, as in "Los Angeles" and "Gödel".
    else if (OTHER.has(word) || (/[^a-zA-Z]/.test(word) && !/^\p{Lu}/u.test(word))) balance -= 1;
  }
  return balance >= 0;
}
