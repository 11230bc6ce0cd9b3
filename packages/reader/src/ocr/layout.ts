import { clamp, findMedian, findQuantile, sum } from '../numbers';
import type { Box } from '../page';
import { resample, type Raster } from '../picture/raster';
import { PROBLEMS, UnreadableError } from '../problems';
import { detectText, type Blob } from './detect';
import { findTextAngle, fitFlattening, isLong, type Flattening } from './flatten';
import { runModel } from './models';

const MAX_LINES = 1500;
const ORIENT_SIZE = { width: 192, height: 48 };

/** A stretch of text on the flat page, with its margin. */
export interface Line {
  left: number;
  right: number;
  middle: number;
  height: number;
  slope: number;
}

export interface Layout extends Flattening {
  picture: Raster;
  /** The part of the flat plane that the picture covers. */
  frame: Box;
  lines: Line[];
  /** The direction of the text in the picture, in radians. */
  angle: number;
}

function placeLine(blob: Blob, { toFlat }: Flattening): Line {
  const points = blob.points.map(point => toFlat(...point));
  const xs = points.map(point => point[0]);
  const [left, right] = [
    findQuantile(xs, 0) - blob.grain / 2,
    findQuantile(xs, 1) + blob.grain / 2,
  ];
  const [cx, middle] = [sum(xs) / xs.length, sum(points.map(point => point[1])) / xs.length];
  const slope = isLong(blob)
    ? clamp(
        sum(points.map(([x, y]) => (x - cx) * (y - middle))) / sum(xs.map(x => (x - cx) ** 2)),
        -0.1,
        0.1
      )
    : 0;
  const thickness = Math.sqrt(
    (12 * sum(points.map(([x, y]) => (y - middle - slope * (x - cx)) ** 2))) / xs.length +
      blob.grain ** 2
  );
  // The detector was trained on boxes shrunk by a share of their area over their perimeter.
  const margin =
    (+(process.env.UC ?? 1.7) * (right - left) * thickness) / (2 * (right - left + thickness));
  return {
    left: left - margin,
    right: right + margin,
    middle,
    height: thickness + 2 * margin,
    slope,
  };
}

/** Cuts a line out as dark print on white, whatever the light and the colours were. */
export function cutLine(
  { picture, toPicture }: Pick<Layout, 'picture' | 'toPicture'>,
  line: Line,
  width: number,
  height: number
): Raster {
  const length = line.right - line.left;
  const strip = resample(picture, width, height, (x, y) =>
    toPicture(
      line.left + (x / width) * length,
      line.middle + (y / height - 0.5) * line.height + (x / width - 0.5) * length * line.slope
    )
  );
  const sorted = strip.data.slice().sort();
  const [darkest = 0, paper = 0, lightest = 0] = [0.01, 0.5, 0.99].map(
    share => sorted[Math.floor(sorted.length * share)]
  );
  const isInverted = lightest - paper > (paper - darkest) * 1.5;
  const [ink, white] = isInverted ? [lightest, darkest] : [darkest, lightest];
  const span = Math.sign(white - ink || 1) * Math.max(40, Math.abs(white - ink));
  return {
    ...strip,
    data: strip.data.map(value => clamp(255 - ((white - value) / span) * 255, 0, 255)),
  };
}

async function isUpsideDown(layout: Layout): Promise<boolean> {
  const longest = layout.lines
    .toSorted((a, b) => (b.right - b.left) / b.height - (a.right - a.left) / a.height)
    .slice(0, 16);
  let votes = 0;
  for (const line of longest) {
    const start = { ...line, right: Math.min(line.right, line.left + line.height * 6), slope: 0 };
    const strip = cutLine(layout, start, ORIENT_SIZE.width, ORIENT_SIZE.height);
    // Asking both ways round cancels the model's leaning towards one answer.
    const [asItIs, turned] = [
      await runModel('orient', strip),
      await runModel('orient', { ...strip, data: strip.data.toReversed() }),
    ];
    votes += (asItIs[1] ?? 0) - (turned[1] ?? 0);
  }
  return votes > 0;
}

function arrange(picture: Raster, blobs: Blob[], angle: number): Layout {
  const flattening = fitFlattening(blobs, angle, picture);
  const corners = [0, picture.width].flatMap(x =>
    [0, picture.height].map(y => flattening.toFlat(x, y))
  );
  const [xs, ys] = [corners.map(corner => corner[0]), corners.map(corner => corner[1])];
  const placed = blobs.map(blob => placeLine(blob, flattening));
  const usualHeight = findMedian(placed.map(line => line.height));
  // The core of a lone digit is too small to tell the size of its print.
  const lines = placed
    .filter(line => line.height < (line.right - line.left) * 4)
    .map(line => {
      const growth =
        line.right - line.left < usualHeight * 2.5 ? Math.max(0, usualHeight - line.height) : 0;
      const padding = growth / 2 + line.height * +(process.env.PAD ?? 0.1);
      return {
        ...line,
        left: line.left - padding,
        right: line.right + padding,
        height: line.height + growth,
      };
    });
  return {
    ...flattening,
    picture,
    lines,
    angle,
    frame: {
      left: Math.min(...xs),
      top: Math.min(...ys),
      right: Math.max(...xs),
      bottom: Math.max(...ys),
    },
  };
}

/** Finds where the text of a grey picture is, and which way up. */
export async function findLayout(picture: Raster): Promise<Layout> {
  const blobs = await detectText(picture);
  if (blobs.length > MAX_LINES) throw new UnreadableError(PROBLEMS.tooMuchText);
  const layout = arrange(picture, blobs, findTextAngle(blobs));
  return (await isUpsideDown(layout)) ? arrange(picture, blobs, layout.angle + Math.PI) : layout;
}

export function drawFlatPage({ picture, frame, toPicture }: Layout, maxPixels: number): Raster {
  const [width, height] = [frame.right - frame.left, frame.bottom - frame.top];
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  return resample(picture, Math.ceil(width * scale), Math.ceil(height * scale), (x, y) =>
    toPicture(frame.left + x / scale, frame.top + y / scale)
  );
}
