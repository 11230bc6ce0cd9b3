import { daysBetween, type Day } from '../dates';
import { MARKERS, type SeriesCode } from '../markers';
import { isAbove, isBelow, type Reading } from './flag';
import type { DrawContext } from './types';

export function isCritical(series: SeriesCode, si: Reading, context: DrawContext): boolean {
  // Cortisol falls far below its morning limit in every healthy evening.
  if (series === 'CORTISOL' && context.morning !== true) return false;
  const { criticalLow, criticalHigh } = MARKERS[series];
  return isBelow(si, criticalLow) || isAbove(si, criticalHigh);
}

const RECENT_DAYS = 30;

export function isRecentDraw(drawnAt: Day, today: Day): boolean {
  return daysBetween(drawnAt, today) <= RECENT_DAYS;
}

/** The fixed advice for a critical value, which never gets lifestyle advice. */
export function criticalAdvice(drawnAt: Day, today: Day): string {
  return isRecentDraw(drawnAt, today)
    ? 'This result can be dangerous. Seek medical care today: call your doctor or an urgent care service. If you feel unwell, contact emergency services.'
    : 'This result was at a level that can be dangerous. Make sure that a doctor has seen it. If you feel unwell now, seek medical care today.';
}
