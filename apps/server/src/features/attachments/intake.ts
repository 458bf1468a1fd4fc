import { ApiError, LIMITS } from '@alumni/contract';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

const LONGEST_SIDE = 4096;

export interface CleanFile {
  name: string;
  mediaType: string;
  content: Buffer;
  width: number | null;
  height: number | null;
}

interface Form<Part extends string> {
  files: Record<Part, CleanFile>;
  fields: Record<string, unknown>;
}

/** Turns the image upright and drops its metadata, which may say where it was taken. */
async function redraw(
  part: string,
  original: Buffer,
): Promise<Pick<CleanFile, 'content' | 'width' | 'height'>> {
  try {
    const { data, info } = await sharp(original, { limitInputPixels: LIMITS.imagePixels, failOn: 'error' })
      .rotate()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .toBuffer({ resolveWithObject: true });
    return { content: data, width: info.width, height: info.height };
  } catch (error) {
    throw String(error).includes('pixel limit')
      ? ApiError.atField(
          'too_large',
          part,
          `This image has more than ${LIMITS.imagePixels / 1e6} million pixels. Choose a smaller one.`,
        )
      : ApiError.atField(
          'unsupported_file',
          part,
          'This image is damaged and cannot be opened. Choose another.',
        );
  }
}

/** Judges a file by its content, and names it with the extension that matches. */
async function clean(part: string, givenName: string, original: Buffer): Promise<CleanFile> {
  if (original.length === 0)
    throw ApiError.atField('unsupported_file', part, 'This file is empty. Choose another.');
  const type = await fileTypeFromBuffer(original);
  if (!type || !['jpg', 'png', 'webp', 'pdf'].includes(type.ext)) {
    const what = type ? `${type.ext.toUpperCase()} files cannot be sent.` : 'This is not an image or a PDF.';
    throw ApiError.atField('unsupported_file', part, `${what} Choose a JPEG, PNG or WebP image, or a PDF.`);
  }
  const stem = givenName.replace(/\.(jpe?g|png|webp|hei[cf]|pdf)$/i, '') || 'file';
  const drawn =
    type.ext === 'pdf' ? { content: original, width: null, height: null } : await redraw(part, original);
  return { ...drawn, name: `${stem}.${type.ext}`, mediaType: type.mime };
}

async function readParts(
  request: FastifyRequest,
): Promise<{ raw: Map<string, [string, Buffer]>; fields: Map<string, unknown> }> {
  const raw = new Map<string, [name: string, content: Buffer]>();
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') raw.set(part.fieldname, [part.filename ?? '', await part.toBuffer()]);
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    if ((error as { statusCode?: number }).statusCode) throw error;
    throw new ApiError('invalid_input', { message: 'The upload was cut short or malformed. Try again.' });
  }
  return { raw, fields };
}

/** Reads a multipart request into memory, so that an interrupted upload leaves nothing on disk. */
export async function readForm<Part extends string>(
  request: FastifyRequest,
  parts: readonly Part[],
): Promise<Form<Part>> {
  const { raw, fields } = await readParts(request);
  const files = {} as Record<Part, CleanFile>;
  for (const part of parts) {
    const given = raw.get(part);
    if (!given)
      throw ApiError.atField(
        'invalid_input',
        part,
        `Add the ${part === 'file' ? 'file' : `${part} document`}.`,
      );
    files[part] = await clean(part, ...given);
  }
  return { files, fields: Object.fromEntries(fields) };
}
