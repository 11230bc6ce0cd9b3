import { countOf } from '@vena/core/body';
import { addDays, daysBetween, formatDay, isDay, type Day } from '@vena/core/dates';

import { phrases } from '../language/text';

export interface Period {
  from: Day;
  to: Day;
  /** As it reads after a verb: "over the last 7 days", "on 3 Jan 2027". */
  label: string;
}

const NUMBERS =
  'one|a|an|ein|eine[mnr]?;two|zwei|couple of|couple;three|drei|few|paar;four|vier;five|fuenf;six|sechs;seven|sieben;eight|acht;nine|neun;ten|zehn;eleven|elf;twelve|zwoelf;thirteen;fourteen|vierzehn'.split(
    ';'
  );
const NUMBER_WORDS = NUMBERS.map(names => new RegExp(`^(?:${names})$`));
export const NUMBER = `\\d{1,5}(?:\\.\\d+)?|${NUMBERS.join('|')}`;

export function readNumber(text: string | undefined): number {
  return text ? NUMBER_WORDS.findIndex(pattern => pattern.test(text)) + 1 || Number(text) : 1;
}

const SPAN =
  'days?|nights?|tage?n?|nächten?|weeks?|wochen?|fortnight|months?|monate?n?s?|years?|jahre?n?s?';
const MONTHS =
  'jan(?:uary?)?;feb(?:ruary?)?;mar(?:ch)?|mae?rz;apr(?:il)?;ma[yi];jun[ei]?;jul[yi]?;aug(?:ust)?;sept?(?:ember)?;o[ck]t(?:ober)?;nov(?:ember)?;de[cz](?:ember)?'.split(
    ';'
  );
const MONTH = MONTHS.join('|');
const WEEKDAYS = [
  'sunday|sonntag',
  'monday|montag',
  'tuesday|dienstag',
  'wednesday|mittwoch',
  'thursday|donnerstag',
  'friday|freitag',
  'saturday|samstag',
];
const LONGEST_DAYS = 36_500;

function indexIn(names: string[], word = ''): number {
  return names.findIndex(name => new RegExp(`^(?:${name})$`).test(word));
}

function daysIn(count: string | undefined, span = ''): number {
  const size = /^w/.test(span)
    ? 7
    : /^f/.test(span)
      ? 14
      : /^m/.test(span)
        ? 30
        : /^[yj]/.test(span)
          ? 365
          : 1;
  return Math.min(LONGEST_DAYS, Math.max(1, Math.round(readNumber(count) * size)));
}

/** Whole days only: today's steps are unfinished. */
export function lastDays(days: number, today: Day): Period {
  return {
    from: addDays(today, -days),
    to: addDays(today, -1),
    label: `over the last ${countOf(days, 'day')}`,
  };
}

export function daysBefore({ from }: Pick<Period, 'from'>, days: number): Period {
  return {
    from: addDays(from, -days),
    to: addDays(from, -1),
    label: `in the ${countOf(days, 'day')} before`,
  };
}

function onDay(day: Day): Period {
  return { from: day, to: day, label: `on ${formatDay(day)}` };
}

/** The period of the same length that ends where this one starts. */
export function stepBack(period: Period): Period {
  return period.from === period.to
    ? onDay(addDays(period.from, -1))
    : daysBefore(period, daysBetween(period.from, period.to) + 1);
}

function latestWeekday(weekday: number, today: Day): Day {
  return addDays(today, -((new Date(today).getUTCDay() - weekday + 7) % 7 || 7));
}

/** Without a year, the latest such date that is not in the future. */
function findDate(
  day: string | undefined,
  month: number,
  year: string | undefined,
  today: Day
): Day | null {
  const inYear = (number: number | string) =>
    `${number}-${String(month).padStart(2, '0')}-${(day ?? '1').padStart(2, '0')}`;
  const thisYear = Number(today.slice(0, 4));
  const date = inYear(year ?? (inYear(thisYear) > today ? thisYear - 1 : thisYear));
  return isDay(date) ? date : null;
}

type Parts = Record<string, string | undefined>;
type Reader = (parts: Parts, today: Day) => Period | null;

const readDate: Reader = ({ day, month, year }, today) => {
  const date = findDate(day, Number(month) || indexIn(MONTHS, month) + 1, year, today);
  if (!date || day) return date ? onDay(date) : null;
  return {
    from: date,
    to: addDays(`${addDays(date, 31).slice(0, 8)}01`, -1),
    label: `in ${formatDay(date).slice(2)}`,
  };
};

const YEAR = '(?: (?<year>20\\d\\d))?';

/** In order: each reader takes its words out of the text before the next one looks. */
const READERS = (
  [
    [`(?<day>\\d\\d?)\\.(?<month>\\d\\d?)\\.(?<year>20\\d\\d)`, readDate],
    [`(?<day>\\d\\d?)(?:st|nd|rd|th)?(?: of)? (?<month>${MONTH})${YEAR}`, readDate],
    [`(?<month>${MONTH}) (?<day>\\d\\d?)(?:st|nd|rd|th)?${YEAR}`, readDate],
    [
      `(?<=(?:in|im|since|seit|from|vom|last|to|and|vs|during|my|the) )(?<month>${MONTH})${YEAR}`,
      readDate,
    ],
    [
      `(?<=(?:in|since|seit|from|von|jahr|to|and|vs) )(?<year>20[0-4]\\d)(?! (?:steps|iu|schritte))`,
      ({ year }) => ({ from: `${year}-01-01`, to: `${year}-12-31`, label: `in ${year}` }),
    ],
    [
      'day before yesterday|night before last|vorgestern|vorletzte nacht',
      (_, today) => onDay(addDays(today, -2)),
    ],
    [
      'week before last|vorletzten? woche|vorwoche|(?:previous|prior|preceding) (?:week|7 days|seven days)|(?:week|7|seven|7 days|seven days|one) (?:before|prior|earlier)(?! (?:my|the|a) )|(?:woche|7 tagen?|sieben tagen?) (?:davor|zuvor)',
      (_, today) => ({
        ...daysBefore(lastDays(7, today), 7),
        label: 'in the week before the last 7 days',
      }),
    ],
    ['half a year ago|vor einem halben jahr', (_, today) => onDay(addDays(today, -183))],
    [
      `(?<count>${NUMBER}) (?<span>${SPAN}) (?:ago|back)`,
      ({ count, span }, today) => onDay(addDays(today, -daysIn(count, span))),
    ],
    [
      `vor (?:etwa |ca |ein )?(?<count>${NUMBER}) (?<span>${SPAN})`,
      ({ count, span }, today) => onDay(addDays(today, -daysIn(count, span))),
    ],
    [
      'yesterdays?|last nights?|gestern|(?:letzte|vergangene|heute) nacht',
      (_, today) => onDay(addDays(today, -1)),
    ],
    ['todays?|this morning|heute', (_, today) => onDay(today)],
    [
      'weekend|wochenende',
      (_, today) => ({
        from: addDays(latestWeekday(0, today), -1),
        to: latestWeekday(0, today),
        label: 'last weekend',
      }),
    ],
    [
      `(?<name>${WEEKDAYS.join('|')})`,
      ({ name }, today) => onDay(latestWeekday(indexIn(WEEKDAYS, name), today)),
    ],
    [
      `(?:last|past|this|previous|recent|letzte[nmrs]?|vergangene[nmrs]?|diese[nmrs]?) (?:(?<count>${NUMBER}) )?(?<span>${SPAN})`,
      ({ count, span }, today) =>
        lastDays(
          !count && /^(days|nights|tage|nae?chte)/.test(span ?? '') ? 7 : daysIn(count, span),
          today
        ),
    ],
    [
      `(?<!(?:many|times|steps|hours|minutes|g|mg|iu|\\d) )(?<count>${NUMBER})(?<!\\b(?:an?|one|eine[mr]?)) (?<span>${SPAN})(?! (?:old|pregnant))`,
      ({ count, span }, today) => lastDays(daysIn(count, span), today),
    ],
    [
      '(?<span>fortnight|weekly|monthly|wochen(?=schnitt|durchschnitt))*',
      ({ span }, today) => lastDays(daysIn('1', span), today),
    ],
    [
      '(?:the|a|my|der) (?<span>week|month|year|woche)',
      ({ span }, today) => lastDays(daysIn('1', span), today),
    ],
    ['(?<count>7|14|30)d', ({ count }, today) => lastDays(Number(count), today)],
  ] satisfies [string, Reader][]
).map(([source, read]) => ({ pattern: phrases(source, 'g'), read }));

/** The stretches of time that a normalised text names, latest first. */
export function findPeriods(text: string, today: Day): Period[] {
  const periods: Period[] = [];
  let left = text;
  for (const { pattern, read } of READERS) {
    for (const match of left.matchAll(pattern)) {
      const period = read(match.groups ?? {}, today);
      if (period) periods.push(period);
      left = left.replace(match[0], '_');
    }
  }
  return periods.sort((a, b) => b.to.localeCompare(a.to) || b.from.localeCompare(a.from));
}

const TEST =
  '(?:ever |blood )?(?:tests?|draws?|results?|readings?|ones?|time|panel|measurement|value|bloods|bloodwork|bluttest|messung|mal|wert|blutabnahme|blutbild)';

/** Places in a series of tests, as `Array.at` counts them. */
const DRAWS: [number, RegExp][] = [
  [
    0,
    phrases(
      `(?:first|1st|earliest|oldest|initial|original|aller ?erste*|erste[nmrs]?) (?:\\w+ ){0,2}${TEST}|the first$|(?:my|the) (?:very )?(?:first|earliest|oldest)(?! (?:thing|step|time i))|(?:mein*|beim|am) erste*|first (?:and|to|vs)|baseline|the (?:start|beginning)|(?:i|we) (?:started|joined|began)$|at first|originally|initially|anfang|anfangs|beginn`
    ),
  ],
  [
    1,
    phrases(
      `(?:second|2nd|middle|zweite[nmrs]?|mittlere[nmrs]?) ${TEST}|first (?:two|2)|ersten (?:beiden|zwei)|(?:my|the) second|the (?:second|middle)$`
    ),
  ],
  [2, phrases(`(?:third|3rd|dritte[nmrs]?) ${TEST}`)],
  [
    -2,
    phrases(
      `previous(?:ly)?|prior|second (?:to )?last|penultimate|(?:one|test|time|it|that|and) before|before that|before$|earlier|last time|last (?:two|2)|(?:since|than|vs|to|with|from) (?:my |the )?last ${TEST}|vorletzte[nmrs]?|vorherige*|vorige*|davor|vorher|letzte[ns] mal|letzten (?:beiden|zwei)|(?:seit dem|als beim|zum) letzten ${TEST}`
    ),
  ],
];

export function findDraws(text: string): number[] {
  const plain = text.replace(/second (?:to )?last/, 'penultimate');
  return DRAWS.filter(([, pattern]) => pattern.test(plain)).map(([place]) => place);
}
