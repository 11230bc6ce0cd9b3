import type { Bounds } from '@vena/core/markers';
import type { Result } from '@vena/core/results';

export interface Bands {
  reference: Bounds | null;
  optimal: Bounds | null;
}

/** Where no optimal band has a source, the reference range serves as one, unless the flag says otherwise. */
export function bandsOf({ range, flag }: Pick<Result, 'range' | 'flag'>): Bands {
  if (range.source === 'none') return { reference: null, optimal: null };
  const standsIn = !range.candidates && flag !== 'normal';
  return { reference: range.ref, optimal: range.optimal ?? (standsIn ? range.ref : null) };
}

export function limitsOf({ reference, optimal }: Bands): number[] {
  return [...(reference ?? []), ...(optimal ?? [])].filter((limit): limit is number =>
    Boolean(limit)
  );
}

/** Maps an amount to 0–1 along a range bar. A far-off value sits at the end, so that the bands stay readable. */
export function scaleBar(bands: Bands, value: number): (amount: number) => number {
  const limits = limitsOf(bands);
  const [low, high] = bands.reference ?? [];
  const first = low ? Math.min(...limits) : 0;
  const last = Math.max(...limits) * (high == null ? 1.5 : 1);
  const span = last - first || last || 1;
  const from = low ? Math.max(first - 1.5 * span, Math.min(first - span / 2, value - span / 4)) : 0;
  const to = Math.min(last + 1.5 * span, Math.max(last + span / 2, value + span / 4));
  return amount => Math.min(1, Math.max(0, (amount - from) / (to - from)));
}
