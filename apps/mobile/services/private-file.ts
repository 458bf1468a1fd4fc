import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onSessionEnd } from '@/lib/session';
import { newClientId } from '@/utils/client-id';

export interface FileLabel {
  name: string;
  mediaType: string;
}

const folder = (): Directory => new Directory(Paths.cache, 'private');

/** A shared file has to outlive the share sheet, so what is left goes at the next start or sign-out. */
export function erasePrivateFiles(): void {
  if (folder().exists) folder().delete();
}
onSessionEnd(erasePrivateFiles);

/** Someone else chose the name, so it may hold path characters or be too long for the disk. */
function safeName(name: string): string {
  return [...name.replace(/[\0- /\\:*?"<>|%#[\]{}^`]|^\.+/g, '_')].slice(-60).join('');
}

/** Keeps fetched bytes where only this app can read them, and returns their address for `discardFile`. */
export function holdFile(bytes: ArrayBuffer, { name }: FileLabel): string {
  const file = new File(folder(), newClientId(), safeName(name));
  file.create({ intermediates: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}

/** Hands a file to the system, which offers to open, save or share it. */
export async function offerFile(bytes: ArrayBuffer, label: FileLabel): Promise<void> {
  await shareAsync(holdFile(bytes, label), { mimeType: label.mediaType, dialogTitle: label.name });
}
