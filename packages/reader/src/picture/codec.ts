import sharp, { type Sharp } from 'sharp';

import { UPLOAD_LIMITS } from '@vena/core/uploads';

import { PROBLEMS, UnreadableError } from '../problems';
import type { Raster } from './raster';

/** An A4 page at about 280 dots an inch. More adds time and no accuracy. */
const WORKING_PIXELS = 8_000_000;

sharp.concurrency(1);
sharp.cache(false);

const wrap = ({ data, ...raw }: Raster): Sharp => sharp(data, { raw });

async function toGrey(picture: Sharp): Promise<Raster> {
  const { data, info } = await picture
    .flatten({ background: '#fff' })
    .toColourspace('b-w')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: 1 };
}

const refuseBroken = (): never => {
  throw new UnreadableError(PROBLEMS.brokenPicture);
};

/** Looks at the header alone, so that an oversized picture is refused before it is decoded. */
export async function checkPicture(bytes: Uint8Array): Promise<void> {
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuseBroken);
  if (width * height > UPLOAD_LIMITS.pixels) throw new UnreadableError(PROBLEMS.tooManyPixels);
}

async function decode(bytes: Uint8Array): Promise<Raster> {
  let picture = sharp(bytes, { failOn: 'error', autoOrient: true });
  const {
    compression,
    autoOrient: { width, height },
  } = await picture.metadata();
  if (compression === 'hevc') {
    // sharp reads an HEIC file's header but ships no decoder for its pixels.
    const { default: decodeHeic } = await import('heic-decode');
    const { data, ...size } = await decodeHeic({ buffer: bytes });
    picture = wrap({ data: new Uint8Array(data.buffer), ...size, channels: 4 });
  }
  const scale = Math.sqrt(WORKING_PIXELS / (width * height));
  return toGrey(scale < 1 ? picture.resize({ width: Math.ceil(width * scale) }) : picture);
}

export const decodePicture = (bytes: Uint8Array): Promise<Raster> =>
  decode(bytes).catch(refuseBroken);

export const convertToGrey = (raster: Raster): Promise<Raster> => toGrey(wrap(raster));

export const resize = (raster: Raster, width: number, height: number): Promise<Raster> =>
  toGrey(wrap(raster).resize(width, height, { fit: 'fill' }));

export const encodeJpeg = (raster: Raster): Promise<Buffer> =>
  wrap(raster).jpeg({ quality: 80 }).toBuffer();
