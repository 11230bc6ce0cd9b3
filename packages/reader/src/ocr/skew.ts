import { clamp } from '../numbers';
import { resize } from '../picture/codec';
import type { Point, Raster } from '../picture/raster';

/** Of the copy that is examined. A long screenshot keeps its short side legible instead. */
const SIDES = { long: 640, short: 400, most: 3000 };
const MAX_POINTS = 12_000;
const REACH = 3;
const CONTRAST = 14;
const STEPS = 90;

/** Pixels darker than the paper on both sides of them, which the edge of a sheet or a shadow is not. */
function findPrint({ data, width }: Raster): Point[] {
  const points: Point[] = [];
  for (let at = REACH * width; at < data.length - REACH * width; at++) {
    const floor = (data[at] ?? 0) + CONTRAST;
    const across = Math.min(data[at - REACH] ?? 0, data[at + REACH] ?? 0);
    const along = Math.min(data[at - REACH * width] ?? 0, data[at + REACH * width] ?? 0);
    if (Math.max(across, along) > floor) points.push([at % width, Math.floor(at / width)]);
  }
  const stride = Math.ceil(points.length / MAX_POINTS);
  return points.filter((_, index) => index % stride === 0);
}

/** How strongly print and blank alternate when the page is seen edge-on from this direction. */
function rateStripes(points: Point[], angle: number, reach: number): number {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const bins = new Int32Array(reach * 2);
  for (const point of points) {
    const bin = Math.floor((point[1] * cos - point[0] * sin) / 2 + reach);
    bins[bin] = (bins[bin] ?? 0) + 1;
  }
  return bins.reduce((energy, count, bin) => energy + Math.abs(count - (bins[bin + 2] ?? 0)), 0);
}

/** A rough direction of the rows. The detector needs it, as it takes columns for lines beyond about 30°. */
export async function guessAngle(picture: Raster): Promise<number> {
  const [long, short] = [
    Math.max(picture.width, picture.height),
    Math.min(picture.width, picture.height),
  ];
  const scale = clamp(Math.min(0.5, SIDES.short / short), SIDES.long / long, SIDES.most / long);
  const [width, height] = [Math.ceil(picture.width * scale), Math.ceil(picture.height * scale)];
  const points = findPrint(await resize(picture, width, height));
  // Upright is the likeliest, so it gets a head start.
  let best = { angle: 0, score: rateStripes(points, 0, width + height) * 1.1 };
  for (let step = 1; step <= STEPS; step++) {
    const angle = (step / STEPS - 0.5) * Math.PI;
    const score = rateStripes(points, angle, width + height);
    if (score > best.score) best = { angle, score };
  }
  return best.angle;
}
