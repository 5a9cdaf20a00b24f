import { type Signs, wholly } from './signs';

/** Pages that say "not found", "failed" or "not here", whatever status they came with. */
export const ERROR_PAGE: Signs = {
  names: wholly(
    /(?:(?:http )?(?:error|fehler|erreur|errore?|ошибка) )?(?:40[0134]|410|429|451|50[0234])(?: error| page)?/,
    /(?:(?:error )?[45]\d\d,? )?(?:(?:the |this )?(?:requested )?(?:page|file|article|content|document|site|resource|url) )?(?:(?:was |is |could |can)?not (?:be )?(?:found|available)|unavailable)(?: \(?404\)?)?/,
    /(?:[45]\d\d )?(?:forbidden|unauthori[sz]ed|bad (?:gateway|request)|gateway time-?out|service (?:temporarily )?unavailable)/,
    /(?:500 )?(?:internal |unexpected )?(?:server |application |runtime |database )?error(?: page)?|nothing (?:found|here)/,
    /(?:an? (?:unexpected )?error (?:has )?occurred|something(?:'s| has)? (?:went|gone) wrong)/,
    /(?:(?:web)?site (?:under |down for )?|under |down for )maintenance|maintenance mode|(?:this )?account (?:has been )?suspended|we(?:'ll| will) be (?:right )?back(?: soon| shortly)?/,
    /(?:unsupported|outdated) browser|browser not supported|welcome to nginx|.{0,20}default (?:web ?site )?page/,
    /(?:404 )?(?:seite )?(?:wurde )?nicht gefunden|fehler(?:seite)?|wartung(?:sarbeiten)?|störung|(?:404 )?page (?:introuvable|non trouvée)|erreur/,
    /(?:404 )?p[aá]gina (?:no|não|non|niet) (?:encontrada|trovata|gevonden)|nie znaleziono strony|sidan (?:hittades inte|kunde inte hittas)/,
    /(?:404 )?страница не найдена|ошибка|sayfa bulunamadı|الصفحة غير موجودة|页面(?:不存在|未找到)|找不到(?:网页|页面|頁面)/,
    /(?:お探しの)?ページ[がは]見つかりません(?:でした)?|페이지를 찾을 수 없습니다/,
    /(?:error?|fehler|erreur|errore|eroare|fout|fel|fejl|feil|virhe|chyba|hiba|błąd|hata|lỗi|σφάλμα|ошибка|помилка) 404\b.{0,40}|404,? \S+ .{1,30}/,
    /(?:that|this|the) page (?:can't be found|could not be found|does(?: not|n't) exist|is(?: not|n't) available)/,
    /(?:please )?(?:update|upgrade) your browser|test page for .{0,30}server.{0,30}|no such (?:app|page|site)/,
    /(?:site|sitio|sito) (?:en|em|in) (?:maintenance|mantenimiento|manutenção|manutenzione)|wartungsmodus|przerwa techniczna/,
    /stránka (?:nenalezena|nebyla nalezena)|az oldal nem található|sivua ei löy(?:dy|tynyt)|siden (?:blev?) ikke fun[nd]et/,
    /сторінку не знайдено|η σελίδα δεν βρέθηκε|halaman tidak ditemukan|không tìm thấy trang|ไม่พบหน้า.{0,20}|הדף לא נמצא/,
    /(?:this )?(?:(?:web)?site|domain|account|store) (?:has |is )?(?:been )?(?:expired|suspended|seized|disabled)|server error in .{1,40}/
  ),
  sayings: [
    /(?:page|site|article|post|video|listing|content|file|url|resource|document)[a-z' ]{0,40}(?:(?:could|can) ?n(?:o|')?t be found|can't be found|was not found|does(?: not|n't)(?: seem to)? exist|no longer (?:exists|available)|is(?: not|n't) available|is (?:currently |temporarily )?unavailable|has been (?:removed|deleted)|(?:may|might) have been (?:(?:re)?moved|deleted))/,
    /(?:can(?:no|')t|could(?: no|n')t|unable to) (?:seem to )?(?:find|locate) (?:the|that|this|what)|page not found|nothing was found/,
    /something went wrong(?:[.,!\n]|$| on our)|an (?:unexpected )?error (?:has )?occurred|error establishing a database connection/,
    /(?:not available|unavailable) in (?:your|most european) (?:country|countries|region|location)/,
    /(?:browser|version) (?:is (?:not|no longer) supported|isn't supported)|(?<!be |was )(?:down for|undergoing) (?:scheduled )?maintenance/,
    /(?:is|are|'re) temporarily (?:unavailable|offline|down)|(?:site|shop|store) is temporarily closed|(?<!to )try again (?:later|in a few)|experiencing technical|has (?:been )?(?:shut down|discontinued)/,
    /vorübergehend (?:offline|nicht)|später (?:noch einmal|erneut)|(?:temporairement|momentanément) indisponible|réessayer (?:plus tard|ultérieurement)/,
    /temporalmente (?:no disponible|fuera)|(?:en|em|in) man(?:tenimiento|utenção|utenzione)|временно недоступ|технические работы|メンテナンス中|系统维护/,
    /seite[a-zäöü, ]{0,50}(?:nicht gefunden|existiert (?:leider )?nicht|nicht (?:mehr )?verfügbar)|ein fehler (?:ist )?aufgetreten/,
    /page[a-zé' ]{0,40}(?:n'existe (?:pas|plus)|introuvable)|une erreur (?:est survenue|s'est produite)/,
    /p[aá]gina[a-záê ]{0,40}(?:n(?:o|ão) existe|non (?:esiste|è (?:più )?disponibile)|não foi encontrada|bestaat niet|niet (?:worden )?gevonden)/,
    /страниц[аы] не (?:найдена|существует)|strona nie istnieje|页面不存在|ページ[がは]見つかりません|페이지(?:를 찾을 수 없|가 존재하지 않)/,
    /(?:unavailable|not available) (?:to|for) (?:visitors|users|readers) (?:from|in)|(?:access|visit)(?:ing)? (?:this|our) (?:web)?site from (?:a country|outside|the eu)/,
    /in (?:ihre[mr]|deine[mr]) (?:land|region)[^.\n]{0,40} nicht|pas disponible dans votre (?:pays|région)|disponible en [st]u (?:país|región)|недоступ\S+ в вашей стране/,
    /(?:we're|we are) (?:currently )?(?:performing|doing|carrying out) [a-z ]{0,16}maintenance/,
    /(?:podido|pudimos|podemos|puede|possível) encontrar (?:l?a|esta) página|(?:pas pu trouver|ne trouvons pas) (?:la|cette) page/,
    /такой страницы нет|[页頁]面.{0,4}(?:找不到|不见了|[删刪]除|无法访问)|お探しのページは/,
    /fatal error:[^\n]{1,300} on line \d|an application error occurred|there is currently no text in this page/,
  ],
  places: wholly(
    /(?:error|page)?[-_]?(?:404|not[-_]?found)|errors?|error[-_]?page|unavailable|unsupported[-_]?browser|suspendedpage/
  ),
};
