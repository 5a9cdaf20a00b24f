import { UNSPACED } from './inSentence';

/** Schemes with no `//`, of which some wrap another address. "Source:" is not a scheme. */
const SCHEME =
  /^(?:[a-z][a-z\d+.-]{0,30}:\/\/|(?:https?|about|blob|data|file|javascript|mailto|sms|tel|view-source):)/i;
const BARE =
  /^(?:\/\/)?(?:\[[\da-f:.]+\]|[\p{L}\p{N}][\p{L}\p{M}\p{N}._-]{0,253})(?::\d+)?(?:[/?#]|$)/iu;
/** The URL Standard reads `10.1000` and `2020` as IP addresses, and no reader would. */
const NUMBER_AS_HOST = /^(?!(?:\d{1,3}\.){3}\d{1,3}(?:[:/?#]|$))[\d.]+(?:[:/?#]|$)/;
const WORDS_BEFORE_HOST = new RegExp(`^${UNSPACED}+[a-z]`, 'i');
/** Punctuation straight after the host, or anywhere that of a script that uses no spaces. */
const IN_A_SENTENCE = /^(?:https?:\/\/)?[\w.-]+(?:[,;!)\]"'”’，。]+$|\/.*[。，；！？])/i;

const JOINED_TO_ANOTHER = /^[^?]*[,;]https?:\/\//i;

const FILE_NAME = /\.[a-z][a-z\d]{1,4}(?:[?#].*)?$/i;
const HAS_PATH = /^(?:https?:\/\/[^/?#]+|[^/?#.]+\.[^/?#]+)[/?]/i;
const ENDED = /[.,;:!?/]$/;
/** An address that ends in a slug, an id or a tracking code was made by a site, which leaves no spaces. */
const MACHINE_MADE = /-\w+-\w+$|[?&](?:\w*id|p|v|si|utm_\w+)=[\w-]+$/;
const REMARK =
  /^(?:[-–—|(["“'‘#@]|(?:accessed|and|for|from|has|is|or|retrieved|says|shows|via|was)$)/i;
const MAX_WORDS_IN_A_NAME = 4;

/** Tells `…/annual report.pdf` and `…/wiki/New York` from an address with a remark after it. */
function hasSpacesInPath(text: string): boolean {
  if (/[^\S ]| \S*:\/\/| www\./.test(text)) return false;
  const words = text.split(/ +/);
  const [first = '', second = ''] = words;
  if (!HAS_PATH.test(first) || ENDED.test(first) || FILE_NAME.test(first.replace(HAS_PATH, '')))
    return false;
  if (words.slice(1).some((word) => /^10\.\d{4}|^[\w.-]+\.[a-z]{2,}\//.test(word))) return false;
  const last = words.at(-1) ?? '';
  if (FILE_NAME.test(last) && !/\.(?:com|org|net)$/.test(last)) return true;
  if (MACHINE_MADE.test(first)) return false;
  return words.length <= MAX_WORDS_IN_A_NAME && !REMARK.test(second) && !/[.!?]$/.test(last);
}

export const isBareAddress = (text: string): boolean =>
  BARE.test(text) && !NUMBER_AS_HOST.test(text) && !WORDS_BEFORE_HOST.test(text);

/** Text that is one address and nothing else is taken as typed, given a scheme where it has none. */
export function loneAddress(text: string): string | null {
  if (/\s/.test(text) && !hasSpacesInPath(text)) return null;
  if (IN_A_SENTENCE.test(text) || JOINED_TO_ANOTHER.test(text)) return null;
  if (SCHEME.test(text)) return text;
  return isBareAddress(text) ? `https://${text}` : null;
}
