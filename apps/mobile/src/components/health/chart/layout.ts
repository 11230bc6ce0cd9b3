import { daysBetween, type Day } from '@vena/core/dates';

export const WELL = { left: 38, height: 216, axis: 32, inset: 26 };

/** Days to points across `width`, in proportion to time. A single day sits in the middle. */
export function scaleDays(
  first: Day,
  last: Day,
  left: number,
  right: number
): (day: Day) => number {
  const days = daysBetween(first, last);
  return day =>
    days ? left + (daysBetween(first, day) / days) * (right - left) : (left + right) / 2;
}

export interface ValueAxis {
  y: (amount: number) => number;
  ticks: number[];
}

/** An axis that holds all these amounts between `top` and `bottom`, with round ticks. */
export function scaleAmounts(amounts: number[], top: number, bottom: number): ValueAxis {
  const [least, most] = [Math.min(...amounts), Math.max(...amounts)];
  const margin = (most - least || most || 1) * 0.18;
  const [from, to] = [Math.max(least - margin, least < 0 ? -Infinity : -margin / 3), most + margin];
  const rough = (to - from) / 5;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ([1, 2, 5].find(size => size * magnitude >= rough) ?? 10);
  const firstTick = Math.ceil((least < 0 ? from : Math.max(0, from)) / step);
  return {
    y: amount =>
      Math.min(bottom, Math.max(0, bottom - ((amount - from) / (to - from)) * (bottom - top))),
    ticks: Array.from({ length: Math.floor(to / step) - firstTick + 1 }, (_, index) =>
      Number(((firstTick + index) * step).toPrecision(10))
    ),
  };
}

/** Which of these labels fit `gap` apart: the chosen one, then from the newest back. */
export function thinLabels(xs: number[], chosen: number, gap: number): Set<number> {
  const kept = new Set<number>();
  for (const index of [chosen, xs.length - 1, 0, ...[...xs.keys()].reverse()]) {
    if ([...kept].every(other => Math.abs((xs[other] ?? 0) - (xs[index] ?? 0)) >= gap))
      kept.add(index);
  }
  return kept;
}

export function tracePath(spots: { x: number; y: number }[]): string {
  return spots
    .map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
