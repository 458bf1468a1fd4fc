import type { Job } from '../../feature';
import { embeddedFolder } from '../../platform/database/embedded';
import { rewriteFiles, vacuumWhatChanged } from '../../platform/database/vacuum';

/** What a PostgreSQL server's background processes would do. They run after the jobs that delete things. */
export const EMBEDDED_UPKEEP: Job[] = [
  { name: 'vacuum and checkpoint', every: 'minute', run: ({ db }) => vacuumWhatChanged(db) },
  {
    name: 'erase deleted text from the database files',
    every: 'night',
    run: ({ db, config }, progress) => rewriteFiles(db, embeddedFolder(config.dataDir), progress),
  },
];
