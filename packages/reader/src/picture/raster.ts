/** Pixels row by row: one byte each for grey, or four with colour and alpha. */
export interface Raster {
  data: Uint8Array;
  width: number;
  height: number;
  channels: 1 | 4;
}

export type Point = [x: number, y: number];
export type Mapping = (x: number, y: number) => Point;

/** A mapping is smooth enough to be taken as straight over this many pixels. */
const SEGMENT = 64;

/** Draws a new grey picture whose pixel at (x, y) is found at `locate(x, y)` in `source`. */
export function resample(source: Raster, width: number, height: number, locate: Mapping): Raster {
  const data = new Uint8Array(width * height);
  const { data: pixels, width: stride } = source;
  const [maxX, maxY] = [source.width - 1.001, source.height - 1.001];
  for (let row = 0; row < height; row++) {
    let from = locate(0.5, row + 0.5);
    for (let start = 0; start < width; start += SEGMENT) {
      const count = Math.min(SEGMENT, width - start);
      const to = locate(start + count + 0.5, row + 0.5);
      for (let step = 0; step < count; step++) {
        const x = Math.min(maxX, Math.max(0, from[0] + ((to[0] - from[0]) * step) / count - 0.5));
        const y = Math.min(maxY, Math.max(0, from[1] + ((to[1] - from[1]) * step) / count - 0.5));
        const at = (y | 0) * stride + (x | 0);
        const right = x - (x | 0);
        const down = y - (y | 0);
        const upper = (pixels[at] ?? 0) * (1 - right) + (pixels[at + 1] ?? 0) * right;
        const lower =
          (pixels[at + stride] ?? 0) * (1 - right) + (pixels[at + stride + 1] ?? 0) * right;
        data[row * width + start + step] = upper * (1 - down) + lower * down + 0.5;
      }
      from = to;
    }
  }
  return { data, width, height, channels: 1 };
}

/** For each share, the grey level that so many of the pixels are darker than. */
export function findTones({ data }: Raster, shares: number[]): number[] {
  const counts = new Uint32Array(256);
  for (let index = 0; index < data.length; index++)
    counts[data[index] ?? 0] = (counts[data[index] ?? 0] ?? 0) + 1;
  return shares.map(share => {
    let seen = 0;
    return counts.findIndex(count => (seen += count) > data.length * share);
  });
}
