import { limits, type PhotoKind } from '@crew-meetup/shared';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { Failure } from '../failure';

const LONGEST_SIDE = 2048;

// Checked before sharp sees the bytes, since it would also parse SVG and half-read HEIC.
// eslint-disable-next-line no-control-regex
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG\r\n\x1a\n|RIFF[^]{4}WEBP)/;

// Photos wait their turn on one thread, which leaves the other cores to everyone else's requests.
const oneAtATime = pLimit(1);
sharp.concurrency(1);
sharp.cache(false);

const unreadable = (kind: PhotoKind, cause: string): Failure =>
  new Failure('photo_unreadable', {
    message: `The ${kind} photo ${cause}. Please retake it.`,
    fields: { [kind]: `This photo ${cause}` },
  });

export const photoTooLarge = (kind: string): Failure =>
  new Failure('photo_too_large', { fields: { [kind]: 'This photo is too large' } });

/** An upright JPEG with no metadata, and so no GPS position. */
export async function cleanPhoto(kind: PhotoKind, upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) throw unreadable(kind, 'is empty');
  if (!JPEG_PNG_OR_WEBP.test(upload.toString('latin1', 0, 12))) {
    throw unreadable(kind, 'isn’t a JPEG, PNG or WebP');
  }
  const damaged = (): never => {
    throw unreadable(kind, 'is damaged or cut short');
  };
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(damaged);
  if (width * height > limits.photo.pixels) throw photoTooLarge(kind);
  return oneAtATime(() =>
    image
      .autoOrient()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer()
      .catch(damaged),
  );
}
