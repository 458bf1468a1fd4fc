import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, from PATH or where Debian keeps them, if they are installed. */
export function postgresPrograms(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  return [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.sort((a, b) => Number(b) - Number(a)).map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((folder) => existsSync(join(folder, 'initdb')));
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function clusterOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

export interface PostgresCluster {
  /** Of its empty `postgres` database. */
  url: string;
  /** `immediate` is a crash, which the next start recovers from. */
  stop(mode?: 'fast' | 'immediate'): Promise<void>;
  start(): Promise<void>;
  /** Stops it and deletes its files. This also happens when the process exits. */
  remove(): void;
}

/** A PostgreSQL server of the caller's own, on loopback, with durable commits and any further settings. */
export async function startPostgresCluster(settings: Record<string, string> = {}): Promise<PostgresCluster> {
  const programs = postgresPrograms();
  if (!programs) throw new Error('PostgreSQL is not installed: initdb is not on PATH.');
  const folder = mkdtempSync(join(tmpdir(), 'alumni-match-postgres-'));
  const owner = clusterOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const asOwner = { ...owner, cwd: folder };
  const run = async (program: string, ...given: string[]): Promise<void> =>
    void (await promisify(execFile)(join(programs, program), ['-D', folder, ...given], asOwner));

  const port = await freePort();
  const flags = Object.entries({
    listen_addresses: '127.0.0.1',
    port,
    unix_socket_directories: '',
    ...settings,
  })
    .map(([name, value]) => `-c ${name}='${value}'`)
    .join(' ');
  const start = (): Promise<void> => run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', flags, 'start');

  function remove(): void {
    process.off('exit', remove);
    if (existsSync(join(folder, 'postmaster.pid')))
      execFileSync(join(programs ?? '', 'pg_ctl'), ['-s', '-D', folder, '-m', 'immediate', 'stop'], asOwner);
    rmSync(folder, { recursive: true, force: true });
  }
  process.on('exit', remove);

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop: (mode = 'fast') => run('pg_ctl', '-w', '-m', mode, 'stop'),
    remove,
  };
}
