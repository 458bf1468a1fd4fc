// The built server as real processes, with no test controls, as an operator runs it.
import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { type ApiClient, createApiClient, type Routes } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import { vi } from 'vitest';
import { lockFolder } from '../src/platform/folder-lock';
import { documentsForm } from './files';
import { freshPostgresUrl, temporaryFolder } from './server';
import { type Actor, PASSWORD, World } from './world';

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const CLI = join(ROOT, 'apps', 'server', 'dist', 'cli.js');

export const PATIENCE = { timeout: 90_000, interval: 10 };

export type Settings = { DATA_DIR: string; DATABASE_URL?: string };

/** An empty service, on PostgreSQL if the run has it. */
export async function freshSettings(): Promise<Settings> {
  return { DATA_DIR: temporaryFolder(), DATABASE_URL: await freshPostgresUrl() };
}

let built: Promise<unknown> | undefined;

/** Test workers take turns, and the later ones find the build up to date. */
async function buildOnce() {
  const unlock = await vi.waitFor(
    () => lockFolder(join(process.env.TEST_RUN_FOLDER ?? '', 'build')),
    PATIENCE,
  );
  const build = ['--import', 'tsx', join('scripts', 'build.ts'), 'server'];
  await promisify(execFile)(process.execPath, build, { cwd: ROOT }).finally(unlock);
}

async function launch(settings: Settings, [program, ...given]: string[]) {
  await (built ??= buildOnce());
  // The settings of whoever runs the tests must not reach the server.
  const system = Object.entries(process.env).filter(([name]) => /^(PATH|HOME|SystemRoot)$/i.test(name));
  const env = { ...Object.fromEntries(system), PORT: '0', RATE_LIMIT: '1000000', ...settings };
  const child = spawn(program, given, { cwd: ROOT, env, stdio: ['ignore', 'pipe', 'pipe'] });
  const printed = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr'] as const)
    child[stream].setEncoding('utf8').on('data', (text) => (printed[stream] += text));
  return { child, printed, exited: once(child, 'close').then(([code]) => code as number | null) };
}

export async function admin(settings: Settings, ...given: string[]) {
  const { printed, exited } = await launch(settings, [process.execPath, CLI, ...given]);
  return { code: await exited, ...printed };
}

export class ServerProcess {
  /** It changes at each start. */
  url = '';
  printed = { stdout: '', stderr: '' };
  exited?: Promise<number | null>;
  moderatorToken: string | null = null;
  private child?: ChildProcess;

  constructor(readonly settings: Settings) {}

  get world() {
    return new World(this.url);
  }

  async start(command = [process.execPath, CLI, 'start']) {
    const { child, printed, exited } = await launch(this.settings, command);
    Object.assign(this, { child, printed, exited });
    await vi.waitUntil(() => {
      if (child.exitCode !== null) throw new Error(`The server did not start: ${printed.stderr}`);
      return printed.stdout.includes('/openapi.json');
    }, PATIENCE);
    this.url = `http://127.0.0.1:${/localhost:(\d+)/.exec(printed.stdout)?.[1]}`;
    return this;
  }

  /** Resolves with the exit code. */
  stop(signal: NodeJS.Signals = 'SIGTERM') {
    this.child?.kill(signal);
    return this.exited;
  }

  /** This user's calls, to wherever the server now listens. */
  callAs({ token }: Pick<Actor, 'token'>): ApiClient<Routes> {
    return (name, ...input) => this.world.client(token)(name, ...input);
  }

  /** The first moderator, made by the printed link. */
  async moderator() {
    const call = createApiClient(consoleRoutes, { baseUrl: this.url, token: () => this.moderatorToken });
    const code = /setup#(\S+)/.exec(this.printed.stdout)?.[1] ?? '';
    const body = { code, name: 'Mika Ito', email: 'mika@example.com', password: PASSWORD };
    this.moderatorToken ??= (await call('createFirstModerator', { body })).token;
    return call;
  }

  /** A new student's talk with a new worker, whose documents a moderator has approved. */
  async talk() {
    const moderator = await this.moderator();
    const worker = await this.world.unverifiedWorker();
    await worker.call('submitVerification', { form: await documentsForm() });
    const [{ id }] = (await moderator('listSubmissions')).items;
    await moderator('approve', { params: { id }, body: {} });
    return this.world.talk({ worker });
  }
}

/** Every message of a thread, oldest first. */
export async function wholeThread(call: ApiClient<Routes>, id: string) {
  let page = await call('listMessages', { params: { id }, query: { limit: 100 } });
  const messages = page.items;
  while (page.hasMore) {
    page = await call('listMessages', { params: { id }, query: { limit: 100, before: messages[0].sentAt } });
    messages.unshift(...page.items);
  }
  return messages;
}
