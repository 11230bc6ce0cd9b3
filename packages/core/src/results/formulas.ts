/* Inputs and results are in the catalogue's SI units. */

/** CKD-EPI 2021, without a race term. Inker 2021, doi 10.1056/NEJMoa2102953. */
export function egfr(creatinine: number, age: number, sex: 'female' | 'male'): number {
  const [kappa, alpha, scale] = sex === 'female' ? [0.7, -0.241, 1.012] : [0.9, -0.302, 1];
  const ratio = creatinine / 88.4 / kappa;
  return 142 * Math.min(ratio, 1) ** alpha * Math.max(ratio, 1) ** -1.2 * 0.9938 ** age * scale;
}

/** Friedewald 1972, doi 10.1093/clinchem/18.6.499. Null from triglycerides of 4.5 mmol/L. */
export function ldlFriedewald(total: number, hdl: number, triglycerides: number): number | null {
  return triglycerides < 4.5 ? total - hdl - triglycerides / 2.2 : null;
}

/** Sampson 2020, doi 10.1001/jamacardio.2020.0013, which is fitted in mg/dL. Null above 9 mmol/L. */
export function ldlSampson(total: number, hdl: number, triglycerides: number): number | null {
  if (triglycerides > 9) return null;
  const [tc, h, tg] = [total * 38.67, hdl * 38.67, triglycerides * 88.57];
  const remnants = tg / 8.56 + (tg * (tc - h)) / 2140 - tg ** 2 / 16100;
  return (tc / 0.948 - h / 0.971 - remnants - 9.44) / 38.67;
}

/** Matthews 1985, doi 10.1007/BF00280883. The formula takes insulin in mIU/L, a sixth of pmol/L. */
export function homaIr(glucose: number, insulin: number): number {
  return (glucose * (insulin / 6)) / 22.5;
}

export function bindingCapacity(transferrin: number): number {
  return transferrin * 25.1;
}

export function transferrinSaturation(iron: number, capacity: number): number {
  return (100 * iron) / capacity;
}

/** A triage score for liver scarring. Sterling 2006, doi 10.1002/hep.21178. */
export function fib4(age: number, ast: number, alt: number, platelets: number): number {
  return (age * ast) / (platelets * Math.sqrt(alt));
}

/** The usual convention, after Payne 1973, doi 10.1136/bmj.4.5893.643. */
export function adjustedCalcium(calcium: number, albumin: number): number {
  return calcium + 0.02 * (40 - albumin);
}

/** Vermeulen 1999, doi 10.1210/jcem.84.10.6079. */
export function freeTestosterone(total: number, shbg: number, albumin = 43): number {
  const n = 1 + (36000 * albumin) / 69000;
  const b = n + shbg - total;
  return (1000 * (Math.sqrt(b ** 2 + 4 * n * total) - b)) / (2 * n);
}

export const PHENOAGE_INPUTS = [
  'ALBUMIN',
  'CREATININE',
  'GLUCOSE',
  'CRP',
  'LYMPH_PCT',
  'MCV',
  'RDW',
  'ALP',
  'WBC',
] as const;
export type PhenoAgeInputs = Record<(typeof PHENOAGE_INPUTS)[number], number>;

/** Levine 2018, doi 10.18632/aging.101414, in the form that stays finite. CRP has no floor. */
export function phenoAge(age: number, inputs: PhenoAgeInputs): number {
  const gamma = 0.0076927;
  const sum =
    -19.9067 -
    0.0336 * inputs.ALBUMIN +
    0.0095 * inputs.CREATININE +
    0.1953 * inputs.GLUCOSE +
    0.0954 * Math.log(inputs.CRP / 10) -
    0.012 * inputs.LYMPH_PCT +
    0.0268 * inputs.MCV +
    0.3306 * inputs.RDW +
    0.0019 * inputs.ALP +
    0.0554 * inputs.WBC +
    0.0804 * age;
  return 141.50225 + (sum + Math.log((0.00553 * (Math.exp(120 * gamma) - 1)) / gamma)) / 0.090165;
}
