import { type Signs, wholly } from './signs';

/** Challenges and refusals from firewalls, bot managers and proof-of-work gates. */
export const BOT_CHECK: Signs = {
  names: wholly(
    /(?:just a|one) (?:moment|second)(?:,? please)?|please wait|one more step/,
    /attention required|pardon our interruption|request (?:rejected|blocked|unsuccessful)/,
    /(?:security|browser|bot|robot|human|captcha|client|ddos)[ -](?:check|checkpoint|verification|challenge|protection|guard)/,
    /(?:re|h)?captcha|verification(?: required)?|verifying|challenge validation|too many requests/,
    /access (?:to this (?:page|site|website) (?:has been|is) )?(?:denied|blocked|restricted)/,
    /(?:are you|you are|you're) (?:a |an )?(?:real )?(?:human|robot|bot|person)|(?:human|bot) or (?:bot|not)/,
    /(?:please )?(?:checking|verifying|verify|confirm|prove|making sure|let's confirm).{0,24}(?:bot|human|browser|connection)/,
    /you(?:'ve| have) been (?:blocked|rate.limited)|rate limit(?:ed| exceeded)/,
    /(?:nur )?einen moment(?:,? bitte)?|zugriff verweigert|sicherheits(?:über)?prüfung|ich bin kein roboter/,
    /un (?:instant|moment|momento|attimo)|acc[eè]s(?:s?o)? (?:refusé|denegado|negato|negado|bloqué)|um momento/,
    /vérification de sécurité|verificaci[oó]n de seguridad|even geduld|toegang geweigerd|odmowa dostępu/,
    /один момент|доступ (?:запрещ[её]н|ограничен)|вы не робот|проверка (?:браузера|безопасности)/,
    /请稍候|請稍候|(?:安全|人机|访问)验证|访问被拒绝|しばらくお待ちください|アクセスが拒否されました|잠시만 기다리십시오/,
    /bir dakika lütfen|cierpliwości|vänta|okamžik|tunggu sebentar|chờ một chút|لحظة/
  ),
  sayings: [
    /(?:verif|confirm|prov|mak(?:e|ing) sure|ensur|check|know|show)[a-z ]{0,24} (?:you(?:'re| are)|it is|this is) (?:not )?(?:an? )?(?:real )?(?:human|(?:ro)?bot|person)/,
    /(?:checking|verifying) (?:if )?(?:your (?:browser|connection|request)|the site connection)|your (?:request|browser) is being verified/,
    /review the security of your connection|enable javascript and cookies to continue/,
    /(?:complete|solve|pass) (?:the|this|a) (?:security check|captcha|challenge|puzzle)|press (?:&|and) hold/,
    /(?:unusual|suspicious|automated|abnormal) (?:traffic|activity|requests|queries|behaviou?r) (?:coming )?(?:from|on) (?:your|this)/,
    /(?:think|believe|suspect) (?:that )?you (?:were|are|might be|may be) (?:a (?:ro)?bot|using automat)/,
    /(?:you(?:'ve| have)|your (?:request|ip|ip address|access) (?:has|was|is)) (?:been )?(?:temporarily )?(?:blocked|denied|rate.limited)/,
    /(?:this|the) request(?:ed url)? (?:was|has been) (?:blocked|rejected)|request could not be satisfied/,
    /you don't have permission to access|disable any ad ?blocker/,
    /(?:enter|type) the (?:characters|letters|text) (?:you see|in the|shown)|protected by anubis/,
    /(?:dass|ob) (?:sie|du) (?:ein mensch|kein (?:ro)?bot)|ihr browser wird (?:über|ge)prüft/,
    /vous (?:n'êtes pas un robot|êtes (?:bien )?(?:un (?:être )?)?humain)|vérification de votre navigateur/,
    /que (?:usted |você )?(?:no eres|no es|não é) um?n? rob|que (?:usted |você )?(?:eres|es|é) (?:u[nm] )?(?:ser )?humano/,
    /non (?:sei|essere) un robot|(?:je|u) geen robot bent|nie jesteś robotem/,
    /что вы (?:не робот|человек)|запросы отправляли вы/,
    /(?:您|你)(?:是否)?是真人|不是机器人|完成(?:安全|人机)?验证|ロボットではない|人間であること|로봇이 아님|사람인지 확인/,
    /\b(?:ray|incident|support) id(?: is)?:|reference (?:#|id: |number: )\d+\.[\da-f]{6}|(?:your|client) ip(?: address)?(?: is)?:? \d/,
    /(?:sent|made|making|sending|received) too many requests|exceeded (?:the|your|our) (?:rate|request) limit/,
    /you(?:'re| are| (?:seem|appear) to be| may be) using an? (?:vpn|proxy|anonymi|automat)/,
    /your (?:request|traffic|access)[a-z ]{0,40} automated|(?:automated|programmatic) access to (?:this|our)/,
    /activité inhabituelle|ungewöhnliche[nr]? (?:datenverkehr|aktivität)|tráfico inusual|zu viele anfragen/,
    /insan olduğunuzu|du (?:är en människa|inte är en robot)|jste člověk|jesteś człowiekiem|anda (?:adalah manusia|bukan robot)/,
    /访问(?:行为)?(?:异常|过于频繁)|环境异常|拖动.{0,4}滑块|أنك (?:إنسان|لست)/,
  ],
  sources:
    /\/challenge-platform\/.*orchestrate|captcha-delivery\.com|captcha\.px-c|\/captcha\/captcha\.js|_incapsula_resource\?(?:cwudnsai|swudnsai)|\.awswaf\.com\/.*(?:challenge|captcha)|\/_sec\/cp_challenge|\/\.within\.website\/|\/_fs-ch-|ddos-guard\/|validate-?captcha|\/tspd\//,
  places: wholly(/(?:show|sg|x)?captcha|challenge|sorry|blocked|bot-?check|are-?you-?(?:a-)?human/),
};
