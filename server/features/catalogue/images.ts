import sharp from 'sharp';

import type { UploadedImage } from '../../../contract/catalogue';
import type { ServerContext } from '../../context';
import { HttpError, requireFound } from '../../http/httpError';
import type { ResponseWriter } from '../../http/route';
import { requireSchoolId, type Caller } from '../accounts/caller';

const ACCEPTED_FORMATS = ['png', 'jpeg', 'webp', 'gif'];
const STORED_SIZE = 288;
const MAX_MEGAPIXELS = 50;

export function getImageUrls(id: string): UploadedImage {
  return { id, imageUrl: `/api/images/${id}`, stillUrl: `/api/images/${id}/still` };
}

/** Stores an upload re-encoded as WebP, which proves that it decodes and drops its metadata. */
export async function saveImage(
  context: ServerContext,
  admin: Caller,
  upload: Buffer,
): Promise<UploadedImage> {
  const encodings = await encodeImage(upload).catch(() => {
    const message = `Choose a PNG, JPEG, WebP or GIF picture of up to ${MAX_MEGAPIXELS} megapixels. This file couldn't be opened as one.`;
    throw new HttpError(400, 'invalid_image', message);
  });
  const { id } = await context.models.Image.create({
    ...encodings,
    schoolId: requireSchoolId(admin),
    createdAt: context.now(),
  });
  return getImageUrls(id);
}

export async function loadImageResponse(
  context: ServerContext,
  imageId: string,
  variant: 'full' | 'still',
): Promise<ResponseWriter> {
  const { content, stillContent } = requireFound(await context.models.Image.findByPk(imageId));
  return (response) =>
    response
      .type('webp')
      .set('Cache-Control', 'public, max-age=31536000, immutable')
      .end(variant === 'still' ? (stillContent ?? content) : content);
}

async function encodeImage(
  upload: Buffer,
): Promise<{ content: Buffer; stillContent: Buffer | null }> {
  const { format, pages = 1 } = await sharp(upload).metadata();
  if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`Unsupported image format: ${format}`);

  const encodeWebp = (animated: boolean): Promise<Buffer> =>
    sharp(upload, { animated, autoOrient: true, limitInputPixels: MAX_MEGAPIXELS * 1e6 })
      .resize(STORED_SIZE, STORED_SIZE)
      .webp()
      .toBuffer();
  return {
    content: await encodeWebp(pages > 1),
    stillContent: pages > 1 ? await encodeWebp(false) : null,
  };
}
