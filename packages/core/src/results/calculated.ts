import { isPlausible, MARKERS, type ResultCode, type SeriesCode } from '../markers';
import * as formulas from './formulas';
import { assessPhenoAge } from './phenoAge';
import type { PrintedResult, Result, Subject } from './types';

/** An exact SI value from the same draw, or NaN, which makes any formula that uses it NaN too. */
type Lookup = (code: SeriesCode) => number;
type Rule = (value: Lookup, subject: Subject, measured: Result[]) => number | null;

function lipidRatio(code: SeriesCode): Rule {
  return value => (value('HDL') >= value('CHOL') ? null : value(code) / value('HDL'));
}

/** In order: a later rule may use an earlier one's result. */
const RULES: [ResultCode, Rule][] = [
  [
    'EGFR',
    (value, { age, sex, context }) =>
      age !== null && sex && !context.pregnant
        ? formulas.egfr(value('CREATININE'), age, sex)
        : null,
  ],
  ['NON_HDL', value => value('CHOL') - value('HDL')],
  [
    'LDL',
    (value, { context }) => {
      const lipids = [value('CHOL'), value('HDL'), value('TRIG')] as const;
      const friedewald = context.fasted === false ? null : formulas.ldlFriedewald(...lipids);
      return lipids[1] < lipids[0] ? (friedewald ?? formulas.ldlSampson(...lipids)) : null;
    },
  ],
  ['CHOL_HDL_RATIO', lipidRatio('CHOL')],
  ['LDL_HDL_RATIO', lipidRatio('LDL')],
  ['TRIG_HDL_RATIO', lipidRatio('TRIG')],
  ['APOB_APOA1_RATIO', value => value('APOB') / value('APOA1')],
  [
    'TSAT',
    value =>
      formulas.transferrinSaturation(
        value('IRON'),
        value('TIBC') || formulas.bindingCapacity(value('TRANSFERRIN'))
      ),
  ],
  [
    'HOMA_IR',
    (value, { context }) =>
      context.fasted === false ? null : formulas.homaIr(value('GLUCOSE'), value('INSULIN')),
  ],
  [
    'FREE_TESTOSTERONE',
    (value, { context }) =>
      context.pregnant
        ? null
        : formulas.freeTestosterone(
            value('TESTOSTERONE'),
            value('SHBG'),
            value('ALBUMIN') || undefined
          ),
  ],
  ['PHENOAGE', (_value, subject, measured) => assessPhenoAge(measured, subject).years],
];

/** The results that follow from a draw's own, for adults. A laboratory's value is never replaced. */
export function calculateResults(
  measured: Result[],
  subject: Subject
): PrintedResult<ResultCode>[] {
  if (subject.age !== null && subject.age < 18) return [];
  const values = new Map(
    measured.map(result => [result.series, result.comparator ? NaN : result.siValue])
  );
  const calculated: PrintedResult<ResultCode>[] = [];
  for (const [markerCode, rule] of RULES) {
    if (values.has(markerCode)) continue;
    const exact = rule(code => values.get(code) ?? NaN, subject, measured);
    if (exact === null || !(exact > 0) || !isPlausible(markerCode, exact)) continue;
    values.set(markerCode, exact);
    const value = Number(exact.toPrecision(5));
    calculated.push({
      markerCode,
      value,
      unit: MARKERS[markerCode].siUnit,
      comparator: null,
      refLow: null,
      refHigh: null,
    });
  }
  return calculated;
}
