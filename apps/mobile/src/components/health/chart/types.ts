import type { Tone } from '@/constants';
import type { Day } from '@vena/core/dates';

export interface ChartPoint {
  day: Day;
  amount: number;
  /** Drawn above the point. */
  label: string;
  spoken: string;
  tone: Tone;
}

export interface Spot extends ChartPoint {
  x: number;
  y: number;
}

export interface Period {
  name: string;
  startsOn: Day;
  endsOn: Day | null;
}
