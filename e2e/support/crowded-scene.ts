import { documentsForm, formOf, PDF } from '../../apps/server/test/files';
import type { World } from '../../apps/server/test/world';

const NAME = '勘解由小路 左衛門三郎 アレクサンドラ 美智子';
const UNIVERSITY = '北陸先端科学技術大学院大学 先端科学技術研究科 融合科学共同専攻';
const COMPANY = '三井住友トラスト・パナソニックファイナンス・インターナショナル株式会社';
const JOB = 'グローバルサプライチェーンマネジメント推進担当';
const TEXT =
  '就職活動について相談させてください。御社の海外事業に関心があり、入社後の働き方や配属の決まり方を伺えれば幸いです。' +
  'https://example.com/careers/new-graduates/frequently-asked-questions-about-overseas-assignments';

/** People with long Japanese names, and something to show on each of their screens. */
export async function crowdedScene(world: World) {
  const profile = { displayName: NAME, initials: 'KM', university: UNIVERSITY, bio: TEXT };
  const newWorker = (recruiter = false) =>
    world.worker({ ...profile, company: COMPANY, jobType: JOB, recruiter });
  const [student, peer, worker, stranger, blocked, applicant, suspended, newcomer] = await Promise.all([
    world.student({ ...profile, industries: ['it', 'finance', 'trading'] }),
    world.student(profile),
    newWorker(true),
    newWorker(),
    newWorker(),
    world.unverifiedWorker(profile),
    world.student(profile),
    world.account(),
  ]);

  const reviewed = await world.completedVisit({ student: peer, worker });
  await peer.call('reviewVisit', { params: { id: reviewed.visit.id }, body: { stars: 4, comment: TEXT } });
  const { threadId, visit: pastVisit } = await world.completedVisit({ student, worker });
  const params = { id: threadId };
  await worker.call('sendMessage', { params, body: { text: TEXT } });
  const { url } = await student.call('uploadAttachment', {
    params,
    form: formOf({ file: [`${COMPANY}_エントリーシート_最終版.pdf`, PDF] }),
  });
  const { entrySheet } = await student.call('requestCorrection', {
    params,
    body: { attachmentUrl: url, text: TEXT },
  });
  const proposal = await worker.call('proposeVisit', {
    params,
    body: await world.visitPlan({ placeName: `${COMPANY} 本社ビル一階のカフェ` }),
  });

  await student.call('subscribe');
  const post = await student.call('createPost', { body: { text: TEXT } });
  await Promise.all([
    student.call('boostPost', { params: { id: post.id }, body: {} }),
    peer.call('createPost', { body: { text: TEXT, showInitials: true } }),
    worker.call('createComment', { params: { id: post.id }, body: { text: TEXT } }),
    (await newWorker()).call('sendRequest', { body: { toId: student.id, presetId: 1 } }),
    worker.call('sendOffer', { body: { toId: student.id, kind: 'scout', title: JOB, body: TEXT } }),
    worker.call('publishPosting', { body: { title: JOB, body: TEXT, deadline: await world.dateIn(30) } }),
    student.call('block', { params: { id: blocked.id } }),
    applicant.call('submitVerification', { form: await documentsForm() }),
    world.suspend(suspended, TEXT),
  ]);
  await world.decide(applicant, { approve: false, reason: TEXT });
  await worker.call('subscribe');

  return {
    ...{ student, peer, worker, stranger, applicant, suspended, newcomer },
    ...{ threadId, pastVisit, proposal, post, sheetId: entrySheet?.id },
  };
}
