import type { SeriesCode } from '../../markers';
import type { DrawContext } from '../../results';
import type { EvidenceId } from '../evidence';

export const URGENCIES = ['critical', 'doctor', 'retest', 'note'] as const;
export type Urgency = (typeof URGENCIES)[number];

/** Questions about one test. Each is false for a marker that the test does not hold. */
export interface Findings {
  context: DrawContext;
  low: (series: SeriesCode) => boolean;
  high: (series: SeriesCode) => boolean;
  inRange: (series: SeriesCode) => boolean;
  /** Limits are in SI units. */
  below: (series: SeriesCode, limit: number) => boolean;
  above: (series: SeriesCode, limit: number) => boolean;
  pastGuideline: (series: SeriesCode) => boolean;
}

export interface PatternRule {
  id: string;
  title: string;
  urgency: Exclude<Urgency, 'critical'>;
  /** Those that the test holds are named with their values. */
  markers: SeriesCode[];
  holds: (findings: Findings) => boolean;
  meaning: string;
  advice: string;
  evidenceId: EvidenceId;
}

export interface Pattern {
  id: string;
  title: string;
  urgency: Urgency;
  markers: SeriesCode[];
  /** The member's values, and what they can mean together. */
  text: string;
  advice: string;
  /** Null for a critical value, whose limits are laboratories' own. */
  evidenceId: EvidenceId | null;
}
