import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { refusal } from '../../../test/refusal';
import { sharedServer } from '../../../test/server';
import { studentProfile, unique, workerProfile } from '../../../test/world';
import { cases } from '../safety/tables';

const { world, services } = await sharedServer();

test('initials keep the real name out of profiles, search and threads', async () => {
  const company = unique();
  const { student, worker } = await world.talk({
    worker: await world.worker({ displayName: 'Haruki Morimoto', useInitials: true, company }),
  });
  const answers = await Promise.all([
    student.call('getPerson', { params: { id: worker.id } }),
    student.call('searchPeople', { query: { company } }),
    student.call('listThreads'),
  ]);
  for (const answer of answers.map((one) => JSON.stringify(one))) {
    expect(answer).toContain(worker.id);
    expect(answer).not.toMatch(/Haruki|Morimoto|@example/i);
  }
});

test.each([
  [{ company: 'Kaede Foods' }, 'none'],
  [{ displayName: 'Jun Mori' }, 'none'],
  [{ bio: 'Ask me about testing.' }, 'approved'],
])('after a worker changes %o, their verification is %s', async (changes, status) => {
  const worker = await world.worker();
  expect((await worker.call('saveProfile', { body: workerProfile(changes) })).verifyStatus).toBe(status);
});

test('the role cannot change', async () => {
  const student = await world.student();
  await refusal(student.call('saveProfile', { body: workerProfile() }));
  expect((await student.call('getAccount')).profile?.role).toBe('student');
});

test('a bio is screened', async () => {
  const student = await world.student();
  expect(
    await refusal(student.call('saveProfile', { body: studentProfile({ bio: 'you idiot' }) })),
  ).toMatchObject({ code: 'text_refused', rule: 'slander', fields: { bio: expect.any(String) } });
});

test('a profile typed in other widths and spacing is saved as a plain one is', async () => {
  const save = async (changes: Parameters<typeof workerProfile>[0]) =>
    (await world.account()).call('saveProfile', { body: workerProfile(changes) });
  expect(
    await save({
      displayName: ' Ｋｅｎ　 Ｓａｔｏ\u200b',
      initials: 'ｋ．ｓ',
      company: 'ﾋｶﾘｶﾞｽ ',
      gradYear: '２０２１年卒',
      joinYear: ' 2021 ',
    }),
  ).toEqual(await save({ displayName: 'Ken Sato', company: 'ヒカリガス', gradYear: 2021, joinYear: 2021 }));
});

test('a removed profile that is saved again goes back to the moderators', async () => {
  const worker = await world.worker();
  const openCases = () => services.db.$count(cases, eq(cases.targetId, worker.id));
  await worker.call('saveProfile', { body: workerProfile() });
  await services.transact(async (work) => services.reportables.user?.setRemoved(work, worker.id, true));
  expect(await openCases()).toBe(0);
  await worker.call('saveProfile', { body: workerProfile() });
  expect(await openCases()).toBe(1);
});
