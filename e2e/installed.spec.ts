import { execFile, spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import manifest from '../package.json' with { type: 'json' };
import { arrangeVisitFromNothing } from './support/core-job';
import { expect, test } from './support/fixtures';

const { name, version } = manifest;
const run = promisify(execFile);

async function pack(folder: string) {
  await run('npm', ['pack', '--pack-destination', folder]);
  return join(folder, `${name}-${version}.tgz`);
}

/** What the server prints up to the link that creates the first moderator. */
async function greetingOf(output: NodeJS.ReadableStream) {
  let greeting = '';
  for await (const [line] of on(createInterface(output), 'line', { close: ['close'] })) {
    greeting += `${line}\n`;
    if (line.includes('/console/setup')) return greeting;
  }
  throw new Error(`The server stopped after printing:\n${greeting}`);
}

test('installed into an empty folder, the package runs the core job', async ({ newWindow }) => {
  test.setTimeout(900_000);
  const cwd = await mkdtemp(join(tmpdir(), 'alumni-match-installed-'));
  await writeFile(join(cwd, 'package.json'), '{}');
  // INSTALL_FROM tries another source, such as git+file:///path/to/clone.
  const source = process.env.INSTALL_FROM ?? (await pack(cwd));
  await run('npm', ['install', '--no-audit', '--no-fund', '--prefer-offline', source], { cwd });

  const command = join(cwd, 'node_modules/.bin/alumni-match');
  const env = { PATH: process.env.PATH, PORT: '0' };
  const server = spawn(command, { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(server, 'exit');
  try {
    const greeting = await greetingOf(server.stdout);
    const [url] = /http:\/\/localhost:\d+/.exec(greeting) as RegExpExecArray;
    await arrangeVisitFromNothing({ url, greeting }, newWindow);
    const { stdout } = await run(command, ['backup', 'backup.tar.gz'], { cwd, env });
    expect(stdout).toMatch(/^Backed up \d+ records and 2 uploads/);
  } finally {
    server.kill();
    await exited;
    await rm(cwd, { recursive: true });
  }
  expect(server.exitCode).toBe(0);
});
