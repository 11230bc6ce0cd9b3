import { scaleBar } from '../bands';
import { scaleAmounts, scaleDays, thinLabels } from '../chart/layout';

it.each([[[3.5, 5.2]], [[null, 3]], [[0, 3]], [[60, null]], [[0.37, 0.47]]])(
  'keeps a value on its own side of the limits %j',
  reference => {
    const limits = reference.filter(Boolean);
    for (const value of limits.flatMap(limit =>
      [0.001, 0.5, 0.99, 1.01, 2, 500].map(factor => limit * factor)
    )) {
      const place = scaleBar({ reference, optimal: null }, value);
      for (const limit of limits)
        expect(Math.sign(place(value) - place(limit))).toBe(Math.sign(value - limit));
    }
  }
);

it('spaces days by the time between them', () => {
  const x = scaleDays('2026-01-01', '2026-01-11', 0, 100);
  expect([
    x('2026-01-02'),
    x('2026-01-11'),
    scaleDays('2026-01-01', '2026-01-01', 0, 100)('2026-01-01'),
  ]).toEqual([10, 100, 50]);
});

it.each([[[0]], [[4.2]], [[0.01, 0.03]], [[138, 141]], [[2, 9000]]])(
  'gives %j an axis that holds it, with round ticks',
  amounts => {
    const { y, ticks } = scaleAmounts(amounts, 10, 200);
    for (const amount of amounts) expect(y(amount) > 10 && y(amount) < 200).toBe(true);
    expect(ticks.length).toBeGreaterThan(0);
    for (const tick of ticks) expect(String(tick)).toMatch(/^[\d.]{1,5}$/);
  }
);

it('drops crowded labels, but never the chosen one', () => {
  expect([...thinLabels([0, 10, 90, 100], 2, 40)].sort()).toEqual([0, 2]);
});
