import { program } from 'commander';
import { version } from '../../../package.json';
import { readConfig } from './platform/config';
import { exitWithMessage } from './platform/operator-error';
import { serve } from './serve';
import { openServices } from './services';

program
  .name('alumni-match')
  .version(version)
  .description('The Alumni Match server. Settings come from the environment.');

program
  .command('start', { isDefault: true })
  .description('serve the API, the app and the console')
  .action(async () => void (await serve(await openServices(readConfig(process.env)))));

await program.parseAsync().catch(exitWithMessage);
