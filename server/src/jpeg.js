import sharp from 'sharp';
import { ApiError } from './errors.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAXIMUM_PIXEL_COUNT = 50_000_000;

function rejectUnreadableImage(cause) {
  throw new ApiError('invalid_photo', { cause });
}

/** Re-encodes a JPEG upright and without metadata, which may hold GPS coordinates. */
export async function sanitizeJpeg(content) {
  // Checked first, so that no other image decoder ever sees an upload.
  if (!Buffer.isBuffer(content) || !content.subarray(0, 3).equals(JPEG_SIGNATURE)) {
    throw new ApiError('invalid_photo');
  }
  // sharp's default also fails on decoder warnings, which intact camera files can raise.
  const image = sharp(content, { failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectUnreadableImage);
  if (width * height > MAXIMUM_PIXEL_COUNT) throw new ApiError('photo_too_many_pixels');
  return image.autoOrient().jpeg({ quality: 90 }).toBuffer().catch(rejectUnreadableImage);
}
