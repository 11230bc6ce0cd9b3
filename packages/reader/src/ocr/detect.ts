import { sum } from '../numbers';
import { runModel } from './models';
import { resize } from '../picture/codec';
import type { Mapping, Point, Raster } from '../picture/raster';

const MAX_ENLARGEMENT = 2;
/** The detector takes sides that are multiples of this. */
const STEP = 32;
const THRESHOLD = 0.2;
const MIN_PEAK = 0.3;

/** The core of a stretch of text, as the detector marks it: shorter and thinner than the print. */
export interface Blob {
  points: Point[];
  centre: Point;
  /** Of the long axis, in radians. */
  angle: number;
  length: number;
  thickness: number;
  /** The side of one of the detector's pixels, in the picture's. */
  grain: number;
}

function describeBlob(points: Point[], grain: number): Blob {
  const average = (pick: (point: Point) => number): number => sum(points.map(pick)) / points.length;
  const [cx, cy] = [average(point => point[0]), average(point => point[1])];
  const xx = average(point => (point[0] - cx) ** 2);
  const yy = average(point => (point[1] - cy) ** 2);
  const xy = average(point => (point[0] - cx) * (point[1] - cy));
  const spread = Math.hypot(xx - yy, 2 * xy);
  // A bar of side s has the variance s²/12 along that side.
  const toSide = (variance: number): number => Math.sqrt(12 * variance + grain ** 2);
  return {
    points,
    centre: [cx, cy],
    angle: Math.atan2(2 * xy, xx - yy) / 2,
    length: toSide((xx + yy + spread) / 2),
    thickness: toSide((xx + yy - spread) / 2),
    grain,
  };
}

/** Takes the connected patch at `start` out of the map, and returns its cells with their highest score. */
function takePatch(
  map: Float32Array,
  width: number,
  start: number
): { cells: number[]; peak: number } {
  const cells = [start];
  let peak = map[start] ?? 0;
  map[start] = 0;
  for (const cell of cells) {
    const column = cell % width;
    for (const next of [
      column > 0 ? cell - 1 : -1,
      column < width - 1 ? cell + 1 : -1,
      cell - width,
      cell + width,
    ]) {
      const score = next < 0 ? 0 : (map[next] ?? 0);
      if (score <= THRESHOLD) continue;
      peak = Math.max(peak, score);
      map[next] = 0;
      cells.push(next);
    }
  }
  return { cells, peak };
}

/** Finds the text in a copy of the picture with about `pixels` pixels. Its points are given through `place`. */
export async function detectText(
  picture: Raster,
  pixels: number,
  place: Mapping = (x, y) => [x, y]
): Promise<Blob[]> {
  const scale = Math.min(
    MAX_ENLARGEMENT,
    Math.sqrt(pixels / (picture.width * picture.height)),
    pixels / STEP / Math.max(picture.width, picture.height)
  );
  const fit = (side: number): number => Math.max(1, Math.round((side * scale) / STEP)) * STEP;
  const [width, height] = [fit(picture.width), fit(picture.height)];
  const [map = new Float32Array()] = await runModel('detect', [
    await resize(picture, width, height),
  ]);
  const [scaleX, scaleY] = [picture.width / width, picture.height / height];
  const blobs: Blob[] = [];
  for (let start = 0; start < map.length; start++) {
    if ((map[start] ?? 0) <= THRESHOLD) continue;
    const { cells, peak } = takePatch(map, width, start);
    if (cells.length < 4 || peak < MIN_PEAK) continue;
    blobs.push(
      describeBlob(
        cells.map(cell =>
          place(((cell % width) + 0.5) * scaleX, (Math.floor(cell / width) + 0.5) * scaleY)
        ),
        scaleY
      )
    );
  }
  return blobs;
}
