import { type Signs, wholly } from './signs';

/** Most pages carry a banner that says these things, so a saying counts only where little else is said. */
export const CONSENT: Signs = {
  names: wholly(
    /before you continue(?: to .{1,30})?|(?:we (?:value|respect|care about) )?your privacy(?: choices| matters)?/,
    /(?:cookie|privacy)[ -]?(?:consent|wall|gate)|consent(?: required)?|(?:error )?cookies (?:are )?(?:required|disabled|turned off|not (?:supported|enabled))|(?:please )?enable cookies/,
    /(?:allow|accept) (?:the use of )?cookies.{0,40}/,
    /bevor (?:sie|du) (?:zu .{1,30} weitergeh|fortf[aä]hr).{1,2}|(?:ihre |cookie-)?(?:zustimmung|einwilligung)/,
    /avant d(?:e continuer|'accéder à .{1,30})|antes de (?:continuar|ir a .{1,30})|prima di continuare.{0,30}/,
    /voordat je (?:verdergaat|doorgaat).{0,30}|cookiemuur|прежде чем перейти.{0,30}/,
    /innan du fortsätter.{0,30}|før du forts[æe]tter.{0,30}|ennen kuin jatkat.{0,30}|zanim przejdziesz.{0,30}/,
    /age (?:verification|check|gate)|are you (?:of legal (?:drinking )?age|(?:over |at least )?(?:18|21)\b.{0,24})/
  ),
  sayings: [
    /(?:accept|allow|reject|decline|refuse) (?:all|cookies)|(?:accept|agree|consent) (?:and|&) (?:continue|close|proceed)|\bi (?:agree|accept)\b/,
    /(?:alle |cookies )(?:akzeptieren|ablehnen)|(?:akzeptieren|zustimmen) (?:und|&) weiter|einverstanden|mit werbung (?:weiter)?lesen/,
    /tout (?:accepter|refuser)|accepter (?:et|&) (?:continuer|fermer)|continuer sans accepter|j'accepte/,
    /(?:aceptar|rechazar) (?:todo|todas|y )|(?:accetta|rifiuta) (?:tutt|e )|(?:aceitar|rejeitar) (?:tudo|todos)/,
    /(?:alles|cookies) accepteren|akkoord|akceptuję|zaakceptuj|godkänn alla|принять все|すべて(?:同意|許可)|全部接受|모두 (?:수락|동의)/,
    /(?:^|\n)(?:accept|agree|zustimmen|akzeptieren|accepter|aceptar|accetta|aceitar|accepteren)(?:\n|$)/,
  ],
  places: wholly(
    /(?:collect|cookie|privacy)?[-_]?consent|cookie-?wall|cookieabsent|privacy-?gate|gdpr|zustimmung/
  ),
};

/** Words of which a consent page's paragraphs are full. */
export const CONSENT_TALK =
  /cookie|consent|tracking|personal(?:i[sz]ed| data)|partners|privacy|einwillig|zustimm|werbung|datenschutz|données|publicit|datos|dati |dados|toestemming|zgod|согласи|куки|同意|쿠키/;

/** A policy is all about cookies too, but it is a page that people mean to keep. */
export const POLICY_NAME =
  /polic|notice|statement|terms|about cookies|erklärung|richtlinie|hinweis|politi(?:que|ca|ka)|política|informativa|beleid|политика|政策|ポリシー|정책/;
