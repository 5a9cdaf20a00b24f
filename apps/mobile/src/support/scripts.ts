/** Letters that may share a name. Chinese, Japanese and Korean names often hold plain a to z. */
const ALPHABETS = [
  // Latin without its phonetic letters and small capitals, which pass for a to z.
  /^[-0-9a-zß-öø-ÿĀ-İĲ-ķĹ-žơưǍ-ǜșțəẠ-ỹ]+$/,
  /^[-0-9a-zー\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]+$/u,
  /^[-0-9a-z\p{Script=Han}가-힣]+$/u,
  /^[-0-9\p{Script=Cyrillic}]+$/u,
  /^[-0-9\p{Script=Greek}]+$/u,
  /^[-0-9\p{Script=Arabic}]+$/u,
  /^[-0-9\p{Script=Hebrew}]+$/u,
  /^[-0-9\p{Script=Armenian}]+$/u,
  /^[-0-9\p{Script=Georgian}]+$/u,
  /^[-0-9\p{Script=Devanagari}]+$/u,
  /^[-0-9\p{Script=Bengali}]+$/u,
  /^[-0-9\p{Script=Tamil}]+$/u,
  /^[-0-9\p{Script=Thai}]+$/u,
];

const LATIN_LOOKALIKES = /^[-0-9асԁеһіјӏорԛѕԝхуүѵъьпгαικνορτυχγηօոսհզց]+$/;
/** These pass for a slash, a dash or a dot when they stand beside a to z. */
const PUNCTUATION_LOOKALIKES = /[a-z0-9][ノ丿乀一丶ー]|[ノ丿乀一丶][a-z0-9]/;

/** Whether a word keeps to one way of writing, so that it cannot hide a foreign letter. */
export const isOneScript = (word: string): boolean =>
  ALPHABETS.some((letters) => letters.test(word)) && !PUNCTUATION_LOOKALIKES.test(word);

/** Whether a Cyrillic, Greek or Armenian word could be read as a Latin one, as "аррӏе" can. */
export const passesForLatin = (word: string): boolean => LATIN_LOOKALIKES.test(word);
