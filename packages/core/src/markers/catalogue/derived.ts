import type { MarkerFacts } from '../types';

function score(
  name: string,
  fullName: string,
  group: MarkerFacts['group'],
  unit = ''
): MarkerFacts {
  return {
    name,
    fullName,
    group,
    loinc: [],
    siUnit: unit,
    conventionalUnit: unit,
    plausible: [0, Number.MAX_VALUE],
  };
}

/** Quantities that are only ever calculated from other results, never entered. */
export const DERIVED = {
  CHOL_HDL_RATIO: score('Cholesterol/HDL ratio', 'Total cholesterol to HDL ratio', 'lipids'),
  LDL_HDL_RATIO: score('LDL/HDL ratio', 'LDL to HDL cholesterol ratio', 'lipids'),
  TRIG_HDL_RATIO: score('Triglyceride/HDL ratio', 'Triglyceride to HDL ratio (molar)', 'lipids'),
  APOB_APOA1_RATIO: score('ApoB/ApoA-I ratio', 'Apolipoprotein B to A-I ratio', 'lipids'),
  HOMA_IR: score('HOMA-IR', 'Insulin resistance index (HOMA-IR)', 'glucose'),
  PHENOAGE: score('PhenoAge', 'PhenoAge (research estimate)', 'ageing', 'years'),
};
