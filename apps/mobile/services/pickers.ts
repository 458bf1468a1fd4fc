import { ApiError, LIMITS } from '@alumni/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { appendFile, discardFile, fileSize } from './local-file';

export interface PickedFile {
  uri: string;
  name: string;
  type: string;
}

/** Enough to read the small print of an A4 sheet. */
const LONGEST_SIDE = 2200;
const PDF = 'application/pdf';

async function withinLimit(file: PickedFile): Promise<PickedFile> {
  if ((await fileSize(file.uri)) <= LIMITS.fileBytes) return file;
  discardFile(file.uri);
  throw new ApiError('too_large', { message: `Choose a file of ${LIMITS.fileBytes / 2 ** 20} MB or less.` });
}

async function reencode(uri: string, format: SaveFormat): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const scale = LONGEST_SIDE / Math.max(image.width, image.height);
  // Resizing would also enlarge a small image.
  if (scale < 1) {
    const size = { width: Math.ceil(image.width * scale), height: Math.ceil(image.height * scale) };
    image.release();
    image = await context.resize(size).renderAsync();
  }
  const saved = await image.saveAsync({ format, compress: 0.8 });
  image.release();
  context.release();
  return saved.uri;
}

/** Shrinks an image, and always re-encodes it, which turns HEIC into JPEG and drops the location. */
export async function compressImage({ uri, name, type }: PickedFile): Promise<PickedFile> {
  // As a JPEG, a PNG's transparent paper would turn black.
  const [format, extension] = type === 'image/png' ? [SaveFormat.PNG, 'png'] : [SaveFormat.JPEG, 'jpg'];
  const compressed = await reencode(uri, format)
    .catch(() => {
      throw new ApiError('unsupported_file', {
        message: 'This image could not be read. Choose a JPEG, PNG or WebP image.',
      });
    })
    .finally(() => discardFile(uri));
  return withinLimit({
    uri: compressed,
    name: `${name.replace(/\.\w+$/, '')}.${extension}`,
    type: `image/${format}`,
  });
}

/** The system's photo picker, which needs no permission. Null if the user backs out. */
export async function pickPhoto(): Promise<PickedFile | null> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0];
  if (!asset) return null;
  return compressImage({ uri: asset.uri, name: asset.fileName ?? 'photo', type: asset.mimeType ?? '' });
}

/** The system's file picker, for an image or, if allowed, a PDF. Null if the user backs out. */
export async function pickFile({ pdf }: { pdf: boolean }): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: pdf ? ['image/*', PDF] : 'image/*' })).assets?.[0];
  if (!asset) return null;
  const file = { uri: asset.uri, name: asset.name, type: asset.mimeType ?? '' };
  return pdf && file.type === PDF ? withinLimit(file) : compressImage(file);
}

/** The `form` of a multipart route. */
export async function uploadForm(
  files: Record<string, PickedFile>,
  fields: Record<string, string | boolean> = {},
): Promise<FormData> {
  const form = new FormData();
  for (const [part, value] of Object.entries(fields)) form.append(part, String(value));
  for (const [part, file] of Object.entries(files)) await appendFile(form, part, file);
  return form;
}
