import pLimit from 'p-limit';
import sharp from 'sharp';
import { withBusinessLock } from '../../db/business-lock.ts';
import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/errors.ts';
import { replacePhoto } from './repository.ts';

const MAX_INPUT_PIXEL_COUNT = 50_000_000;
const MAX_OUTPUT_SIDE_PX = 1600;

// Uploads are untrusted, so libvips may decode only these three formats.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
  ],
});
// Each upload is decoded once, so the operation cache would only hold memory.
sharp.cache(false);

/** Decoding takes tens of megabytes, so uploads take turns. */
const limitEncoding = pLimit(1);

/** Returns the new photo's id. */
export async function savePhoto(
  db: Database,
  businessId: string,
  imageBase64: string,
): Promise<string | null> {
  const image = await limitEncoding(() =>
    encodePhoto(Buffer.from(imageBase64, 'base64')),
  );
  return withBusinessLock(db, businessId, (transaction) =>
    replacePhoto(transaction, businessId, image),
  );
}

export async function removePhoto(
  db: Database,
  businessId: string,
): Promise<void> {
  await withBusinessLock(db, businessId, (transaction) =>
    replacePhoto(transaction, businessId, null),
  );
}

/** An upright JPEG. sharp drops all metadata, the GPS position included. */
async function encodePhoto(input: Buffer): Promise<Buffer> {
  try {
    return await sharp(input, { limitInputPixels: MAX_INPUT_PIXEL_COUNT })
      .autoOrient()
      .resize(MAX_OUTPUT_SIDE_PX, MAX_OUTPUT_SIDE_PX, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch (error) {
    throw new ApiError(
      'invalid_image',
      `imageBase64 must be a JPEG, PNG or WebP file of at most ${MAX_INPUT_PIXEL_COUNT} pixels: ${(error as Error).message}`,
    );
  }
}
