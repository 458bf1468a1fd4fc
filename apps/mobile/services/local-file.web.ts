import type { PickedFile } from './pickers';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function fileSize(uri: string): Promise<number> {
  return (await readBlob(uri)).size;
}

export async function appendFile(form: FormData, part: string, { uri, name }: PickedFile): Promise<void> {
  form.append(part, await readBlob(uri), name);
}

export function discardFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
