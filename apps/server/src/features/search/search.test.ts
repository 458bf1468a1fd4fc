import { expect, test } from 'vitest';
import { refusal } from '../../../test/refusal';
import { sharedServer } from '../../../test/server';
import { type Actor, unique } from '../../../test/world';

const { world } = await sharedServer();

async function idsFound(viewer: Actor, company: string) {
  return (await viewer.call('searchPeople', { query: { company } })).items.map(({ id }) => id);
}

test('search ignores width, case and stray spaces', async () => {
  const tag = unique();
  const [student, worker] = await Promise.all([
    world.student(),
    world.worker({ company: `${tag} ガイア Labs` }),
  ]);
  for (const typed of [`${tag} ｶﾞｲｱ`, ` ${tag.toUpperCase()}  ガイア `, `${tag}\u3000ガイア ＬＡＢＳ`])
    expect(await idsFound(student, typed)).toEqual([worker.id]);
});

test('the best match comes first with its reasons, across pages', async () => {
  const company = unique();
  const university = 'Waseda University';
  const [student, ...workers] = await Promise.all([
    world.student({ university }),
    world.worker({ company, university }),
    world.worker({ company }),
    world.worker({ company, university, industry: 'finance' }),
    world.worker({ company, industry: 'finance' }),
  ]);
  const first = await student.call('searchPeople', { query: { company, limit: 3 } });
  const second = await student.call('searchPeople', { query: { company, limit: 3, cursor: first.next } });
  const found = [...first.items, ...second.items];
  expect(second.next).toBeNull();
  expect(found.map(({ id }) => id)).toEqual(workers.map(({ id }) => id));
  expect(found.map(({ reasons }) => reasons)).toEqual([
    ['wished_industry', 'same_university'],
    ['wished_industry'],
    ['same_university'],
    ['other_field'],
  ]);
});

test('a search by university finds one’s own first, and others too', async () => {
  const tag = unique();
  const [student, own, other] = await Promise.all([
    world.student({ university: `${tag} 大学` }),
    world.worker({ university: `${tag} 大学` }),
    world.worker({ university: `${tag} 工業大学` }),
  ]);
  const found = async (university: string) =>
    (await student.call('searchPeople', { query: { university } })).items.map(({ id }) => id);
  expect(await found(tag.toUpperCase())).toEqual([own.id, other.id]);
  expect(await found(`${tag}工業`)).toEqual([other.id]);
});

test('unverified workers and blocks stay out of search', async () => {
  const company = unique();
  const [student, worker] = await Promise.all([
    world.student(),
    world.worker({ company }),
    world.unverifiedWorker({ company }),
  ]);
  expect(await idsFound(student, company)).toEqual([worker.id]);
  await worker.call('block', { params: { id: student.id } });
  expect(await idsFound(student, company)).toEqual([]);
});

test('the finer filters need Premium', async () => {
  const company = unique();
  const [student, worker] = await Promise.all([
    world.student(),
    world.worker({ company, joinYear: 2019 }),
    world.worker({ company }),
  ]);
  for (const query of [{ joinYear: 2019 }, { minRating: 4 }, { repliesFast: true }])
    expect((await refusal(student.call('searchPeople', { query }))).code).toBe('premium_required');
  await world.makePremium(student);
  expect(
    (await student.call('searchPeople', { query: { company, joinYear: '２０１９' } })).items,
  ).toMatchObject([{ id: worker.id }]);
});

test('an industry filter finds its workers, wished for or not', async () => {
  const company = unique();
  const [student, inIt, inFinance] = await Promise.all([
    world.student({ industries: ['it'] }),
    world.worker({ company, industry: 'it' }),
    world.worker({ company, industry: 'finance' }),
  ]);
  const find = async (industry: 'it' | 'finance') =>
    (await student.call('searchPeople', { query: { company, industry } })).items;
  expect(await find('it')).toMatchObject([
    { id: inIt.id, reasons: expect.arrayContaining(['wished_industry']) },
  ]);
  expect(await find('finance')).toMatchObject([
    { id: inFinance.id, reasons: expect.not.arrayContaining(['wished_industry']) },
  ]);
});
