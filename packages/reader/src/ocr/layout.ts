import { findMedian, findQuantile, sum } from '../numbers';
import type { Box } from '../page';
import { resample, type Mapping, type Point, type Raster } from '../picture/raster';
import { PROBLEMS, UnreadableError } from '../problems';
import { detectText, type Blob } from './detect';
import { findTextAngle, fitFlattening, type Flattening } from './flatten';
import { cutLine, placeLine, refineLines, reframeLine, type Line, type Surface } from './lines';
import { runModel } from './models';
import { recogniseStrips } from './recognise';
import { guessAngle } from './skew';

const MAX_LINES = 1500;
const FEW_LINES = 3;
const DECISIVE_VOTES = 5;
const FIRST_LOOK_PIXELS = 750_000;
const MAX_LOOK_PIXELS = 2_200_000;
/** Thicknesses of the detector's cores, in its own pixels. Below the least it misses short words. */
const THICKNESS = { least: 4.6, aim: 6.5 };
/** A long, thin picture turned askew would need a vast canvas. */
const MAX_TURNED_PIXELS = 30_000_000;
const MAX_TILT = 0.2;
const ORIENT_SIZE = { width: 192, height: 48 };

export interface Layout extends Flattening, Surface {
  /** The part of the flat plane that the picture covers. */
  frame: Box;
  lines: Line[];
  /** The direction of the text in the picture, in radians. */
  angle: number;
}

function enclose(points: Point[], margin: number): Box {
  const [xs, ys] = [points.map(point => point[0]), points.map(point => point[1])];
  return {
    left: findQuantile(xs, 0) - margin,
    top: findQuantile(ys, 0) - margin,
    right: findQuantile(xs, 1) + margin,
    bottom: findQuantile(ys, 1) + margin,
  };
}

function arrange(picture: Raster, blobs: Blob[], angle: number): Layout {
  if (blobs.length > MAX_LINES) throw new UnreadableError(PROBLEMS.tooMuchText);
  const flattening = fitFlattening(blobs, angle, picture);
  const corners = listCorners(picture).map(corner => flattening.toFlat(...corner));
  return {
    ...flattening,
    picture,
    angle,
    frame: enclose(corners, 0),
    lines: blobs.map(blob => placeLine(blob, flattening.toFlat)),
  };
}

async function isUpsideDown(layout: Layout): Promise<boolean> {
  const longest = layout.lines
    .toSorted((a, b) => (b.right - b.left) / b.height - (a.right - a.left) / a.height)
    .slice(0, 20);
  const strips = longest.map(line =>
    cutLine(
      layout,
      reframeLine(line, line.left, Math.min(line.right, line.left + line.height * 5)),
      ORIENT_SIZE.width,
      ORIENT_SIZE.height
    )
  );
  const turn = (strip: Raster): Raster => ({ ...strip, data: strip.data.toReversed() });
  let votes = 0;
  for (const strip of strips) {
    // Asking both ways round cancels the model's leaning towards one answer.
    const [asItIs, turned] = await runModel('orient', [strip, turn(strip)]);
    votes += (asItIs?.[1] ?? 0) - (turned?.[1] ?? 0);
    if (Math.abs(votes) > DECISIVE_VOTES) return votes > 0;
  }
  // The quick model is unsure, so see which way round reads better.
  const rate = async (some: Raster[]): Promise<number> =>
    sum((await recogniseStrips(some)).flat().map(letter => letter.confidence ** 2));
  const sample = strips.slice(0, 6);
  return (await rate(sample.map(turn))) > (await rate(sample));
}

/** Detects in the part of the picture around `points`, turned so that `angle` is level. */
function detectTurned(
  picture: Raster,
  points: Point[],
  angle: number,
  margin: number,
  findPixels: (area: number) => number
): Promise<Blob[]> {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const { left, top, right, bottom } = enclose(
    points.map(([x, y]) => [x * cos + y * sin, y * cos - x * sin]),
    margin
  );
  const toPicture: Mapping = (x, y) => [
    (x + left) * cos - (y + top) * sin,
    (x + left) * sin + (y + top) * cos,
  ];
  const [width, height] = [Math.ceil(right - left), Math.ceil(bottom - top)];
  if (width * height > MAX_TURNED_PIXELS) return detectText(picture, MAX_LOOK_PIXELS);
  return detectText(
    resample(picture, width, height, toPicture),
    Math.min(MAX_LOOK_PIXELS, findPixels(width * height)),
    toPicture
  );
}

const listCorners = ({ width, height }: Raster): Point[] =>
  [0, width].flatMap(x => [0, height].map((y): Point => [x, y]));

const isAlong = (angle: number, other: number): boolean =>
  Math.abs(Math.sin(angle - other)) < MAX_TILT * 1.5;

/** Detects over the whole picture, and returns the direction that was level while it did. */
async function lookOver(picture: Raster): Promise<{ blobs: Blob[]; level: number }> {
  const guess = await guessAngle(picture);
  const level = Math.abs(guess) > MAX_TILT ? guess : 0;
  // A long screenshot holds several pages' worth.
  const pages = Math.max(
    1,
    picture.height / picture.width / 1.8,
    picture.width / picture.height / 1.8
  );
  const pixels = Math.min(MAX_LOOK_PIXELS, FIRST_LOOK_PIXELS * pages);
  const corners = listCorners(picture);
  const blobs = await (level
    ? detectTurned(picture, corners, level, 0, area => (pixels * area) / picture.data.length)
    : detectText(picture, pixels));
  if (blobs.length >= FEW_LINES && isAlong(findTextAngle(blobs), level)) return { blobs, level };

  // Print that is too small shows as nothing, or as lines that run down its columns.
  const points = blobs.length ? blobs.flatMap(blob => blob.points) : corners;
  const margin = blobs.length ? Math.sqrt(picture.data.length) * 0.15 : 0;
  let best = { blobs, level, score: -1 };
  for (const angle of [level, level + Math.PI / 2]) {
    const found = await detectTurned(picture, points, angle, margin, area => area);
    const score = sum(
      found.map(blob => (isAlong(blob.angle, angle) ? blob.length / blob.thickness : 0))
    );
    if (score > best.score) best = { blobs: found, level: angle, score };
  }
  return best;
}

/** Finds where the text of a grey picture is, and which way up. */
export async function findLayout(picture: Raster): Promise<Layout> {
  const { blobs, level } = await lookOver(picture);
  let layout = arrange(picture, blobs, findTextAngle(blobs));
  const angle = layout.angle + ((await isUpsideDown(layout)) ? Math.PI : 0);
  const isFine = findMedian(blobs.map(blob => blob.thickness / blob.grain)) < THICKNESS.least;
  if (blobs.length && (isFine || !isAlong(angle, level) || Math.cos(angle - level) < 0)) {
    const thickness = findMedian(blobs.map(blob => blob.thickness));
    const closer = await detectTurned(
      picture,
      blobs.flatMap(blob => blob.points),
      angle,
      thickness * 6,
      area => area * (THICKNESS.aim / thickness) ** 2
    );
    layout = arrange(picture, closer, angle);
  } else if (angle !== layout.angle) {
    layout = arrange(picture, blobs, angle);
  }
  return { ...layout, lines: refineLines(layout, layout.lines) };
}

export function drawFlatPage({ picture, frame, toPicture }: Layout, maxPixels: number): Raster {
  const [width, height] = [frame.right - frame.left, frame.bottom - frame.top];
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  return resample(picture, Math.ceil(width * scale), Math.ceil(height * scale), (x, y) =>
    toPicture(frame.left + x / scale, frame.top + y / scale)
  );
}
