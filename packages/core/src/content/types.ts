/** A marker in plain words. Information, never a diagnosis. */
export interface MarkerText {
  what: string;
  why: string;
  /** What a low result can mean. */
  low: string;
  high: string;
  /** What really changes the level. */
  movedBy: string;
  /** What changes the reading without a change in health. */
  distortedBy: string;
  seeDoctor: string;
  retest: string;
  evidenceIds: string[];
}

/** A short general answer, for questions that are not about the member's own data. */
export interface Topic {
  id: string;
  title: string;
  /** Words to search by, in English and German, separated by spaces. */
  keywords: string;
  text: string;
  evidenceIds: string[];
}
