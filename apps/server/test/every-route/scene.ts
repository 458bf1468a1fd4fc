import type { TargetType } from '@alumni/contract';
import { and, eq } from 'drizzle-orm';
import { issueResetCode } from '../../src/features/accounts/password-reset';
import { changePoints } from '../../src/features/premium/points';
import { cases } from '../../src/features/safety/tables';
import { documents, submissions } from '../../src/features/verification/tables';
import { visits } from '../../src/features/visits/tables';
import { DAY, HOUR, shifted } from '../../src/platform/clock';
import { only } from '../../src/platform/database/queries';
import { documentsForm, formOf, PDF } from '../files';
import { unique } from '../world';
import { newModerator, newPerson, type Person, type Stage } from './people';
import { MODERATORS, secretOf } from './secrets';

const idOf = async (made: Promise<{ id: string }>) => (await made).id;
const at = async (id: Promise<string>) => ({ params: { id: await id } });

function once<Thing>(make: () => Promise<Thing>) {
  let made: Promise<Thing> | undefined;
  return () => (made ??= make());
}

/** A student and a worker, and whatever there can be between them. Each thing is made when it is first asked for. */
export async function newScene(server: Stage) {
  const { services } = server;
  const { db, clock } = services;
  const student = await newPerson(server, 'student');
  const worker = await newPerson(server, 'worker');
  const between = () => secretOf(student.id, worker.id, MODERATORS);

  /** The text of each thing, by which a test can tell where it shows. */
  const words = {
    message: between(),
    file: between(),
    visit: between(),
    offer: between(),
    review: unique(),
    post: unique(),
    comment: unique(),
    posting: unique(),
  };

  const dateIn = (days: number) =>
    shifted(clock.now(), days * DAY)
      .toISOString()
      .slice(0, 10);
  const plan = (days: number, placeName = between()) =>
    ({
      date: dateIn(days),
      startTime: '14:00',
      endTime: '15:00',
      placeType: 'cafe',
      placeName,
      noAlcohol: true,
    }) as const;

  const request = once(() => idOf(student.call('sendRequest', { body: { toId: worker.id, presetId: 1 } })));
  const thread = once(
    async () => (await worker.call('acceptRequest', await at(request()))).threadId as string,
  );

  async function upload(name = between()) {
    const form = formOf({ file: [`${name}.pdf`, PDF] });
    return (await student.call('uploadAttachment', { ...(await at(thread())), form })).url;
  }
  const attachment = once(() => upload(words.file));
  const message = once(async () => {
    const body = { text: words.message, attachmentUrl: await attachment() };
    return idOf(student.call('sendMessage', { ...(await at(thread())), body }));
  });

  const propose = async (days: number, place?: string) =>
    student.call('proposeVisit', { ...(await at(thread())), body: plan(days, place) });
  async function arrange(days: number, place?: string) {
    const { id } = await propose(days, place);
    return worker.call('acceptVisit', { params: { id }, body: { noAlcohol: true } });
  }
  const visit = once(() => arrange(3, words.visit));
  // Moved into the past, since moving the clock would age every other scene.
  const pastVisit = once(async () => {
    const { id } = await arrange(4);
    const times = { startsAt: shifted(clock.now(), -2 * HOUR), endsAt: shifted(clock.now(), -HOUR) };
    await db.update(visits).set(times).where(eq(visits.id, id));
    return id;
  });
  const completedVisit = once(async () => idOf(student.call('completeVisit', await at(pastVisit()))));

  const post = once(() => idOf(student.call('createPost', { body: { text: words.post } })));
  const written = (word: string) => ({ title: word, body: `About ${word}.` });

  const moderator = once(() => newModerator(server));
  async function report(reporter: Person, targetType: TargetType, targetId: string) {
    await reporter.call('report', { body: { targetType, targetId, reason: secretOf(MODERATORS) } });
    const open = await db
      .select()
      .from(cases)
      .where(and(eq(cases.targetId, targetId), eq(cases.state, 'open')));
    return only(open).id;
  }
  async function remove(caseId: Promise<string>) {
    await (
      await moderator()
    ).call('decideCase', { ...(await at(caseId)), body: { remove: true, penalty: null } });
    return caseId;
  }
  const openCase = once(async () => report(worker, 'message', await message()));

  const loseApproval = once(() =>
    worker.call('saveProfile', {
      body: { ...worker.profile, displayName: `Ren ${secretOf(worker.id, MODERATORS)}` },
    }),
  );
  const submission = once(async () => {
    await loseApproval();
    await worker.call('submitVerification', {
      form: await documentsForm({ legalName: secretOf(MODERATORS) }),
    });
    return only(await db.select().from(submissions).where(eq(submissions.userId, worker.id))).id;
  });

  return {
    student,
    worker,
    words,
    between,
    dateIn,
    plan,
    upload,
    request,
    thread,
    message,
    post,
    moderator,
    report,
    remove,
    openCase,
    loseApproval,
    submission,
    pastVisit,
    completedVisit,
    stranger: once(() => newPerson(server, 'student')),
    otherModerator: once(() => newModerator(server)),
    resetCode: once(() => services.transact((work) => issueResetCode(work, student.email))),
    points: once(() => services.transact((work) => changePoints(work, student.id, 3, 'monthly_grant'))),
    file: once(async () => (await message(), (await attachment()).split('/').at(-1))),
    proposal: once(() => idOf(propose(2))),
    visit: () => idOf(visit()),
    visitCard: async () => (await visit()).messageId,
    review: once(async () =>
      idOf(
        student.call('reviewVisit', {
          ...(await at(completedVisit())),
          body: { stars: 4, comment: words.review },
        }),
      ),
    ),
    entrySheet: once(async () => {
      const body = { attachmentUrl: await upload() };
      return (await student.call('requestCorrection', { ...(await at(thread())), body })).entrySheet?.id;
    }),
    comment: once(async () =>
      idOf(worker.call('createComment', { ...(await at(post())), body: { text: words.comment } })),
    ),
    offer: once(() =>
      idOf(worker.call('sendOffer', { body: { toId: student.id, kind: 'scout', ...written(words.offer) } })),
    ),
    posting: once(() =>
      idOf(worker.call('publishPosting', { body: { deadline: dateIn(9), ...written(words.posting) } })),
    ),
    removal: once(() => remove(openCase())),
    document: once(async () => {
      const both = await db
        .select()
        .from(documents)
        .where(eq(documents.submissionId, await submission()));
      return only(both).fileId;
    }),
    card: once(async () => {
      const body = { penalty: 'card', reason: secretOf(student.id, MODERATORS) } as const;
      await (await moderator()).call('penalise', { params: { id: student.id }, body });
      return only((await student.call('listYellowCards')).items).id;
    }),
  };
}

export type Scene = Awaited<ReturnType<typeof newScene>>;
