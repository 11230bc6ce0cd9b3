import { flattenText } from '@vena/core/aliases';
import { isDay, type Day } from '@vena/core/dates';

export type DayOrder = 'dayFirst' | 'monthFirst';
/** What a printed date means under each order; null where that gives no real day. */
export type DayReadings = Record<DayOrder, Day | null>;

const MONTHS = [
  'jan(?:uary|uar|uari|vier|v|eiro)?|j[aä]n(?:ner)?|ene(?:ro)?|gen(?:naio)?',
  'feb(?:ruary|ruar|ruari|rero|braio|r)?|f[eé]v(?:rier|r|ereiro)?',
  'mar(?:ch|s|zo|[cç]o)?|m[aä]rz?|maart|mrt|mrz',
  'apr(?:il|ile)?|avr(?:il)?|abr(?:il)?',
  'mayo?|maio?|mag(?:gio)?|mei',
  'jun(?:e|i|io|ho)?|juin|giu(?:gno)?',
  'jul(?:y|i|io|ho)?|juil(?:let)?|lug(?:lio)?',
  'aug(?:ust|ustus)?|ao[uû]t?|ago(?:sto)?',
  'sep(?:t|tember|tembre|tiembre)?|set(?:t|tembre|embro)?',
  'o[ck]t(?:ober|obre|ubre)?|ott(?:obre)?|out(?:ubro)?',
  'nov(?:ember|embre|iembre|embro)?',
  'd[eé][cz](?:ember|embre|embro)?|dic(?:iembre|embre)?',
];
const MONTH_PATTERNS = MONTHS.map(names => new RegExp(`^(?:${names})$`));
const MONTH = `(?<month>${MONTHS.join('|')})\\.?`;
// A four-digit year may have a time run into it by OCR.
const YEAR = String.raw`(?<year>(?:19|20)\d\d(?=\d\d:|\D|$)|\d\d(?![\d:]|[.,]\d))`;
const FORMS = [
  String.raw`(?<year>(?:19|20)\d\d)(?<mark>[-/.])(?<month>\d\d?)\k<mark>(?<day>\d\d?)(?!\d)T?`,
  String.raw`(?<day>\d\d?) ?(?<mark>[/.]) ?(?<either>\d\d?) ?\k<mark> ?${YEAR}`,
  String.raw`(?<day>\d\d?)-(?<either>\d\d?)-${YEAR}`,
  String.raw`(?<day>\d\d?)(?:st|nd|rd|th|er|º|\.)?(?: de |[-/ ])?${MONTH}(?: del? |, ?|[-/ ])?${YEAR}`,
  String.raw`${MONTH}[-/ ]?(?<day>\d\d?)(?:st|nd|rd|th)?(?:, ?|[-/ ])${YEAR}`,
  String.raw`(?<year>(?:19|20)\d\d)[-/ ]${MONTH}[-/ ](?<day>\d\d?)(?!\d)`,
].map(source => new RegExp(source, 'iy'));

/** The date that starts at `index`. A two-digit year is the latest that is not after `today`'s. */
export function matchDay(
  text: string,
  index: number,
  today: Day
): { length: number; readings: DayReadings } | null {
  for (const form of FORMS) {
    form.lastIndex = index;
    const match = form.exec(text);
    if (!match?.groups) continue;
    const { year = '', month = '', day = '', either, mark } = match.groups;
    const fullYear = year.length === 4 ? year : `${year > today.slice(2, 4) ? 19 : 20}${year}`;
    const build = (monthOfYear: number, dayOfMonth: number): Day | null => {
      const built = [
        fullYear,
        ...[monthOfYear, dayOfMonth].map(part => String(part).padStart(2, '0')),
      ].join('-');
      return isDay(built) ? built : null;
    };
    const named = MONTH_PATTERNS.findIndex(pattern => pattern.test(flattenText(month))) + 1;
    const dayFirst = build(named || Number(either ?? month), Number(day));
    // No country writes the month first with dots.
    const monthFirst =
      either && !(mark === '.' && dayFirst) ? build(Number(day), Number(either)) : dayFirst;
    if (dayFirst ?? monthFirst)
      return { length: match[0].length, readings: { dayFirst, monthFirst } };
  }
  return null;
}
