// Compares PhenoAge with the values of an NHANES extract: npx tsx checks/phenoage.ts FILE.csv
import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import { PHENOAGE_INPUTS, phenoAge, type PhenoAgeInputs } from '@vena/core/results';
import { conversionFor, toSi } from '@vena/core/units';

const TOLERANCE_YEARS = 0.15;

const COLUMNS: Record<keyof PhenoAgeInputs, [column: string, unit: string]> = {
  ALBUMIN: ['albumin_g_dL', 'g/dL'],
  CREATININE: ['creatinine_mg_dL', 'mg/dL'],
  GLUCOSE: ['glucose_mg_dL', 'mg/dL'],
  CRP: ['crp_mg_dL', 'mg/dL'],
  LYMPH_PCT: ['lymph_pct', '%'],
  MCV: ['mcv_fL', 'fL'],
  RDW: ['rdw_pct', '%'],
  ALP: ['alp_U_L', 'U/L'],
  WBC: ['wbc_10e9_L', '10^9/L'],
};

function measureGap(person: Record<string, string>): number {
  const inputs = PHENOAGE_INPUTS.map(code => {
    const [column, unit] = COLUMNS[code];
    const conversion = conversionFor(code, unit);
    return [code, conversion ? toSi(Number(person[column]), conversion) : NaN];
  });
  const ours = phenoAge(Number(person.age_y), Object.fromEntries(inputs) as PhenoAgeInputs);
  return Math.abs(ours - Number(person.phenoage_levine));
}

const people = parse<Record<string, string>>(readFileSync(process.argv[2] ?? 0), { columns: true });
const largest = Math.max(...people.map(measureGap));
console.log(`PhenoAge: largest gap ${largest.toFixed(3)} years over ${people.length} adults`);
process.exitCode = people.length > 0 && largest <= TOLERANCE_YEARS ? 0 : 1;
