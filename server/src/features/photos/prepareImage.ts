import { fieldRefusal, LIMITS, type PhotoSize } from '@tierwalk/domain';
import type { Sharp } from 'sharp';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const THUMB_LONG_SIDE = 480;

interface PreparedImage {
  sizes: Record<PhotoSize, Buffer>;
  width: number;
  height: number;
}

/** sharp is loaded on first use, and runs without its cache or extra threads, to keep the server small. */
async function open(bytes: Buffer): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  // Its own limit would make an image that is too large read as a broken one.
  return sharp(bytes, { autoOrient: true, limitInputPixels: false });
}

function within(image: Sharp, longSide: number): Sharp {
  return image.resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true }).jpeg({ quality: 82 });
}

function refuseAsBroken(): never {
  throw fieldRefusal('photo_broken', 'file');
}

/** Decodes an upload and encodes it anew: upright, within the size limit, and without its location or other metadata. */
export async function prepareImage(bytes: Buffer): Promise<PreparedImage> {
  if (!bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) throw fieldRefusal('photo_not_jpeg', 'file');
  const image = await open(bytes);
  const header = await image.metadata().catch(refuseAsBroken);
  if (header.width * header.height > LIMITS.photoPixels) {
    const limit = `${LIMITS.photoPixels / 1_000_000} megapixels`;
    throw fieldRefusal('too_large', 'file', `A photo may have at most ${limit}. Make it smaller first.`);
  }
  const { data: full, info } = await within(image, LIMITS.photoLongSide)
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsBroken);
  const thumb = await within(await open(full), THUMB_LONG_SIDE).toBuffer();
  return { sizes: { full, thumb }, width: info.width, height: info.height };
}
