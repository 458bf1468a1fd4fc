import { z } from 'zod';
import { issueResetCode } from '../features/accounts/password-reset';
import { resetModeratorPassword } from '../features/moderation/password-reset';
import { jobsOf } from '../jobs';
import { withCopy } from '../platform/database/embedded';
import { OperatorError } from '../platform/operator-error';
import type { Progress } from '../platform/progress';
import type { Services } from '../services';
import { writeBackup } from './backup';
import type { Output } from './output';

/** What an operator can ask for while the service runs. */
export const orderSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('backup') }),
  z.object({ name: z.literal('maintain') }),
  z.object({ name: z.enum(['reset-password', 'reset-moderator']), email: z.string() }),
]);
export type Order = z.infer<typeof orderSchema>;

/** For a server on the embedded database. Any other backup reads the database itself. */
function backUp({ db, files, config }: Services, output: Output): Promise<string> {
  output.progress('Taking a copy of the database');
  return withCopy(db, config.dataDir, (copy) => writeBackup(db, files, output, copy));
}

async function maintain(services: Services, progress: Progress): Promise<string> {
  for (const job of [...jobsOf(services, 'minute'), ...jobsOf(services, 'night')]) {
    progress(`Running “${job.name}”`);
    await services.database.runAlone(job.name, () => job.run(services, progress));
  }
  return services.database.kind === 'embedded'
    ? 'Maintenance is done. The database files hold no deleted text.'
    : 'Maintenance is done. PostgreSQL looks after its own files.';
}

async function resetPassword({ transact }: Services, email: string, origin: string): Promise<string> {
  const code = await transact((work) => issueResetCode(work, email));
  if (!code) throw new OperatorError(`No account has the e-mail ${email}. For a moderator, add --moderator.`);
  return `Give this link to ${email} alone. It works once, within a day:\n  ${origin}/reset-password?code=${code}`;
}

async function resetModerator({ transact }: Services, email: string): Promise<string> {
  const password = await resetModeratorPassword(transact, email);
  if (!password) throw new OperatorError(`No current moderator has the e-mail ${email}.`);
  return `Give this password to ${email} alone, who should then change it in the console:\n  ${password}`;
}

/** Returns what to tell the operator. `origin` is the address that users reach. */
export function carryOut(services: Services, origin: string, order: Order, output: Output): Promise<string> {
  switch (order.name) {
    case 'backup':
      return backUp(services, output);
    case 'maintain':
      return maintain(services, output.progress);
    case 'reset-password':
      return resetPassword(services, order.email, origin);
    case 'reset-moderator':
      return resetModerator(services, order.email);
  }
}
