import { like } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createModerator, type Desk, MODERATOR, signInAs } from '../../../test/moderator';
import { codeOf, refusal } from '../../../test/refusal';
import { startTestServer } from '../../../test/server';
import { type Actor, PASSWORD, unique } from '../../../test/world';
import { users } from '../accounts/tables';
import { firstModeratorLink } from './sign-in';

const { world, url, services, close } = await startTestServer();
afterAll(close);
await createModerator(url, await firstModeratorLink(services, url));

// Tests move the clock past the end of a session.
let desk: Desk;
const signInAgain = async () => void (desk = (await signInAs(url)).call);
beforeEach(signInAgain);

describe('user lookup', () => {
  const idsOf = async (text: string) =>
    (await desk('findUsers', { query: { text } })).items.map(({ id }) => id);

  test('ignores case, width, kana, accents and spaces, and takes no wildcards', async () => {
    const { id, email } = await world.student({ displayName: 'ガモウ Zoë 凛', initials: 'GZ' });
    for (const text of ['がもう', 'ｶﾞﾓｳ', 'ＺＯＥ', 'もう　zoe凛', '凛', ` ${email.toUpperCase()} `])
      expect(await idsOf(text)).toEqual([id]);
    for (const text of ['かもう', '%', 'Z_E']) expect(await idsOf(text)).toEqual([]);
  });

  test('pages through matches by name and by e-mail, each once', async () => {
    const noProfile = await world.account();
    const text = noProfile.email.slice(0, 10);
    const named = await Promise.all([1, 2].map(() => world.student({ displayName: `Aki ${text}` })));
    const first = await desk('findUsers', { query: { text, limit: 2 } });
    const rest = await desk('findUsers', { query: { text, limit: 2, cursor: first.next ?? '' } });
    expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(
      [noProfile, ...named].map(({ id }) => id).sort(),
    );
    expect(rest.next).toBeNull();
  });

  test('finds a rare text among many users, by any part and whatever signs it holds', async () => {
    const tag = unique();
    const crowd = Array.from({ length: 2000 }, (_, n) => ({
      email: `${n % 500 ? n : `o'hara\\:*&!凛-${tag}-${n}`}@${tag}.example.com`,
      passwordHash: 'none',
      createdAt: new Date(),
    }));
    const added = await services.db.insert(users).values(crowd).returning();
    for (const text of ["o'hara\\:*&!", '!凛', `hara\\:*&!凛-${tag}-`, `凛-${tag}-1500@${tag}.ex`]) {
      const found = [];
      for (let cursor: string | null | undefined; cursor !== null;) {
        const page = await desk('findUsers', { query: { text, limit: 1, cursor } });
        found.push(...page.items.map(({ id }) => id));
        cursor = page.next;
      }
      expect(found).not.toEqual([]);
      expect(found).toEqual(
        added
          .filter(({ email }) => email.includes(text))
          .map(({ id }) => id)
          .sort(),
      );
    }
    await services.db.delete(users).where(like(users.email, `%@${tag}.example.com`));
  });
});

describe('penalties', () => {
  const record = ({ id }: Actor) => desk('getUser', { params: { id } });
  const give = ({ id }: Actor, penalty: 'card' | 'suspend' | 'delete', reason: string, clientId?: string) =>
    desk('penalise', { params: { id }, body: { penalty, reason, clientId } });
  const undoLatestCard = async (user: Actor) =>
    desk('undoCard', { params: { id: (await record(user)).cards[0].id } });

  async function thriceCarded() {
    const student = await world.student();
    for (const reason of ['One', 'Two', 'Three']) await give(student, 'card', reason);
    return student;
  }

  test('one sent again with its client id acts once, a deletion too', async () => {
    const student = await world.student();
    await Promise.all([1, 2, 3].map(() => give(student, 'card', 'Rude', 'first')));
    expect((await record(student)).cards).toHaveLength(1);
    for (let attempt = 0; attempt < 2; attempt++) await give(student, 'delete', 'Severe', 'second');
    expect(await codeOf(record(student))).toBe('not_found');
  });

  test('a lifted suspension lets the user back in, with their cards', async () => {
    const student = await thriceCarded();
    await desk('liftSuspension', { params: { id: student.id } });
    expect(await student.call('getAccount')).toMatchObject({ status: 'active', yellowCards: 3 });
  });

  test('taking back the third card lifts its suspension, but not one given directly', async () => {
    const [carded, suspended] = [await thriceCarded(), await thriceCarded()];
    await give(suspended, 'suspend', 'Threats');
    for (const user of [carded, suspended]) await undoLatestCard(user);
    expect((await record(carded)).suspension).toBeNull();
    expect((await record(suspended)).suspension?.reason).toBe('Threats');
  });

  test.each([10, 31])(
    'taking back a fourth card given %i days later leaves only what the third brought',
    async (days) => {
      const student = await thriceCarded();
      await world.advance({ days });
      await signInAgain();
      const { suspension } = await record(student);
      await give(student, 'card', 'Four');
      await undoLatestCard(student);
      expect((await record(student)).suspension).toEqual(suspension);
    },
  );
});

describe('word lists', () => {
  const verdictOf = async (text: string) => (await desk('tryText', { body: { text } })).verdict;

  test('a paste of thousands is saved whole, and pages newest first', async () => {
    const stem = unique();
    const words = Array.from(
      { length: 2100 },
      (_, index) =>
        stem.slice(0, 6) + [...String(index)].map((digit) => 'bdghjlmqrv'[Number(digit)]).join('a'),
    );
    const distinct = new Set(words).size;
    await desk('saveWords', {
      body: { lines: `${words.join('\n')}\r\n\r${words[0].toUpperCase()}`, list: 'banned', rule: 'slander' },
    });
    const query = { text: stem.slice(0, 6), limit: 100 };
    const seen = new Set<string>();
    for (let cursor: string | null = ''; cursor !== null;) {
      const page = await desk('listWords', { query: { ...query, cursor } });
      for (const { text } of page.items) seen.add(text.toLowerCase());
      expect(page.counts).toEqual({ banned: distinct, watched: 0, allowed: 0 });
      cursor = page.next;
    }
    expect(seen).toEqual(new Set(words));
    expect(await verdictOf(`You ${words[2099]}`)).toBe('refuse');
    expect((await desk('listWords', { query: { limit: 1 } })).items[0].text.toLowerCase()).toContain(
      query.text,
    );
  });

  test('one bad line is named, and saves nothing', async () => {
    const word = unique();
    const { fields } = await refusal(
      desk('saveWords', { body: { lines: `${word}\n.*`, list: 'banned', rule: 'slander' } }),
    );
    expect(fields?.lines).toContain('“.*”');
    expect(await verdictOf(word)).toBe('pass');
  });

  test('an edit respells a word and moves it to another list', async () => {
    const [typo, word] = ['glorpvned', 'snarfwick'];
    await desk('saveWords', { body: { lines: typo, list: 'banned', rule: 'slander' } });
    await desk('saveWords', { body: { lines: word, list: 'watched', rule: 'solicitation', replaces: typo } });
    expect([await verdictOf(typo), await verdictOf(word)]).toEqual(['pass', 'flag']);
  });

  test('a default word can be taken off, and put back', async () => {
    const banned = (await desk('listWords', { query: { list: 'banned' } })).items;
    const { text, rule } = banned[banned.length - 1];
    const listed = async () =>
      (await desk('listWords', { query: { text } })).items.some((entry) => entry.text === text);
    expect((await desk('listWords', { query: { text, builtIn: false } })).items).toEqual([]);
    await desk('removeWord', { body: { text } });
    expect(await listed()).toBe(false);
    await desk('saveWords', { body: { lines: text, list: 'banned', rule } });
    expect(await listed()).toBe(true);
  });
});

describe('moderators', () => {
  async function colleague() {
    const account = { name: 'Ren Ito', email: `${unique()}@example.com`, password: PASSWORD };
    await desk('addModerator', { body: account });
    return { account, ...(await signInAs(url, account)) };
  }

  test('an e-mail in use cannot be added again, and keeps its password', async () => {
    const taken = desk('addModerator', { body: { ...MODERATOR, password: 'maple-river-compass' } });
    expect(await codeOf(taken)).toBe('email_taken');
    await signInAgain();
  });

  test('a new password needs the old one, and ends the other sessions', async () => {
    const { account, call } = await colleague();
    const elsewhere = await signInAs(url, account);
    const newPassword = 'maple-river-compass';
    const wrong = await refusal(call('changePassword', { body: { currentPassword: 'guess', newPassword } }));
    expect(wrong.fields).toHaveProperty('currentPassword');

    await call('changePassword', { body: { currentPassword: PASSWORD, newPassword } });
    expect((await call('getModerator')).email).toBe(account.email);
    expect(await codeOf(elsewhere.call('getModerator'))).toBe('signed_out');
    expect(await codeOf(signInAs(url, account))).toBe('wrong_credentials');
    await signInAs(url, { ...account, password: newPassword });
  });

  test('one who is shut out loses access at once, stays in the log, and can be added again', async () => {
    const { id, account, call } = await colleague();
    await call('findUsers', { query: { text: 'anyone' } });
    await desk('shutOutModerator', { params: { id } });
    expect(await codeOf(call('countQueues'))).toBe('signed_out');
    expect(await codeOf(signInAs(url, account))).toBe('wrong_credentials');
    expect((await desk('listLog')).items.slice(0, 2)).toMatchObject([
      { action: 'shut_out', moderator: 'Mio Abe', subject: 'Ren Ito' },
      { action: 'find_users', moderator: 'Ren Ito' },
    ]);

    await desk('addModerator', { body: account });
    expect((await signInAs(url, account)).id).toBe(id);
    expect(await codeOf(call('countQueues'))).toBe('signed_out');
  });

  test('nobody shuts themselves out, and of two who shut out each other one remains', async () => {
    const [one, other] = [await colleague(), await colleague()];
    expect(await codeOf(one.call('shutOutModerator', { params: { id: one.id } }))).toBe('not_allowed');
    const outcomes = await Promise.allSettled([
      one.call('shutOutModerator', { params: { id: other.id } }),
      other.call('shutOutModerator', { params: { id: one.id } }),
    ]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});
