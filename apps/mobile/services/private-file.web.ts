import type { FileLabel } from './private-file';

const DOWNLOAD_START_MS = 60_000;

/** A blob lives in memory, and goes with the tab. */
export function erasePrivateFiles(): void {}

export function holdFile(bytes: ArrayBuffer, { mediaType }: FileLabel): string {
  return URL.createObjectURL(new Blob([bytes], { type: mediaType }));
}

export async function offerFile(bytes: ArrayBuffer, label: FileLabel): Promise<void> {
  const link = Object.assign(document.createElement('a'), {
    href: holdFile(bytes, label),
    download: label.name,
  });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
