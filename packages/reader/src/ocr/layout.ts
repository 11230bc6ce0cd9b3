import { findMedian, findQuantile } from '../numbers';
import type { Box } from '../page';
import { resample, type Mapping, type Raster } from '../picture/raster';
import { PROBLEMS, UnreadableError } from '../problems';
import { detectText, type Blob } from './detect';
import { findTextAngle, fitFlattening, type Flattening } from './flatten';
import { cutLine, placeLine, refineLines, reframeLine, type Line, type Surface } from './lines';
import { runModel } from './models';

const MAX_LINES = 1500;
const FIRST_LOOK_PIXELS = +(process.env.DP ?? 750_000);
const MAX_LOOK_PIXELS = 2_200_000;
/** Thicknesses of the detector's cores, in its own pixels. Below the least it misses short words. */
const THICKNESS = { least: +(process.env.MT ?? 4.6), aim: 6 };
const MAX_TILT = 0.2;
const ORIENT_SIZE = { width: 192, height: 48 };

export interface Layout extends Flattening, Surface {
  /** The part of the flat plane that the picture covers. */
  frame: Box;
  lines: Line[];
  /** The direction of the text in the picture, in radians. */
  angle: number;
}

function enclose(points: [number, number][], margin: number): Box {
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
  const corners = [0, picture.width].flatMap(x =>
    [0, picture.height].map(y => flattening.toFlat(x, y))
  );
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
  let votes = 0;
  for (const line of longest) {
    const start = reframeLine(line, line.left, Math.min(line.right, line.left + line.height * 5));
    const strip = cutLine(layout, start, ORIENT_SIZE.width, ORIENT_SIZE.height);
    // Asking both ways round cancels the model's leaning towards one answer.
    const [asItIs, turned] = [
      await runModel('orient', strip),
      await runModel('orient', { ...strip, data: strip.data.toReversed() }),
    ];
    votes += (asItIs[1] ?? 0) - (turned[1] ?? 0);
    if (Math.abs(votes) > 5) break;
  }
  return votes > 0;
}

/** Detects again on the straightened text alone, at the size that suits the detector. */
async function lookCloser(picture: Raster, blobs: Blob[], angle: number): Promise<Blob[]> {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const thickness = findMedian(blobs.map(blob => blob.thickness));
  const area = enclose(
    blobs.flatMap(blob =>
      blob.points.map(([x, y]): [number, number] => [x * cos + y * sin, y * cos - x * sin])
    ),
    thickness * 6
  );
  const [width, height] = [Math.ceil(area.right - area.left), Math.ceil(area.bottom - area.top)];
  const toPicture: Mapping = (x, y) => [
    (x + area.left) * cos - (y + area.top) * sin,
    (x + area.left) * sin + (y + area.top) * cos,
  ];
  const pixels = Math.min(MAX_LOOK_PIXELS, width * height * (THICKNESS.aim / thickness) ** 2 * 1.2);
  return detectText(resample(picture, width, height, toPicture), pixels, toPicture);
}

/** Finds where the text of a grey picture is, and which way up. */
export async function findLayout(picture: Raster): Promise<Layout> {
  let blobs = await detectText(picture, FIRST_LOOK_PIXELS);
  // A long screenshot can shrink so far that nothing shows.
  if (blobs.length < 3) blobs = await detectText(picture, MAX_LOOK_PIXELS);
  let layout = arrange(picture, blobs, findTextAngle(blobs));
  const angle = layout.angle + ((await isUpsideDown(layout)) ? Math.PI : 0);
  const isFine = findMedian(blobs.map(blob => blob.thickness / blob.grain)) < THICKNESS.least;
  if (process.env.DBG)
    console.log(
      'thick',
      findMedian(blobs.map(blob => blob.thickness / blob.grain)).toFixed(1),
      angle.toFixed(2)
    );
  if (blobs.length && (isFine || Math.abs(angle) > MAX_TILT))
    layout = arrange(picture, await lookCloser(picture, blobs, angle), angle);
  return { ...layout, lines: refineLines(layout, layout.lines) };
}

export function drawFlatPage({ picture, frame, toPicture }: Layout, maxPixels: number): Raster {
  const [width, height] = [frame.right - frame.left, frame.bottom - frame.top];
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  return resample(picture, Math.ceil(width * scale), Math.ceil(height * scale), (x, y) =>
    toPicture(frame.left + x / scale, frame.top + y / scale)
  );
}
