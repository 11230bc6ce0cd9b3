import type { MarkerCode } from '../markers';
import type { Qualifier } from './words';

export type NamePart = MarkerCode | Qualifier;

/** A name that has all of `needs`, and nothing but `allows` beside them, means `code`. */
export type Compound = [code: MarkerCode, needs: NamePart[], allows?: NamePart[]];

/** Qualifiers that may stand beside any marker. */
export const HARMLESS: NamePart[] = ['total', 'absolute', 'percent', 'concentration', 'variant'];

/** Parts may come in any order. The first fit wins; a marker's own name alone needs no entry. */
export const COMPOUNDS: Compound[] = [
  ['NON_HDL', ['HDL', 'non'], ['CHOL']],
  ['HDL', ['HDL'], ['CHOL', 'direct']],
  ['LDL', ['LDL'], ['CHOL', 'direct']],
  ['BILI_DIRECT', ['BILI_TOTAL', 'direct'], ['BILI_DIRECT']],
  ['HBA1C', ['HBA1C'], ['HGB', 'glycated']],
  ['HBA1C', ['HGB', 'glycated']],
  ['GLUCOSE', ['GLUCOSE', 'non']],
  ['UREA', ['bun'], ['UREA', 'nitrogen']],
  ['UREA', ['UREA', 'nitrogen']],

  ['EGFR', ['EGFR'], ['CREATININE', 'CYSTATIN_C', 'non', 'volume']],
  ['CALCIUM', ['CALCIUM', 'variant'], ['ALBUMIN']],
  ['CRP', ['CRP'], ['PROTEIN_TOTAL']],
  ['ESR', ['ESR'], ['RBC']],
  ['FT3', ['FT3'], ['T3_TOTAL', 'free', 'direct']],
  ['FT3', ['T3_TOTAL', 'free'], ['direct']],
  ['FT4', ['FT4'], ['T4_TOTAL', 'free', 'direct']],
  ['FT4', ['T4_TOTAL', 'free'], ['direct']],
  ['FREE_TESTOSTERONE', ['TESTOSTERONE', 'free'], ['direct']],
  ['DHEAS', ['dhea', 'sulfate'], ['DHEAS']],
  ['DHEAS', ['DHEAS'], ['dhea', 'sulfate']],
  ['HOLO_TC', ['HOLO_TC'], ['VIT_B12', 'active']],
  ['HOLO_TC', ['VIT_B12', 'active']],
  ['TIBC', ['TIBC'], ['IRON', 'capacity', 'TRANSFERRIN']],
  ['TIBC', ['capacity'], ['IRON', 'TRANSFERRIN', 'saturation']],
  ['TSAT', ['TSAT'], ['TRANSFERRIN', 'IRON', 'saturation']],
  ['TSAT', ['saturation'], ['TRANSFERRIN', 'IRON']],
  ['MCHC', ['MCHC'], ['HGB', 'RBC', 'mean']],
  ['MCH', ['MCH'], ['HGB', 'RBC', 'mean']],
  ['MCV', ['MCV'], ['RBC', 'mean', 'volume']],
  ['MPV', ['MPV'], ['PLT', 'mean', 'volume']],
  ['RDW', ['RDW'], ['RBC', 'width', 'volume']],
  ['HCT', ['HCT'], ['RBC', 'volume']],
  ['RDW', ['RBC', 'width'], ['volume']],
  ['MCHC', ['HGB', 'mean', 'concentration'], ['RBC']],
  ['MCH', ['HGB', 'mean'], ['RBC']],
  ['MCH', ['HGB', 'RBC']],
  ['MPV', ['PLT', 'volume'], ['mean']],
  ['MCV', ['mean', 'volume'], ['RBC']],
  ...(['NEUT_ABS', 'LYMPH_ABS', 'MONO_ABS', 'EOS_ABS', 'BASO_ABS'] as const).map(
    (code): Compound => [code, [code], ['WBC']]
  ),
];

/** White cells go by one name as a count and as a share; the unit tells which is meant. */
export const SHARE_OF: Partial<Record<MarkerCode, MarkerCode>> = {
  NEUT_ABS: 'NEUT_PCT',
  LYMPH_ABS: 'LYMPH_PCT',
  MONO_ABS: 'MONO_PCT',
  EOS_ABS: 'EOS_PCT',
  BASO_ABS: 'BASO_PCT',
};
