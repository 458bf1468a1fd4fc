import { createApiClient } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { columnsHolding, filesHolding, placesWithout, tablesWithRows } from '../../../test/catalogue';
import {
  liveAlone,
  type Marked,
  markedRecruiter,
  markedStudent,
  meet,
  type Moderator,
} from '../../../test/full-life';
import { codeOf } from '../../../test/refusal';
import { sharedServer, startTestServer, type TestServer } from '../../../test/server';
import { connect } from '../../../test/socket';
import { PASSWORD } from '../../../test/world';
import { runJobs } from '../../jobs';
import { firstModeratorLink } from '../moderation/sign-in';

/** These say nothing of any user. Every other table needs a row from test/full-life.ts. */
const SERVICE_TABLES = ['database_identity', 'job_runs', 'moderator_sessions', 'moderators', 'setup_codes'];
const aboutUsers = (places: string[]) => places.filter((place) => !SERVICE_TABLES.includes(place));

async function firstModerator({ url, services }: TestServer) {
  const consoleAs = (token: string | null) =>
    createApiClient(consoleRoutes, { baseUrl: url, token: () => token });
  const code = (await firstModeratorLink(services, url))?.split('#')[1] ?? '';
  const body = { code, name: 'Mod', email: 'mod@example.com', password: PASSWORD };
  return consoleAs((await consoleAs(null)('createFirstModerator', { body })).token);
}

const tracesOf = ({ id, email, mark }: Marked) => [id, email, mark];

test.each([
  ['its owner', (user: Marked) => user.call('deleteAccount')],
  [
    'a moderator',
    ({ id, mark }: Marked, moderator: Moderator) =>
      moderator('penalise', { params: { id }, body: { penalty: 'delete', reason: `About ${mark}` } }),
  ],
])('an account deleted by %s leaves no trace in any table or file', async (_who, erase) => {
  const server = await startTestServer({ onDisk: true });
  onTestFinished(server.close);
  const { db, files, config } = server.services;
  const [student, stayingStudent] = [await markedStudent(server), await markedStudent(server)];
  const [worker, stayingWorker] = [await markedRecruiter(server), await markedRecruiter(server)];
  const threadId = await meet(server, student, stayingWorker);
  await meet(server, stayingStudent, worker);
  await meet(server, student, worker);
  const moderator = await firstModerator(server);
  await liveAlone(server, moderator, student, stayingStudent);
  await liveAlone(server, moderator, worker, stayingWorker);
  // Wrong passwords are counted under a digest of the e-mail, with no foreign key.
  expect(aboutUsers(await placesWithout(db, [student.id, worker.id]))).toEqual(['sign_in_attempts']);
  expect(await tablesWithRows(db)).toContain('sign_in_attempts');

  for (const leaver of [student, worker]) {
    expect(await columnsHolding(db, [leaver.mark])).toContain('snapshots.text');
    expect(await filesHolding(files.root, [leaver.mark])).not.toEqual([]);
    await erase(leaver, moderator);
    expect(await columnsHolding(db, tracesOf(leaver))).toEqual([]);
    expect(await filesHolding(files.root, tracesOf(leaver))).toEqual([]);
    expect(await codeOf(leaver.call('getAccount'))).toBe('signed_out');
  }

  const kept = ['messages.text', 'posts.text', 'files.name', 'reports.reason'];
  expect(await columnsHolding(db, [stayingWorker.mark])).toEqual(expect.arrayContaining(kept));
  expect((await stayingWorker.call('getThread', { params: { id: threadId } })).state).toBe('withdrawn');
  expect((await stayingWorker.call('getAccount')).profile.rating).toEqual({ average: null, count: 0 });

  await runJobs(server.services, 'night');
  expect(await filesHolding(config.dataDir, [student, worker].flatMap(tracesOf))).toEqual([]);

  // This finds what a search cannot, such as a digest of an e-mail.
  for (const last of [stayingStudent, stayingWorker]) await erase(last, moderator);
  expect(aboutUsers(await tablesWithRows(db))).toEqual(['moderation_log']);

  await db.execute(sql`create table added_later (user_id uuid references users)`);
  expect(await placesWithout(db, [student.id])).toContain('added_later');
});

test('other phones are told to drop what a leaver wrote, and the e-mail can register again', async () => {
  const { world, url } = await sharedServer();
  const [student, worker] = [await world.student(), await world.worker()];
  await student.call('sendRequest', { body: { toId: worker.id, presetId: 1 } });
  const phone = await connect(url, worker.token);
  await student.call('deleteAccount');
  for (const topic of ['threads', 'people', 'timeline', 'offers'])
    await phone.next('changed', (frame) => frame.topic === topic);
  const { account } = await world.client()('register', {
    body: { email: student.email, password: PASSWORD },
  });
  expect(account).toMatchObject({ profile: null, yellowCards: 0 });
});
