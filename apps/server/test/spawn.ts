import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/**
 * Starts standalone.ts. With no flag it is the in-memory fake of the screen tests;
 * with `--on-disk` it is the server of the browser tests.
 */
export async function spawnTestServer(repositoryRoot: string, ...flags: ('--on-disk' | '--demo')[]) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', join('apps', 'server', 'test', 'standalone.ts'), ...flags],
    {
      cwd: repositoryRoot,
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  const [line] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exited.then(() => Promise.reject(new Error('The test server did not start.'))),
  ]);
  const { url, greeting } = JSON.parse(line) as { url: string; greeting: string };
  return {
    url,
    /** What a start prints for the operator, such as the link that creates the first moderator. */
    greeting,
    async stop() {
      child.stdin.end();
      await exited;
    },
  };
}
