import { type Signs, wholly } from './signs';

/** Pages that a registrar or a dealer puts on a domain with no site. */
export const PARKED: Signs = {
  names: wholly(
    /(?:this |the )?(?:domain(?: name)?|\S+\.[a-z]{2,12}) (?:is |may be )?(?:for sale|parked|(?:has )?expired)/,
    /parked domain|domain parking|parking page|buy this domain|this website is for sale/,
    /(?:diese domain|\S+\.[a-z]{2,12}) steht zum verkauf|domaine (?:à vendre|en vente)|dominio (?:en venta|in vendita)/,
    /домен прода[её]тся|域名(?:出售|停放)/,
    /future home of .{1,40}|(?:web)?site (?:is )?(?:under construction|coming soon)/
  ),
  sayings: [
    /(?:domain(?: name)?|\.[a-z]{2,6}) (?:is|may be|might be) (?:for sale|available for (?:sale|purchase)|parked)|(?:buy|get|purchase|own) this domain/,
    /this (?:domain(?: name)?|web ?page) (?:has expired|is parked|(?:has|was) (?:just |recently )?(?:been )?(?:recently )?registered)|parked (?:free|courtesy)|domain parking/,
    /domain (?:steht zum verkauf|kaufen|ist geparkt|wurde (?:soeben |bereits )?registriert)|hier entsteht eine neue/,
    /domaine (?:est |peut être )?(?:à vendre|en vente)|dom[ií]nio (?:está |è )?(?:en venta|a la venta|in vendita|à venda)/,
    /domein(?:naam)? is (?:te koop|gereserveerd|geregistreerd)|domena (?:jest )?na sprzedaż/,
    /домен (?:прода[её]тся|припаркован)|срок регистрации домена ист[её]к|域名(?:正在|可以)?(?:出售|转让)|域名已过期|このドメインは.{0,12}(?:販売|取得され)/,
    /(?:interested in|inquire about|offer (?:on|for)|owner of) this domain|this domain(?: name)? is(?: (?:already )?(?:registered|reserved)|(?: not|n't) (?:yet )?(?:connected|configured|linked))/,
    /diese domain (?:wurde|ist)[^.\n]{0,40} (?:registriert|reserviert)|ce (?:nom de )?domaine (?:a été|est) (?:enregistré|réservé)/,
  ],
  sources:
    /sedoparking|parkingcrew|parking-lander|parklogic|bodis(?:cdn)?\.com|\/adsense\/domains\/caf\.js/,
  places: wholly(/lander|for-?sale|park(?:ed|ing)|domain_profile/),
};
