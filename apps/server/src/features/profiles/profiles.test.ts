import { expect, test } from 'vitest';
import { refusal } from '../../../test/refusal';
import { sharedServer } from '../../../test/server';
import { studentProfile, unique, workerProfile } from '../../../test/world';

const { world } = await sharedServer();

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
