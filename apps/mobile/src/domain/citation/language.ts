import { wordSet } from './text';

const ENGLISH = wordSet(`the of and to for with from is are was what why how that this your you
  its by at on over about after into not be it as or we our their new when who can between among`);
const OTHER = wordSet(`el la los las del y por para una un que se es de en le les des du et
  une sur est au aux ils der das und im von mit für auf dem ein eine ist nicht zu zur
  zum beim bei gab il di della che è não da dos ao em uma het een voor och att på og
  av na nie się jak w z je ve bir yang dan`);
/** What English has borrowed, and Greek letters as science uses them. */
const BORROWED =
  /\b(?:de (?:novo|facto|jure)|et al|en (?:route|masse)|per se|à la|déjà vu|vis-à-vis|naïve\S*|caf[eé]s?|r[eé]sum[eé]s?|clichés?|façades?|fiancée?s?|exposés?|protégés?|décor|élites?|régimes?|doppelgängers?|jalapeños?)|(?:^|[^α-ωά-ώ])[α-ω](?![α-ωά-ώ])/gi;
const ENGLISH_ENDING = /^[a-z]{2,}(?:ing|ness|ship|ity|ly|ght|ous|ed)$/;

/** Above zero where a title's words show that it is English, and below where they show it is not. */
export function englishness(title: string): number {
  let balance = 0;
  const words = title.normalize('NFC').replace(BORROWED, ' ');
  for (const word of words.match(/[\p{L}\p{M}]+/gu) ?? []) {
    if (ENGLISH.has(word.toLowerCase())) balance += 1;
    else if (ENGLISH_ENDING.test(word)) balance += 0.5;
    // Capitalised words are often names, as in "Los Angeles" and "Gödel".
    else if (OTHER.has(word) || (/[^a-zA-Z]/.test(word) && !/^\p{Lu}/u.test(word))) balance -= 1;
  }
  return balance;
}

/**
 * English titles take headline capitals, and all others keep their own. A citation has no
 * language field, so the words decide: a title counts as English unless they say otherwise.
 */
export function looksEnglish(title: string): boolean {
  return englishness(title) >= 0;
}
