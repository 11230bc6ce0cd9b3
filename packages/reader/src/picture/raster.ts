/** Pixels row by row: one byte each for grey, or four with colour and alpha. */
export interface Raster {
  data: Uint8Array;
  width: number;
  height: number;
  channels: 1 | 3 | 4;
}
