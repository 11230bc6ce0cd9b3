import { clamp, findMedian, findQuantile, sum } from '../numbers';
import type { Blob } from './detect';
import { isLong } from './flatten';
import { findTones, resample, type Mapping, type Raster } from '../picture/raster';

/** The detector was trained on boxes shrunk by a share of their area over their perimeter. */
const UNSHRINK = 1.5;
const PROBE_HEIGHT = 32;
const INK = 150;

/** A stretch of text on the flat page, with its margin. */
export interface Line {
  left: number;
  right: number;
  middle: number;
  height: number;
  slope: number;
}

/** A grey picture, and where in it each point of the flat page lies. */
export interface Surface {
  picture: Raster;
  toPicture: Mapping;
}

export const findLevel = (line: Line, x: number): number =>
  line.middle + (x - (line.left + line.right) / 2) * line.slope;

export const reframeLine = (line: Line, left: number, right: number): Line => ({
  ...line,
  left,
  right,
  middle: findLevel(line, (left + right) / 2),
});

/** Cuts a line out as dark print on white, whatever the light and the colours were. */
export function cutLine(
  { picture, toPicture }: Surface,
  line: Line,
  width: number,
  height: number
): Raster {
  const strip = resample(picture, width, height, (x, y) => {
    const flatX = line.left + (x / width) * (line.right - line.left);
    return toPicture(flatX, findLevel(line, flatX) + (y / height - 0.5) * line.height);
  });
  const [darkest = 0, paper = 0, lightest = 0] = findTones(strip, [0.01, 0.5, 0.99]);
  const isInverted = lightest - paper > (paper - darkest) * 1.5;
  const [ink, white] = isInverted ? [lightest, darkest] : [darkest, lightest];
  const span = (isInverted ? -1 : 1) * Math.max(40, Math.abs(white - ink));
  const tones = Uint8ClampedArray.from(
    { length: 256 },
    (_, value) => 255 - ((white - value) / span) * 255
  );
  for (let index = 0; index < strip.data.length; index++)
    strip.data[index] = tones[strip.data[index] ?? 0] ?? 0;
  return strip;
}

/** For each column of a strip, the share of its pixels that are print, between two shares of the height. */
export function measureColumns(
  { data, width, height }: Raster,
  from: number,
  to: number
): number[] {
  const [first, last] = [Math.round(height * from), Math.round(height * to)];
  return Array.from({ length: width }, (_, x) => {
    let count = 0;
    for (let y = first; y < last; y++) if ((data[y * width + x] ?? 255) < INK) count++;
    return count / (last - first);
  });
}

export function placeLine(blob: Blob, toFlat: Mapping): Line {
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
      ) || 0
    : 0;
  const thickness = Math.sqrt(
    (12 * sum(points.map(([x, y]) => (y - middle - slope * (x - cx)) ** 2))) / xs.length +
      blob.grain ** 2
  );
  const margin = (UNSHRINK * (right - left) * thickness) / (2 * (right - left + thickness));
  return {
    left: left - margin,
    right: right + margin,
    middle,
    height: thickness + 2 * margin,
    slope,
  };
}

/** Parts closely set lines that the detector took for one. */
function splitStack(surface: Surface, line: Line, usualHeight: number): Line[] {
  if (line.height < usualHeight * 1.4) return [line];
  const scale = PROBE_HEIGHT / usualHeight;
  const level = { ...line, slope: 0 };
  const { data, width, height } = cutLine(
    surface,
    level,
    Math.ceil((line.right - line.left) * scale),
    Math.ceil(line.height * scale)
  );
  const inks = Array.from(
    { length: height },
    (_, y) => data.subarray(y * width, (y + 1) * width).filter(value => value < INK).length
  );
  const floor = Math.min(...inks) + (findQuantile(inks, 0.8) - Math.min(...inks)) * 0.15;
  const bands = [
    ...inks
      .map(ink => (ink > floor ? '#' : ' '))
      .join('')
      .matchAll(/#{7,}/g),
  ]
    .map(({ index, 0: { length } }) => ({
      middle: line.middle + (index + length / 2 - height / 2) / scale,
      height: Math.max(usualHeight * 0.8, (length * 1.6) / scale),
    }))
    // A band at the very edge belongs to a neighbour with a box of its own.
    .filter(band => Math.abs(band.middle - line.middle) < line.height / 2 - usualHeight * 0.3);
  return bands.length > 1 ? bands.map(band => ({ ...level, ...band })) : [line];
}

/** Moves a line's ends to those of its print, taking in a sign or a digit that the detector left just outside. */
function fitToInk(surface: Surface, line: Line): Line {
  const scale = PROBE_HEIGHT / line.height;
  const wide = reframeLine(line, line.left - line.height, line.right + line.height);
  const strip = cutLine(surface, wide, Math.ceil((wide.right - wide.left) * scale), PROBE_HEIGHT);
  const [core, whole] = [measureColumns(strip, 0.3, 0.72), measureColumns(strip, 0, 1)];
  // Ink from edge to edge is a rule of the table.
  const isRule = (x: number): boolean => [x - 1, x, x + 1].some(near => (whole[near] ?? 0) > 0.9);
  const isPrint = (x: number): boolean => (core[x] ?? 0) > 0 && !isRule(x);
  const inside = core.flatMap((_, x) =>
    x > PROBE_HEIGHT * 1.1 && x < strip.width - PROBE_HEIGHT * 1.1 && isPrint(x) ? [x] : []
  );
  const [first, last] = [inside[0], inside.at(-1)];
  if (first === undefined || last === undefined) return line;

  const reach = (start: number, step: number): number => {
    let end = start;
    for (
      let x = start;
      Math.abs(x - end) < PROBE_HEIGHT * 0.5 && x >= 0 && x < strip.width && !isRule(x);
      x += step
    )
      if (isPrint(x)) end = x;
    return wide.left + (end + 0.5) / scale + step * line.height * 0.18;
  };
  return reframeLine(line, reach(first, -1), reach(last, 1));
}

/** Joins boxes that overlap on one row, so that no character is read twice. */
function joinOverlaps(lines: Line[]): Line[] {
  const joined: Line[] = [];
  for (const line of lines.toSorted((a, b) => a.left - b.left)) {
    const index = joined.findIndex(
      other =>
        line.left < other.right &&
        Math.abs(findLevel(other, line.left) - findLevel(line, line.left)) <
          Math.min(line.height, other.height) * 0.35
    );
    const other = joined[index];
    if (other)
      joined[index] = reframeLine(
        other.right - other.left > line.right - line.left ? other : line,
        other.left,
        Math.max(other.right, line.right)
      );
    else joined.push(line);
  }
  return joined;
}

/** Corrects the detector's boxes against the print itself. */
export function refineLines(surface: Surface, lines: Line[]): Line[] {
  const usualHeight = findMedian(lines.map(line => line.height));
  return joinOverlaps(
    lines
      .flatMap(line => splitStack(surface, line, usualHeight))
      .filter(line => line.height < (line.right - line.left) * 2)
      // The core of a lone digit is too small to tell the size of its print.
      .map(line =>
        line.right - line.left < usualHeight * 2.5
          ? { ...line, height: Math.max(line.height, usualHeight * 0.9) }
          : line
      )
      .map(line => fitToInk(surface, line))
  );
}
