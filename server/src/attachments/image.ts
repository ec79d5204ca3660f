import type { Attachment } from '@hqms/domain/attachments';
import { Refusal } from '@hqms/domain/errors';
import { LIMITS } from '@hqms/domain/records';

export interface CleanPhoto {
  mime: Attachment['mime'];
  full: Buffer;
  /** Always a JPEG. */
  thumb: Buffer;
}

const SIGNATURES = { jpeg: Buffer.from('ffd8ff', 'hex'), png: Buffer.from('89504e470d0a1a0a', 'hex') };
const FORMATS = ['jpeg', 'png'] as const;
const THUMB_SIDE = 320;
const LARGE_PIXELS = 16_000_000;

let largePhotos: Promise<unknown> = Promise.resolve();

/** A progressive or interlaced photo is decoded whole, which for a large one takes hundreds of megabytes. */
function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const done = largePhotos.then(work);
  largePhotos = done.catch(() => undefined);
  return done;
}

/** Decodes the whole photo, turns it upright and writes it again without its location or other metadata. */
export async function cleanPhoto(bytes: Buffer): Promise<CleanPhoto> {
  // sharp reads many more formats, SVG among them, and must not be handed those at all.
  const format = FORMATS.find((one) => SIGNATURES[one].equals(bytes.subarray(0, SIGNATURES[one].length)));
  if (!format) throw new Refusal('notAPhoto');
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const damaged = (): never => {
    throw new Refusal('damagedPhoto');
  };
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' }).autoOrient();
  const { width, height } = await image.metadata().catch(damaged);
  const max = LIMITS.photoMegapixels;
  if (width * height > max * 1_000_000) throw new Refusal('tooManyPixels', { params: { max } });

  const small = image.clone().resize(THUMB_SIDE, THUMB_SIDE, { fit: 'inside', withoutEnlargement: true });
  // Optimised coding would hold the whole photo in memory, to save a few percent of its size.
  const full = format === 'jpeg' ? image.jpeg({ quality: 88, optimiseCoding: false }) : image.png();
  const encode = async (): Promise<CleanPhoto> => ({
    mime: `image/${format}`,
    full: await full.toBuffer(),
    thumb: await small.flatten({ background: 'white' }).jpeg().toBuffer(),
  });
  return (width * height > LARGE_PIXELS ? inTurn(encode) : encode()).catch(damaged);
}
