// Builds the parts named on the command line, or all of them, skipping any whose sources have not changed.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { build as bundle } from 'esbuild';
import { dependencies } from '../package.json';
import { EXPO_CLI, EXPO_OFFLINE, ROOT } from './expo';

const NOT_SOURCE = /^(node_modules|dist|test|data|\..*|expo-env\.d\.ts|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

function filesIn(folder: string, skip?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skip?.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesIn(join(folder, entry.name), skip) : [join(folder, entry.name)],
    );
}

function stampOf(folder: string): string {
  const hash = createHash('sha256');
  const sources = [folder, join(ROOT, 'packages'), join(ROOT, 'scripts')].flatMap((from) =>
    filesIn(from, NOT_SOURCE),
  );
  for (const file of [...sources, join(ROOT, 'package-lock.json')])
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** The server sends these copies as they are, instead of compressing on each request. */
function precompress(folder: string): void {
  for (const file of filesIn(folder).filter((name) => /\.(js|css|html|ttf|svg)$/.test(name))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}

const BUILDERS: Record<string, (folder: string) => Promise<void>> = {
  async server(folder) {
    await bundle({
      entryPoints: {
        cli: join(folder, 'src/cli.ts'),
        'database-thread': join(folder, 'src/platform/database/thread.ts'),
        'across-thread': join(folder, 'src/features/screening/across-thread.ts'),
      },
      outdir: join(folder, 'dist'),
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      // The root's dependencies carry native code or WebAssembly, which cannot be bundled.
      external: [...Object.keys(dependencies), 'pg-native'],
      banner: {
        js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
      },
      logLevel: 'warning',
    });
  },

  async console(folder) {
    const vite = await import('vite');
    await vite.build({ root: folder, logLevel: 'error' });
    precompress(join(folder, 'dist'));
  },

  async mobile(folder) {
    execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web', '--clear'], {
      cwd: folder,
      // The web build talks to the server that serves it, and --clear drops any address cached for a phone.
      env: { ...process.env, ...EXPO_OFFLINE, NODE_ENV: 'production', EXPO_PUBLIC_API_BASE_URL: '' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    precompress(join(folder, 'dist'));
  },
};

const wanted = process.argv.slice(2);
for (const [name, builder] of Object.entries(BUILDERS)) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  const folder = join(ROOT, 'apps', name);
  const stampFile = join(folder, 'dist', '.stamp');
  const stamp = stampOf(folder);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) continue;
  console.error(`Building apps/${name}…`);
  await builder(folder);
  writeFileSync(stampFile, stamp);
}
