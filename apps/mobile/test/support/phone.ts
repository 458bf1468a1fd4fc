import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** The pretend phone behind the native modules. Tests set it up and read it back. */
export const phone = {
  keychain: new Map<string, string>(),
  online: true,
  networkListeners: new Set<(state: object) => void>(),
  cameraAllowed: true,
  /** What the camera and the pickers hand over next. Null is backing out. */
  nextFile: null as { uri: string; name: string; mimeType: string } | null,
  /** The pixel size that any image is read to have. */
  imageSize: { width: 4032, height: 3024 },
  savedImages: [] as { width: number; height: number; format: string }[],
  cacheFolder: '',
};

export function networkState() {
  return { isConnected: phone.online, isInternetReachable: phone.online };
}

export function resetPhone() {
  if (phone.cacheFolder) fs.rmSync(phone.cacheFolder, { recursive: true });
  phone.keychain.clear();
  Object.assign(phone, {
    online: true,
    cameraAllowed: true,
    nextFile: null,
    imageSize: { width: 4032, height: 3024 },
    savedImages: [],
    cacheFolder: '',
  });
}

export function cacheFolder() {
  return (phone.cacheFolder ||= fs.mkdtempSync(path.join(os.tmpdir(), 'phone-cache-')));
}

/** Writes a file into the app's cache, as a native module would, and returns its uri. */
export function cacheFile(bytes: Uint8Array) {
  const file = path.join(cacheFolder(), crypto.randomUUID());
  fs.writeFileSync(file, bytes);
  return pathToFileURL(file).href;
}

export function cachedFiles() {
  return phone.cacheFolder ? fs.readdirSync(phone.cacheFolder) : [];
}

export function readUri(uri: string) {
  return fs.readFileSync(fileURLToPath(uri));
}

export function samplePicture() {
  return fs.readFileSync(path.join(__dirname, '../../assets/logo.png'));
}

/** Makes the camera or a picker hand over this file next. */
export function offerFile(
  name = 'IMG_0001.HEIC',
  mimeType = 'image/heic',
  bytes: Uint8Array = samplePicture(),
) {
  phone.nextFile = { uri: cacheFile(bytes), name, mimeType };
}
