import type { SeriesCode } from '../markers';

/** Pairs of amounts that are equal for a marker: one of `unit` is `si` of the marker's SI unit. */
export type Equivalents = Record<string, number>;

const CHOLESTEROL = { 'mg/dL': 0.02586 };
const BILIRUBIN = { 'mg/dL': 17.1 };
const ENZYME = { 'µkat/L': 60 };
const MONOVALENT = { 'mEq/L': 1 };
const IRON = { 'µg/dL': 0.1791 };
/** Haemoglobin by the haem, as Dutch and Danish laboratories report it. */
const HAEM = 16.11;

/**
 * Factors between dimensions, from molar masses. Within a dimension the unit's prefixes do the
 * work, so one entry for mg/dL also serves g/L and mg/L.
 */
export const FACTORS: Partial<Record<SeriesCode, Equivalents>> = {
  ALT: ENZYME,
  AST: ENZYME,
  GGT: ENZYME,
  ALP: ENZYME,
  LDH: ENZYME,
  CK: ENZYME,
  LIPASE: ENZYME,
  AMYLASE: ENZYME,
  BILI_TOTAL: BILIRUBIN,
  BILI_DIRECT: BILIRUBIN,
  CREATININE: { 'mg/dL': 88.4 },
  URIC_ACID: { 'mg/dL': 59.48 },
  CHOL: CHOLESTEROL,
  LDL: CHOLESTEROL,
  HDL: CHOLESTEROL,
  NON_HDL: CHOLESTEROL,
  TRIG: { 'mg/dL': 0.01129 },
  GLUCOSE: { 'mg/dL': 0.05551 },
  // By convention, not molar mass: Knopp 2019, doi 10.1177/1932296818805074.
  INSULIN: { 'µIU/mL': 6 },
  SODIUM: MONOVALENT,
  POTASSIUM: MONOVALENT,
  CHLORIDE: MONOVALENT,
  BICARBONATE: MONOVALENT,
  CALCIUM: { 'mg/dL': 0.2495, 'mEq/L': 0.5 },
  MAGNESIUM: { 'mg/dL': 0.4114, 'mEq/L': 0.5 },
  PHOSPHATE: { 'mg/dL': 0.3229 },
  HOMOCYSTEINE: { 'mg/L': 7.397 },
  HGB: { 'mmol/L': HAEM },
  MCH: { fmol: HAEM },
  MCHC: { 'mmol/L': HAEM, '%': 10 },
  FT3: { 'pg/mL': 1.536 },
  FT4: { 'ng/dL': 12.87 },
  T3_TOTAL: { 'ng/dL': 0.01536 },
  T4_TOTAL: { 'µg/dL': 12.87 },
  VIT_D: { 'ng/mL': 2.496 },
  VIT_B12: { 'pg/mL': 0.7378 },
  FOLATE: { 'ng/mL': 2.266 },
  ZINC: { 'µg/dL': 0.153 },
  SELENIUM: { 'µg/L': 0.01266 },
  IRON,
  TIBC: IRON,
  TESTOSTERONE: { 'ng/dL': 0.03467 },
  FREE_TESTOSTERONE: { 'pg/mL': 3.467 },
  ESTRADIOL: { 'pg/mL': 3.671 },
  PROGESTERONE: { 'ng/mL': 3.18 },
  // For assays calibrated to WHO 84/500.
  PROLACTIN: { 'mIU/L': 1 / 21.2 },
  DHEAS: { 'µg/dL': 0.02714 },
  CORTISOL: { 'µg/dL': 27.59 },
  AMH: { 'ng/mL': 7.14 },
};

/** Urea is weighed whole or as its nitrogen (BUN), 2.14-fold apart under the same unit. */
export const UREA_FACTORS: Record<'bun' | 'urea', Equivalents> = {
  bun: { 'mg/dL': 0.357 },
  urea: { 'mg/dL': 0.1665 },
};

/** The IFCC–NGSP master equation: mmol/mol = 10.929 × (% − 2.15). */
export const HBA1C_PERCENT = { factor: 10.929, offset: -23.497 };
