// Starts the server and Expo so that a phone on the same network reaches both.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { EXPO_CLI, EXPO_OFFLINE, ROOT } from './expo';

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
const origin = process.env.PUBLIC_URL || (lanAddress && `http://${lanAddress}:${process.env.PORT || 4000}`);
if (!origin) {
  console.error('This computer is on no network. Join the one that the phone is on.');
  process.exit(1);
}

const children = [
  spawn(process.execPath, [join(ROOT, 'apps/server/dist/cli.js'), 'start'], {
    env: { HOST: '0.0.0.0', ...process.env, PUBLIC_URL: origin },
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  // Without --clear, Expo would keep the server address of an earlier run.
  spawn(process.execPath, [EXPO_CLI, 'start', '--clear'], {
    cwd: join(ROOT, 'apps/mobile'),
    env: {
      ...process.env,
      ...EXPO_OFFLINE,
      EXPO_PUBLIC_API_BASE_URL: origin,
      REACT_NATIVE_PACKAGER_HOSTNAME: new URL(origin).hostname,
    },
    stdio: 'inherit',
  }),
];

function stopBoth(code: number | null): void {
  process.exitCode ??= code ?? 0;
  for (const child of children) child.kill();
}
for (const child of children) child.once('exit', stopBoth);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stopBoth(0));
