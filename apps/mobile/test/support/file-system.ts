import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { cacheFolder } from './phone';

// The parts of expo-file-system that the app uses, on a real temporary folder.

export class Directory {
  protected path: string;

  constructor(base: string | Directory, ...names: string[]) {
    this.path = path.join(typeof base === 'string' ? fileURLToPath(base) : base.path, ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Directory {
  get size() {
    return fs.statSync(this.path).size;
  }
  create({ intermediates = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  write(bytes: Uint8Array) {
    fs.writeFileSync(this.path, bytes);
  }
}

export const Paths = {
  get cache() {
    return new Directory(pathToFileURL(cacheFolder()).href);
  },
};
