import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createChecker, refusingEntries, type Surface } from '../src';
import { DEFAULT_LIST } from '../src/server';
import { packagePath, readCareerTalk } from './lib/rows';

/** Runs the client's checker on a Hermes VM, compiled as the app compiles it, and compares its findings with Node's. */

const VM_FOLDERS: Record<string, string> = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
  'win32 x64': 'win64-bin',
};
const vmFolder = VM_FOLDERS[`${process.platform} ${process.arch}`];
if (!vmFolder) {
  console.error(`hermes-engine-cli has no VM for ${process.platform} on ${process.arch}.`);
  process.exit(2);
}
const vm = join(
  dirname(createRequire(import.meta.url).resolve('hermes-engine-cli/package.json')),
  vmFolder,
  'hermes',
);

const entries = refusingEntries(DEFAULT_LIST);
const cases = [
  ...readCareerTalk('train').map(({ text }): [string, Surface] => [text, 'message']),
  ...entries.map(({ text }): [string, Surface] => [`ｙｏｕ ${[...text].join('\u200b')} 👨‍👩‍👧`, 'post']),
  ...['My h0me', 'ｶﾗｵｹ館', 'Homewood Cafe', 'Hôtel Okura', '𝐤𝐚𝐫𝐚𝐨𝐤𝐞'].map((text): [string, Surface] => [
    text,
    'visit',
  ]),
];

const bundle = buildSync({
  stdin: {
    resolveDir: packagePath('src'),
    contents: `
      import { createChecker } from './index';
      const checker = createChecker(${JSON.stringify(entries)});
      for (const [text, surface] of ${JSON.stringify(cases)}) print(JSON.stringify(checker.check(text, surface)));`,
  },
  bundle: true,
  write: false,
});
const compiled = transformSync(bundle.outputFiles[0]?.text ?? '', {
  filename: 'checker.js',
  sourceType: 'script',
  presets: [['babel-preset-expo', { enableBabelRuntime: false }]],
  caller: { name: 'metro', platform: 'android', engine: 'hermes' } as { name: string },
  configFile: false,
  compact: true,
});

const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
try {
  writeFileSync(join(folder, 'checker.js'), compiled?.code ?? '');
  const answers = execFileSync(vm, ['-w', join(folder, 'checker.js')], {
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
  }).split(/\r?\n/);
  const checker = createChecker(entries);
  const differing = cases.filter(
    ([text, surface], index) => answers[index] !== JSON.stringify(checker.check(text, surface)),
  );
  for (const [text] of differing.slice(0, 10)) console.error(`Differs: ${text}`);
  const refused = answers.filter((answer) => answer.includes('"refuse"')).length;
  console.log(
    `Hermes and Node agree on ${cases.length - differing.length} of ${cases.length} texts; Hermes refused ${refused}.`,
  );
  process.exitCode = differing.length > 0 ? 1 : 0;
} finally {
  rmSync(folder, { recursive: true });
}
