import { program } from 'commander';
import { version } from '../../../package.json';
import { addAdminCommands } from './admin/commands';
import { readConfig } from './platform/config';
import { exitWithMessage } from './platform/operator-error';
import { serve } from './serve';
import { openServices } from './services';

program
  .name('alumni-match')
  .version(version)
  .description(
    'The Alumni Match server. Settings, such as DATA_DIR and DATABASE_URL, come from the environment.',
  )
  .showHelpAfterError();

program
  .command('start')
  .description('serve the API, the app and the console (the default)')
  .action(async () => void (await serve(await openServices(readConfig(process.env)))));

addAdminCommands(program);

// Commander's own default command would take a mistyped one as its argument.
const typed = process.argv.slice(2);
const whenBare = process.env.npm_lifecycle_event === 'admin' ? '--help' : 'start';
await program.parseAsync(typed.length > 0 ? typed : [whenBare], { from: 'user' }).catch(exitWithMessage);
