import { fileURLToPath } from 'node:url';

// This file and the built server each lie one folder below apps/server, so these hold for both.
const fromHere = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export const PATHS = {
  migrations: fromHere('../migrations'),
  databaseThread: fromHere('database-thread.js'),
  acrossThread: fromHere('across-thread.js'),
  app: fromHere('../../mobile/dist'),
  console: fromHere('../../console/dist'),
};
