import type { SeriesCode } from '../markers';

export interface Lesson {
  id: string;
  /** A course is read a part at a time, an explainer as one page. */
  kind: 'course' | 'explainer';
  title: string;
  /** The markers whose screens link to it. */
  markers: SeriesCode[];
  evidenceIds: string[];
  parts: { heading: string; text: string }[];
  /** The name of a clip that ships with the app. */
  video?: 'noise';
}

/** The percent reached, by lesson id. */
export type Progress = Partial<Record<string, number>>;
