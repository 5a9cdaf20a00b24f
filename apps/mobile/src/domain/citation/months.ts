export const MONTHS: readonly string[] =
  'January February March April May June July August September October November December'.split(
    ' '
  );

/** The months of the common European languages. A slash divides the forms of one month. */
const OTHER_LANGUAGES = [
  'januar/jänner februar/feber märz/maerz/mrz april mai juni juli august september oktober november dezember',
  'janvier février/fevrier mars avril mai juin juillet août/aout septembre octobre novembre décembre/decembre',
  'enero febrero marzo abril mayo junio julio agosto septiembre/setiembre octubre noviembre diciembre',
  'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
  'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  'januari februari maart/mrt/marts april mei/maj juni juli augustus/augusti september oktober november desember',
  'januari pebruari maret april mei juni juli agustus/avgust septembar oktobar novembar decembar',
  'stycznia/styczeń lutego/luty marca/marzec kwietnia/kwiecień maja czerwca/czerwiec lipca/lipiec sierpnia/sierpień września/wrzesień października listopada grudnia/grudzień',
  'ledna/leden února března/březen dubna/duben května/květen června/červen července/červenec srpna/srpen září října/říjen listopadu prosince/prosinec',
  'ianuarie februarie martie aprilie mai iunie iulie august septembrie octombrie noiembrie decembrie',
  'január február március április május június július augusztus szeptember október november december',
  'tammikuuta helmikuuta maaliskuuta huhtikuuta toukokuuta kesäkuuta heinäkuuta elokuuta syyskuuta lokakuuta marraskuuta joulukuuta',
  'ocak şubat mart nisan mayıs haziran temmuz ağustos eylül ekim kasım aralık',
  'января/январь февраля/февраль марта апреля/апрель мая/май июня/июнь июля/июль августа сентября/сентябрь октября/октябрь ноября/ноябрь декабря/декабрь',
  'січня лютого березня квітня травня червня липня серпня вересня жовтня листопада грудня',
  'ιανουαρίου φεβρουαρίου μαρτίου απριλίου μαΐου ιουνίου ιουλίου αυγούστου σεπτεμβρίου οκτωβρίου νοεμβρίου δεκεμβρίου',
];

const SHORTEST = 3;

/** Each name, and each way to cut it short. Where two share a beginning, the earlier has it. */
const NUMBERS = new Map<string, number>();
for (const language of [MONTHS.join(' ').toLowerCase(), ...OTHER_LANGUAGES]) {
  language.split(' ').forEach((forms, index) => {
    for (const name of forms.split('/')) {
      for (let length = SHORTEST; length <= name.length; length += 1) {
        if (!NUMBERS.has(name.slice(0, length))) NUMBERS.set(name.slice(0, length), index + 1);
      }
    }
  });
}

/** From 1 to 12 for a month's name in lower case, whole or shortened, and otherwise 0. */
export function monthNumber(word: string): number {
  return NUMBERS.get(word) ?? 0;
}
