import { File } from 'expo-file-system';
import type { PickedFile } from './pickers';

export async function fileSize(uri: string): Promise<number> {
  return new File(uri).size;
}

export async function appendFile(
  form: FormData,
  part: string,
  { uri, name, type }: PickedFile,
): Promise<void> {
  // React Native streams a part of this shape from disk.
  form.append(part, { uri, name, type } as unknown as Blob);
}

/** Deletes a copy that a picker, the camera or compression left in the app's cache. */
export function discardFile(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // It has gone already, or the system will clear it with the rest of the cache.
  }
}
