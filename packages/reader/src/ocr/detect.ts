import { findMedian, sum } from '../numbers';
import { resize } from '../picture/codec';
import type { Point, Raster } from '../picture/raster';
import { runModel } from './models';

const FIRST_PIXELS = +(process.env.DP ?? 1_000_000);
const MAX_PIXELS = 2_200_000;
const MAX_ENLARGEMENT = 2;
/** Cores thinner than this, in the detector's pixels, mean that it is missing short words. */
const MIN_THICKNESS = +(process.env.MT ?? 3.6);
const THRESHOLD = 0.2;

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

async function detectAt(picture: Raster, scale: number): Promise<Blob[]> {
  const fit = (side: number): number => Math.max(1, Math.round((side * scale) / 32)) * 32;
  const [width, height] = [fit(picture.width), fit(picture.height)];
  const map = await runModel('detect', await resize(picture, width, height));
  const [scaleX, scaleY] = [picture.width / width, picture.height / height];
  const blobs: Blob[] = [];
  for (let start = 0; start < map.length; start++) {
    if ((map[start] ?? 0) <= THRESHOLD) continue;
    const { cells, peak } = takePatch(map, width, start);
    if (cells.length < 5 || peak < 0.4) continue;
    blobs.push(
      describeBlob(
        cells.map(cell => [
          ((cell % width) + 0.5) * scaleX,
          (Math.floor(cell / width) + 0.5) * scaleY,
        ]),
        scaleY
      )
    );
  }
  return blobs;
}

/** Finds the text in a small copy of the picture, and looks again more closely if the print is fine. */
export async function detectText(picture: Raster): Promise<Blob[]> {
  const scaleFor = (pixels: number): number =>
    Math.min(
      MAX_ENLARGEMENT,
      Math.sqrt(pixels / (picture.width * picture.height)),
      pixels / 32 / Math.max(picture.width, picture.height)
    );
  const blobs = await detectAt(picture, scaleFor(FIRST_PIXELS));
  const thickness = findMedian(blobs.map(blob => blob.thickness / blob.grain));
  if (process.env.DBG) console.log('thick', thickness.toFixed(1), blobs.length);
  if (thickness >= MIN_THICKNESS || scaleFor(MAX_PIXELS) < scaleFor(FIRST_PIXELS) * 1.2)
    return blobs;
  return detectAt(picture, scaleFor(MAX_PIXELS));
}
