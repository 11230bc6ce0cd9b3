import { flattenText } from '@vena/core/aliases';
import { addDays, daysBetween, type Day } from '@vena/core/dates';

import type { DayOrder, DayReadings } from './text/days';
import { measureGap, type Line } from './text/lines';
import { pickTokens, type Token } from './text/tokens';

export interface TokenLine {
  line: Line;
  tokens: Token[];
}

/** From the best evidence of the day of the draw to the weakest; then what is never that day. */
const LABELS = {
  collected:
    /collect|\bcoll\b|drawn|\bdraw\b|sampl(?:ed|ing)|(?:sample|specimen) (?:date|taken)|taken|entnahme|entnommen|abnahme|prelev|extracc|\btoma\b|muestra|preliev|afname|staalname|prikdatum|colet|colheita|recolec/,
  column: /$^/,
  received:
    /receiv|\brecd|eingang|recu|recep|recib|ontvang|accett|receb|regist|ingreso|entrada|atendim|cadastro/,
  performed:
    /(?:test|exam\w*|service|visit) date|date of (?:test|service|exam)|observ|untersuchung|demande|dossier|order|request|auftrag|solicit|peticion|pedido|richiest|aanvra|voorschrift|prescri|referred/,
  unlabelled: /\b(?:date|datum|fecha|data|du|vom|del)\W*$/,
  reported:
    /report|result|issued|releas|print|druck|befund|ausgang|edit|valid|imp?r[ei]|emis|inform|refert|stampa|liber|generat|authori|verif|approv|sign/,
  birth:
    /birth|\bd\.?o\.?b|born|\bgeb|nee? ?e? le|naissance|\bnac|\bnasc|\bnat[oa]\b|\bdn\b|\bddn\b|°$/,
  other:
    /previous|prior|last|vorwert|vorbefund|anter|preced|vorig|menses|lmp|effective|expir|since|next|revis|version/,
};
type Label = keyof typeof LABELS;
const BY_RANK = Object.keys(LABELS) as Label[];
const BY_PRECEDENCE: Label[] = [
  'birth',
  'other',
  'collected',
  'received',
  'reported',
  'performed',
  'unlabelled',
];

export interface PrintedDay {
  readings: DayReadings;
  label: Label | null;
  line?: Line;
}

function readLabel(text: string): Label | null {
  const plain = flattenText(text).slice(-48);
  return BY_PRECEDENCE.find(label => LABELS[label].test(plain)) ?? null;
}

/** A label that has its own date beside it does not also head the date below. */
function isFilledIn(tokens: Token[], below: Token): boolean {
  const index = tokens.findLastIndex(({ kind, left }) => kind === 'text' && left < below.right);
  return tokens.slice(index + 1).find(({ kind }) => kind !== 'colon')?.kind === 'date';
}

function findLabel(lines: TokenLine[], index: number, date: Token): Label | null {
  const { line, tokens } = lines[index] ?? {};
  const before = tokens?.slice(0, tokens.indexOf(date)) ?? [];
  const sinceLast = before.slice(before.findLastIndex(({ kind }) => kind === 'date') + 1);
  const texts = pickTokens(sinceLast, 'text');
  const near = texts.filter(({ cell }) => cell === texts.at(-1)?.cell);
  const own =
    readLabel(near.map(({ text }) => text).join(' ')) ?? (near[0] && readLabel(near[0].text));
  if (own || !line) return own ?? null;
  const over = lines
    .slice(Math.max(0, index - 2), index)
    .reverse()
    .flatMap(upper =>
      upper.line.page === line.page &&
      !isFilledIn(upper.tokens, date) &&
      line.top - upper.line.bottom < 2.5 * line.height
        ? upper.tokens.filter(
            token =>
              !measureGap(token, date) ||
              (token.kind === 'text' && Math.abs(token.left - (near[0] ?? date).left) < line.height)
          )
        : []
    );
  return over[0]?.kind === 'text' && over[1]?.kind !== 'date' ? readLabel(over[0].text) : null;
}

export function listDays(lines: TokenLine[]): PrintedDay[] {
  return lines.flatMap(({ line, tokens }, index) =>
    pickTokens(tokens, 'date').map(date => ({
      readings: date.readings,
      label: findLabel(lines, index, date),
      line,
    }))
  );
}

const MONTH_FIRST_COUNTRIES = ['US', 'PH', 'PR'];
/** Both orders are in daily use there, so the member's country settles nothing. */
const MIXED_COUNTRIES = ['CA'];
const AMERICAN =
  /\b[A-Z]{2},? \d{5}(?:-\d{4})?\b|\bCLIA ?(?:#|ID|Lic|No|Num|:)|\bNPI\b|\(\d{3}\) ?\d{3}-\d{4}|\b\d{3}-\d{3}-\d{4}\b/;
const ELSEWHERE =
  /\b(?:haem|oestr|nhs|nabl|nata\b|ergebnis|einheit|befund|resultat|resultado|risultat|uitslag|eenheid|referentie|preleve|fecha|paciente|valori|valeurs|colet|cumm\b|lakh)/;
/** A report's dates of collection, receipt and printing lie within days of each other. */
const CLOSE_DAYS = 14;

function measureSpread(days: PrintedDay[], order: DayOrder): number {
  const sorted = days
    .flatMap(
      ({ readings, label }) =>
        (label && label !== 'birth' && label !== 'other' && readings[order]) || []
    )
    .sort();
  return sorted[0] ? daysBetween(sorted[0], sorted.at(-1) ?? sorted[0]) : 0;
}

/** Settled by the report's own dates, then by its language and addresses, then by the member's country. */
export function chooseDayOrder(
  days: PrintedDay[],
  text: string,
  today: Day,
  country: string | null
): DayOrder | null {
  const latest = addDays(today, 1);
  const countImpossible = (order: DayOrder): number =>
    days.filter(
      ({ readings, label }) =>
        !readings[order] || (label !== 'other' && label !== null && readings[order] > latest)
    ).length;
  const lead = countImpossible('monthFirst') - countImpossible('dayFirst');
  if (lead) return lead > 0 ? 'dayFirst' : 'monthFirst';
  const [dayFirst, monthFirst] = [
    measureSpread(days, 'dayFirst'),
    measureSpread(days, 'monthFirst'),
  ];
  if (dayFirst <= CLOSE_DAYS !== monthFirst <= CLOSE_DAYS)
    return dayFirst < monthFirst ? 'dayFirst' : 'monthFirst';
  if (ELSEWHERE.test(flattenText(text))) return 'dayFirst';
  if (AMERICAN.test(text)) return 'monthFirst';
  if (!country || MIXED_COUNTRIES.includes(country)) return null;
  return MONTH_FIRST_COUNTRIES.includes(country) ? 'monthFirst' : 'dayFirst';
}

function listReadings({ readings }: PrintedDay, order: DayOrder | null): Day[] {
  const chosen = order && readings[order];
  return chosen
    ? [chosen]
    : [...new Set([readings.dayFirst, readings.monthFirst])].filter(day => day !== null);
}

/** The day of the draw: one reading, two where the order is unknown, or none. */
export function chooseDrawDays(days: PrintedDay[], order: DayOrder | null, today: Day): Day[] {
  const births = new Set(findBirthDays(days));
  const latest = addDays(today, 1);
  const usable = days.filter(day =>
    listReadings(day, order).some(reading => reading <= latest && !births.has(reading))
  );
  const label = BY_RANK.slice(0, BY_RANK.indexOf('birth')).find(rank =>
    usable.some(day => day.label === rank)
  );
  // With no label at all, only a recent date can be told from a birth date.
  const candidates = usable.filter(
    day =>
      day.label === (label ?? null) &&
      (label || listReadings(day, order).some(reading => daysBetween(reading, today) < 15 * 365))
  );
  const newest = candidates
    .map(day => listReadings(day, order).filter(reading => reading <= latest))
    .sort((a, b) => (b[0] ?? '').localeCompare(a[0] ?? ''));
  return newest[0] ?? [];
}

export function findBirthDays(days: PrintedDay[]): Day[] {
  return [
    ...new Set(
      days.filter(({ label }) => label === 'birth').flatMap(day => listReadings(day, null))
    ),
  ];
}
