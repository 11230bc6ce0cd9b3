import { findMedian, sum } from '../numbers';
import type { Blob } from './detect';
import type { Mapping, Point, Raster } from '../picture/raster';

/** Between a picture and a flat page, whose rows are level and whose columns are plumb. */
export interface Flattening {
  toFlat: Mapping;
  toPicture: Mapping;
}

/** Two points that should lie on one row. */
type Pair = [Point, Point];
interface Stroke {
  start: Point;
  centre: Point;
  end: Point;
  isLong: boolean;
}

/** Tilt, perspective and the curl of paper, as terms of a row's rise. */
const listTerms = ([x, y]: Point): number[] => [x, x * y, x * x, x * x * y, x * y * y, x * x * x];
/** How firmly each term is held at zero until the text shows otherwise. */
const STIFFNESS = [1e-5, 1e-4, 4e-3, 4e-3, 4e-3, 4e-3];

const computeRise = (weights: number[], point: Point): number =>
  listTerms(point).reduce((rise, term, index) => rise + term * (weights[index] ?? 0), 0);

export const isLong = (blob: Blob): boolean => blob.length > blob.thickness * 6;

/** The direction that most text runs in, up to a half turn. */
export function findTextAngle(blobs: Blob[]): number {
  const long = blobs.filter(blob => blob.length > blob.thickness * 3);
  const average = (some: Blob[]): number =>
    Math.atan2(
      sum(some.map(blob => blob.length * Math.sin(2 * blob.angle))),
      sum(some.map(blob => blob.length * Math.cos(2 * blob.angle)))
    ) / 2;
  const rough = average(long);
  return average(long.filter(blob => Math.abs(Math.sin(blob.angle - rough)) < 0.3));
}

/** Gauss–Jordan elimination. Each row ends with its right-hand side; the matrix is positive definite. */
function solve(system: number[][]): number[] {
  let rows = system;
  for (let column = 0; column < rows.length; column++) {
    const pivot = rows[column] ?? [];
    const unit = pivot.map(value => value / (pivot[column] ?? 1));
    rows = rows.map((row, index) =>
      index === column ? unit : row.map((value, at) => value - (row[column] ?? 0) * (unit[at] ?? 0))
    );
  }
  return rows.map(row => row.at(-1) ?? 0);
}

/** Least squares, reweighted so that pairs much further than `tolerance` off the fit lose their say. */
function fitRise(pairs: Pair[], tolerance: number, guess: number[]): number[] {
  const equations = pairs.map(([from, to]) => {
    const before = listTerms(from);
    return [...listTerms(to).map((term, index) => term - (before[index] ?? 0)), to[1] - from[1]];
  });
  let weights = guess;
  for (const slack of [4, 2, 1, 1]) {
    const trust = pairs.map(
      ([from, to]) =>
        1 /
        (1 +
          ((to[1] - computeRise(weights, to) - from[1] + computeRise(weights, from)) /
            (tolerance * slack)) **
            2)
    );
    weights = solve(
      STIFFNESS.map((stiffness, row) =>
        [...STIFFNESS, 0].map(
          (_, column) =>
            sum(
              equations.map(
                (terms, index) => (trust[index] ?? 0) * (terms[row] ?? 0) * (terms[column] ?? 0)
              )
            ) + (row === column ? stiffness : 0)
        )
      )
    );
  }
  return weights;
}

/** Pairs each stroke with its nearest neighbour on the right that the fit so far puts on its row. */
function pairNeighbours(
  strokes: Stroke[],
  weights: number[],
  reach: number,
  tolerance: number
): Pair[] {
  const placed = strokes
    .map(stroke => ({ ...stroke, level: stroke.centre[1] - computeRise(weights, stroke.centre) }))
    .sort((a, b) => a.start[0] - b.start[0]);
  return placed.flatMap((stroke): Pair[] => {
    const next = placed.find(
      other => other.start[0] > stroke.end[0] && Math.abs(other.level - stroke.level) < tolerance
    );
    return next && next.start[0] - stroke.end[0] < reach ? [[stroke.centre, next.centre]] : [];
  });
}

/** Searches for the lean and the fan of columns under which most left edges line up. */
function fitColumns(edges: Point[], tolerance: number): [lean: number, fan: number] {
  const rate = (lean: number, fan: number): number => {
    const lefts = Float64Array.from(edges, ([x, y]) => x - y * (lean + fan * x)).sort();
    let score = 0;
    for (let first = 0; first < lefts.length; first++) {
      for (let second = first + 1; second < Math.min(lefts.length, first + 30); second++) {
        const distance = ((lefts[second] ?? 0) - (lefts[first] ?? 0)) / tolerance;
        if (distance > 1) break;
        score += 1 - distance * distance;
      }
    }
    // Among fits that are as good, the one that changes least.
    return score - 20 * (Math.abs(lean) + Math.abs(fan));
  };
  let best = { lean: 0, fan: 0, score: rate(0, 0) };
  for (const [step, count] of [
    [0.012, 14],
    [0.003, 3],
  ] as const) {
    const around = best;
    for (let i = -count; i <= count; i++) {
      for (let j = -count; j <= count; j++) {
        const [lean, fan] = [around.lean + i * step, around.fan + j * step * 2.5];
        const score = rate(lean, fan);
        if (score > best.score) best = { lean, fan, score };
      }
    }
  }
  return [best.lean, best.fan];
}

/** Works from the text alone, since the paper's edges are often out of the frame. */
export function fitFlattening(blobs: Blob[], angle: number, { width, height }: Raster): Flattening {
  const [cos, sin, size] = [Math.cos(angle), Math.sin(angle), Math.max(width, height)];
  const turn: Mapping = (x, y) => [
    ((x - width / 2) * cos + (y - height / 2) * sin) / size,
    ((y - height / 2) * cos - (x - width / 2) * sin) / size,
  ];
  const strokes = blobs
    .filter(blob => !isLong(blob) || Math.abs(Math.sin(blob.angle - angle)) < 0.3)
    .map((blob): Stroke => {
      const [x, y] = turn(...blob.centre);
      const [half, slope] = [
        blob.length / 2 / size,
        isLong(blob) ? Math.tan(blob.angle - angle) : 0,
      ];
      return {
        start: [x - half, y - half * slope],
        centre: [x, y],
        end: [x + half, y + half * slope],
        isLong: isLong(blob),
      };
    });
  const thickness = findMedian(blobs.map(blob => blob.thickness)) / size || 1;

  const own = strokes.filter(stroke => stroke.isLong).map(({ start, end }): Pair => [start, end]);
  let weights = fitRise(own, thickness * 0.3, []);
  for (const reach of [0.1, 0.25, 1])
    weights = fitRise(
      [...own, ...pairNeighbours(strokes, weights, reach, thickness * 1.1)],
      thickness * 0.25,
      weights
    );
  const [lean, fan] = fitColumns(
    strokes.map(({ start }) => [start[0], start[1] - computeRise(weights, start)]),
    thickness * 0.8
  );

  return {
    toFlat(pictureX, pictureY) {
      const [x, y] = turn(pictureX, pictureY);
      const level = y - computeRise(weights, [x, y]);
      return [(x - level * (lean + fan * x)) * size, level * size];
    },
    toPicture(flatX, flatY) {
      const level = flatY / size;
      const x = (flatX / size + level * lean) / (1 - level * fan);
      let y = level;
      for (let round = 0; round < 4; round++) y = level + computeRise(weights, [x, y]);
      return [(x * cos - y * sin) * size + width / 2, (x * sin + y * cos) * size + height / 2];
    },
  };
}
