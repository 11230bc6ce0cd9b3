export const CATEGORIES = ['blood', 'organs', 'vitamins', 'inflammation', 'hormones'] as const;
export type Category = (typeof CATEGORIES)[number];

export type MarkerGroup =
  | 'lipids'
  | 'glucose'
  | 'red_cells'
  | 'platelets'
  | 'liver'
  | 'kidney'
  | 'electrolytes'
  | 'enzymes'
  | 'nutrients'
  | 'iron'
  | 'inflammation'
  | 'white_cells'
  | 'thyroid'
  | 'hormones'
  | 'ageing';

export type AddOn = 'hormones' | 'iron' | 'heart' | 'advanced';

/** What the catalogue holds about one quantity. Every figure is in `siUnit`. */
export interface MarkerFacts {
  /** The name shown in lists. */
  name: string;
  fullName: string;
  group: MarkerGroup;
  /** Absent for the markers of the standard panel. */
  addOn?: AddOn;
  loinc: string[];
  siUnit: string;
  conventionalUnit: string;
  /** Outside this span a typing or unit slip is likelier than the value. Our own wide limits. */
  plausible: [number, number];
  /** Within-person biological variation, in percent. */
  withinPersonCv?: number;
  criticalLow?: number;
  criticalHigh?: number;
}
