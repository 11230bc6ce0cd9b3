/** The value that `share` of the values lie below; 0 when there are none. */
export function findQuantile(values: ArrayLike<number>, share: number): number {
  const sorted = Float64Array.from(values).sort();
  return sorted[Math.min(sorted.length - 1, Math.floor(sorted.length * share))] ?? 0;
}

export const findMedian = (values: ArrayLike<number>): number => findQuantile(values, 0.5);

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
