import { resolve } from 'node:path';
import { email as emailSchema } from '@alumni/contract';
import type { Command } from 'commander';
import { readConfig } from '../platform/config';
import { OperatorError } from '../platform/operator-error';
import { saveBackup } from './backup-file';
import type { Order } from './orders';
import { type Output, printedProgress } from './output';
import { runOrder, runRestore } from './run';

/** `npm run` moves to the project's root, and leaves word of where the user was. */
function whereTyped(file: string): string {
  const typedIn = process.env.npm_lifecycle_event === 'admin' ? process.env.INIT_CWD : undefined;
  return resolve(typedIn ?? '', file);
}

function run(order: Order, write: Output['write'] = async () => undefined): Promise<string> {
  return runOrder(readConfig(process.env), order, { progress: printedProgress(), write });
}

export function addAdminCommands(program: Command): void {
  program
    .command('backup')
    .description('write all records and uploads to a file that only you can read')
    .argument('<file>', 'such as backup.tar.gz; an earlier one is replaced once the new one is whole')
    .action(async (typed: string) => {
      // Exiting, unlike dying of the signal, removes the partial file.
      for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
      const file = whereTyped(typed);
      console.log(`${await saveBackup(file, (write) => run({ name: 'backup' }, write))}\n  ${file}`);
    });

  program
    .command('restore')
    .description('load a backup into either kind of database; stop the server first')
    .argument('<file>', 'a backup from this release or an earlier one')
    .option('--replace', 'erase the records and uploads that are there now')
    .action(async (typed: string, { replace = false }: { replace?: boolean }) =>
      console.log(await runRestore(readConfig(process.env), whereTyped(typed), replace, printedProgress())),
    );

  program
    .command('maintain')
    .description("do the nightly work now, which erases deleted text from the embedded database's files")
    .action(async () => console.log(await run({ name: 'maintain' })));

  program
    .command('reset-password')
    .description('print a one-time link with which a user chooses a new password')
    .argument('<email>', 'the address that they sign in with')
    .option('--moderator', 'give a moderator a new random password instead, and sign them out')
    .action(async (typed: string, { moderator }: { moderator?: boolean }) => {
      const { data: email } = emailSchema.safeParse(typed);
      if (!email) throw new OperatorError(`${typed} is not an e-mail address.`);
      console.log(await run({ name: moderator ? 'reset-moderator' : 'reset-password', email }));
    });
}
