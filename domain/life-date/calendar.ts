import { foldText } from "../text";

export const MONTH_NAMES =
  "January February March April May June July August September October November December".split(" ");

/** Folded month names in English, German, Dutch, French, Spanish, Portuguese, Italian and Polish. */
const MONTH_NAME_LISTS = [
  MONTH_NAMES.join(" ").toLowerCase(),
  "januar februar marz april mai juni juli august september oktober november dezember",
  "januari februari maart april mei juni juli augustus september oktober november december",
  "janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre",
  "enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre",
  "janeiro fevereiro marco abril maio junho julho agosto setembro outubro novembro dezembro",
  "gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre",
  "stycznia lutego marca kwietnia maja czerwca lipca sierpnia wrzesnia pazdziernika listopada grudnia",
  "styczen luty marzec kwiecien maj czerwiec lipiec sierpien wrzesien pazdziernik listopad grudzien",
];
const MIN_ABBREVIATION_LENGTH = 3;

/** Maps every abbreviation to its month, or to `null` when it fits two months. */
function indexMonthPrefixes(): Map<string, number | null> {
  const monthsByPrefix = new Map<string, number | null>();
  for (const names of MONTH_NAME_LISTS) {
    for (const [index, name] of names.split(" ").entries()) {
      for (let length = MIN_ABBREVIATION_LENGTH; length <= name.length; length++) {
        const prefix = name.slice(0, length);
        const isAmbiguous = monthsByPrefix.has(prefix) && monthsByPrefix.get(prefix) !== index + 1;
        monthsByPrefix.set(prefix, isAmbiguous ? null : index + 1);
      }
    }
  }
  return monthsByPrefix;
}

const MONTHS_BY_PREFIX = indexMonthPrefixes();

/** Returns 1 to 12 for a month's name or abbreviation. */
export function parseMonthName(word: string): number | null {
  return MONTHS_BY_PREFIX.get(foldText(word)) ?? null;
}

/** Century years before 1900 count as leap years, because records of that age may use the Julian calendar. */
export function getDaysInMonth(year: number, month: number): number {
  if (month === 2) {
    return year % 4 === 0 && year !== 1900 ? 29 : 28;
  }
  return [4, 6, 9, 11].includes(month) ? 30 : 31;
}
