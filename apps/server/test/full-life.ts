import type { ApiClient, TargetType } from '@alumni/contract';
import type { consoleRoutes } from '@alumni/contract/console';
import { issueResetCode } from '../src/features/accounts/password-reset';
import { documentsForm, formOf, PDF, picture } from './files';
import { refusal } from './refusal';
import type { TestServer } from './server';
import { type Actor, unique } from './world';

/** Everything that this user types or uploads holds their mark. */
export type Marked = Actor & { mark: string };
export type Moderator = ApiClient<typeof consoleRoutes>;

const profileWith = (mark: string) => ({
  displayName: `Aki ${mark}`,
  university: `${mark} University`,
  bio: `About ${mark}`,
});

export async function markedStudent({ world }: TestServer): Promise<Marked> {
  const mark = unique();
  return { ...(await world.student(profileWith(mark))), mark };
}

export async function markedRecruiter({ world }: TestServer): Promise<Marked> {
  const mark = unique();
  const worker = await world.unverifiedWorker({ ...profileWith(mark), company: mark, jobType: mark });
  await worker.call('submitVerification', { form: await documentsForm({ legalName: mark }) });
  await world.decide(worker, { approve: true, recruiter: true });
  return { ...worker, mark };
}

async function upload({ call, mark }: Marked, threadId: string, kind: 'pdf' | 'png') {
  const content = kind === 'pdf' ? Buffer.concat([PDF, Buffer.from(mark)]) : await picture().png().toBuffer();
  const form = formOf({ file: [`${mark}.${kind}`, content] });
  return (await call('uploadAttachment', { params: { id: threadId }, form })).url;
}

function report({ call, mark }: Marked, targetType: TargetType, targetId: string) {
  return call('report', { body: { targetType, targetId, reason: `Reported by ${mark}` } });
}

/** All that a student and a recruiter can do together, with each thing reported so that a case copies it. */
export async function meet({ world }: TestServer, student: Marked, worker: Marked) {
  const { threadId, visit } = await world.completedVisit({ student, worker });
  const thread = { id: threadId };
  const review = await student.call('reviewVisit', {
    params: { id: visit.id },
    body: { stars: 4, comment: `Thanks from ${student.mark}` },
  });
  await report(worker, 'review', review.id);

  const sheet = await student.call('requestCorrection', {
    params: thread,
    body: { attachmentUrl: await upload(student, threadId, 'pdf'), text: student.mark },
  });
  await worker.call('returnCorrection', {
    params: { id: sheet.entrySheet.id },
    body: { attachmentUrl: await upload(worker, threadId, 'pdf'), text: worker.mark },
  });

  const written = { title: `Join ${worker.mark}`, body: `Written by ${worker.mark}` };
  await worker.call('subscribe');
  const posting = await worker.call('publishPosting', {
    body: { ...written, deadline: await world.dateIn(30) },
  });
  const offer = await worker.call('sendOffer', { body: { ...written, toId: student.id, kind: 'scout' } });
  await student.call('acceptPosting', { params: { id: posting.id } });
  await student.call('acceptOffer', { params: { id: offer.id } });
  await report(student, 'posting', posting.id);
  await report(student, 'offer', offer.id);

  for (const [one, other] of [
    [student, worker],
    [worker, student],
  ]) {
    const text = `Written by ${one.mark}`;
    const attachmentUrl = await upload(one, threadId, 'png');
    const message = await one.call('sendMessage', { params: thread, body: { text, attachmentUrl } });
    await upload(one, threadId, 'pdf');
    await one.call('proposeVisit', {
      params: thread,
      body: await world.visitPlan({ placeName: `Cafe ${one.mark}` }),
    });
    const post = await one.call('createPost', { body: { text, showInitials: one === student } });
    const comment = await other.call('createComment', {
      params: { id: post.id },
      body: { text: `Written by ${other.mark}` },
    });
    await report(one, 'comment', comment.id);
    await report(other, 'post', post.id);
    await report(other, 'message', message.id);
    await report(other, 'user', one.id);
  }
  return threadId;
}

/** What happens to one user alone, up to a suspension. */
export async function liveAlone(
  { world, services }: TestServer,
  moderator: Moderator,
  user: Marked,
  foe: Marked,
) {
  const { id, email, mark, call } = user;
  await call('subscribe');
  await call('noteRefusal', { body: { rule: 'slander', clientId: mark } });
  const doubtful = await call('createPost', {
    body: { text: `${mark}, we could carry on at my place afterwards` },
  });
  const { cases } = await moderator('getUser', { params: { id } });
  await moderator('decideCase', {
    params: { id: cases.find(({ targetId }) => targetId === doubtful.id).id },
    body: { remove: false, penalty: null, allow: mark },
  });
  await call('block', { params: { id: foe.id } });
  await foe.call('block', { params: { id } });
  await services.transact((work) => issueResetCode(work, email));
  await refusal(world.client()('login', { body: { email, password: 'not-the-password' } }));
  for (const penalty of ['card', 'suspend'] as const)
    await moderator('penalise', { params: { id }, body: { penalty, reason: `About ${mark}` } });
}
