import { buffer } from 'node:stream/consumers';
import { ApiError, LIMITS } from '@alumni/contract';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

// By area and not by side, so that a long screenshot stays legible.
const PIXELS_KEPT = 4096 * 3072;

const ADVICE: [kinds: string[], advice: string][] = [
  [['docx', 'xlsx', 'pptx', 'cfb', 'odt', 'rtf'], 'Office documents cannot be sent. Save it as a PDF first.'],
  [['heic', 'avif'], 'HEIC and AVIF photos cannot be sent. Save it as a JPEG, or take a screenshot of it.'],
];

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
    const image = sharp(original, { limitInputPixels: LIMITS.imagePixels, failOn: 'error' });
    const { width, height } = await image.metadata();
    const scale = Math.sqrt(PIXELS_KEPT / (width * height));
    const side = Math.floor(Math.max(width, height) * scale);
    image.rotate();
    if (scale < 1) image.resize(side, side, { fit: 'inside' });
    const { data, info } = await image.toBuffer({ resolveWithObject: true });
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

function explainRefusal(kind: string | undefined): string {
  const advice = ADVICE.find(([kinds]) => kind && kinds.includes(kind))?.[1];
  const what = kind ? `${kind.toUpperCase()} files cannot be sent.` : 'This is not an image or a PDF.';
  return advice ?? `${what} Choose a JPEG, PNG or WebP image, or a PDF.`;
}

/** React Native percent-encodes a file's name. A browser leaves it alone, so its "100%.pdf" does not decode. */
function decodeName(given: string): string {
  try {
    return decodeURIComponent(given);
  } catch {
    return given;
  }
}

/** Judges a file by its content, and names it with the extension that matches. */
async function clean(part: string, givenName: string, original: Buffer): Promise<CleanFile> {
  if (original.length === 0)
    throw ApiError.atField('unsupported_file', part, 'This file is empty. Choose another.');
  const type = await fileTypeFromBuffer(original);
  if (!type || !['jpg', 'png', 'webp', 'pdf'].includes(type.ext))
    throw ApiError.atField('unsupported_file', part, explainRefusal(type?.ext));
  const name = decodeName(givenName).trim();
  const stem = name.replace(/\.(jpe?g|jfif|png|webp|hei[cf]|pdf)$/i, '') || 'file';
  const drawn =
    type.ext === 'pdf' ? { content: original, width: null, height: null } : await redraw(part, original);
  return { ...drawn, name: `${stem}.${type.ext}`, mediaType: type.mime };
}

/** Stops at the limit, where the plugin's own `toBuffer` would wait for the file's end. */
function readFile({ fieldname, file }: MultipartFile): Promise<Buffer> {
  const tooLarge = `This file is larger than ${LIMITS.fileBytes / 1024 / 1024} MB. Choose a smaller one.`;
  return new Promise((resolve, reject) => {
    file.once('limit', () => reject(ApiError.atField('too_large', fieldname, tooLarge)));
    buffer(file).then(resolve, reject);
  });
}

async function readParts(
  request: FastifyRequest,
): Promise<{ raw: Map<string, [string, Buffer]>; fields: Map<string, unknown> }> {
  const raw = new Map<string, [name: string, content: Buffer]>();
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') raw.set(part.fieldname, [part.filename ?? '', await readFile(part)]);
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    if (error instanceof ApiError || (error as { statusCode?: number }).statusCode) throw error;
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
  const cleaning = parts.map(async (part) => {
    const given = raw.get(part);
    if (given) return [part, await clean(part, ...given)] as const;
    throw ApiError.atField(
      'invalid_input',
      part,
      `Add the ${part === 'file' ? 'file' : `${part} document`}.`,
    );
  });
  // Redrawn side by side, while the fault reported is always the first in the form.
  await Promise.allSettled(cleaning);
  const files = Object.fromEntries(await Promise.all(cleaning)) as Record<Part, CleanFile>;
  return { files, fields: Object.fromEntries(fields) };
}
