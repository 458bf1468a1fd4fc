import { DOCUMENT_KINDS, type Employment, type RouteName, type VerifyStatus } from '@alumni/contract';
import { asMember, type Member } from './talk-scenes';
import { unique as uniqueLetters, World } from './world';

export { PASSWORD } from './world';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** Tests share one server, so what they search for must be their own. Letters only, lest it read as a number. */
export function unique(stem: string) {
  return stem + uniqueLetters();
}

/** Makes users through the API of a running fake, and works its switchboard for what only a moderator or time can do. */
export function castOn(origin: () => string) {
  const world = () => new World(origin());
  const newAccount = async () => asMember(await world().account());

  async function newStudent(profile: object = {}) {
    const user = await newAccount();
    await user.api('saveProfile', {
      body: {
        role: 'student',
        displayName: 'Yui Sato',
        university: 'Keio',
        gradYear: 2028,
        acceptRules: true,
        ...profile,
      },
    });
    return user;
  }

  async function newWorker({
    verifyStatus = 'approved',
    displayName = 'Aiko Tanaka',
    ...work
  }: Partial<Employment> & { verifyStatus?: VerifyStatus; displayName?: string } = {}) {
    const employment = { company: 'Aozora', industry: 'it', jobType: 'Engineer', joinYear: 2019, ...work };
    const user = await newStudent({ role: 'worker', displayName, employment });
    if (verifyStatus === 'none') return user;
    const form = new FormData();
    form.append('legalName', displayName);
    for (const kind of DOCUMENT_KINDS) form.append(kind, new Blob([ONE_PIXEL_PNG]), `${kind}.png`);
    await user.api('submitVerification', { form });
    if (verifyStatus === 'approved') await world().decide(user, { approve: true, recruiter: false });
    return user;
  }

  async function newTalk(company = 'Aozora') {
    const [student, worker] = await Promise.all([newStudent(), newWorker({ company })]);
    const request = await student.api('sendRequest', { body: { toId: worker.id, presetId: 1 } });
    const { threadId } = await worker.api('acceptRequest', { params: { id: request.id } });
    return { student, worker, threadId: threadId as string };
  }

  return {
    newAccount,
    newStudent,
    newWorker,
    newTalk,
    reject: (worker: Member, reason: string) => world().decide(worker, { approve: false, reason }),
    suspend: (user: Member, reason: string) => world().suspend(user, reason),
    grantPremium: (user: Member) => world().makePremium(user),
    /** This user's next call to the route gets a server error. */
    failOnce: ({ id }: Member, route: RouteName) => world().setFault({ route, userId: id, fail: 'before' }),
    advance: (milliseconds: number) => world().advance({ milliseconds }),
  };
}
