import { MAX_PHOTO_BYTES } from '@multiservice/domain';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../shared/refusal';

const MAX_PIXELS = 50_000_000;
const STORED_EDGE = 1600;
const FORMATS = ['jpeg', 'png', 'webp'];

export const UPLOAD_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 };

/** The uploaded picture as a new JPEG, which carries none of the original's metadata. */
export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file().catch(() => undefined);
  const original = await part?.toBuffer().catch(() => undefined);
  // `toBuffer` does not throw when the limit falls exactly between two chunks.
  if (part?.file.truncated)
    throw new Refusal('photo_too_large', { megabytes: MAX_PHOTO_BYTES / 2 ** 20 });
  const jpeg = original && (await reencode(original).catch(() => undefined));
  if (!jpeg) throw Refusal.of('file', 'photo_unreadable');
  return jpeg;
}

async function reencode(original: Buffer): Promise<Buffer | undefined> {
  const { default: sharp } = await import('sharp');
  const picture = sharp(original, { limitInputPixels: MAX_PIXELS });
  if (!FORMATS.includes((await picture.metadata()).format)) return undefined;
  return picture
    .rotate()
    .resize(STORED_EDGE, STORED_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();
}
