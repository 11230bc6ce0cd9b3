import { MARKERS } from '../markers';
import { PHENOAGE_INPUTS, phenoAge, type PhenoAgeInputs } from './formulas';
import type { Result, Subject } from './types';

export type PhenoAgeOutcome =
  { years: number } | { years: null; reason: string; missing: string[] };

const LOW_GLUCOSE = 3.88;

function withheld(reason: string, missing: string[] = []): PhenoAgeOutcome {
  return { years: null, reason, missing };
}

/** A test's PhenoAge, or in words for the member why there is none. */
export function assessPhenoAge(results: Result[], { age, context }: Subject): PhenoAgeOutcome {
  const found = PHENOAGE_INPUTS.map(code => ({
    code,
    result: results.find(result => result.series === code),
  }));
  const missing = found.filter(({ result }) => !result).map(({ code }) => MARKERS[code].name);
  if (age === null) missing.push('your date of birth');
  if (missing.length || age === null)
    return withheld(`PhenoAge also needs ${missing.join(', ')}.`, missing);

  const used = found.flatMap(({ result }) => result ?? []);
  const inexact = used.find(result => result.comparator);
  if (inexact)
    return withheld(
      `PhenoAge needs an exact ${MARKERS[inexact.series].name}, and yours was printed with a sign.`
    );
  const inputs = Object.fromEntries(
    used.map(result => [result.series, result.siValue])
  ) as PhenoAgeInputs;
  if (age < 20 || context.pregnant)
    return withheld('PhenoAge was built for adults from 20 who are not pregnant.');
  if (context.fasted === false) return withheld('PhenoAge needs a fasting glucose.');
  if (inputs.CRP > 10)
    return withheld('With CRP above 10 mg/L, PhenoAge would reflect a passing illness.');
  // The score is linear, so a dangerously low glucose or white count would read as "younger".
  if (inputs.GLUCOSE < LOW_GLUCOSE || used.some(result => result.critical)) {
    return withheld('One of its inputs is too far out of range for PhenoAge to mean anything.');
  }
  return { years: phenoAge(age, inputs) };
}
