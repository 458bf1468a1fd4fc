import {
  createApiClient,
  DOCUMENT_KINDS,
  routes,
  type Employment,
  type RouteName,
  type VerifyStatus,
} from '@alumni/contract';
import type { Member } from './talk-scenes';

export const PASSWORD = 'purple tram at noon';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** Tests share one server, so what they search for must be their own. Letters only, lest it read as a number. */
export function unique(stem: string) {
  return (
    stem +
    crypto
      .randomUUID()
      .slice(-12)
      .replace(/\d/g, (digit) => 'ghjkmnpqrt'[digit])
  );
}

/** Makes users through the API of a running fake, and works its switchboard for what only a moderator or time can do. */
export function castOn(origin: () => string) {
  async function backstage(action: string, body: object) {
    const response = await fetch(`${origin()}/fake/${action}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`The fake answered ${response.status} to "${action}".`);
  }

  async function newAccount() {
    let token: string | null = null;
    const api = createApiClient(routes, { baseUrl: origin(), token: () => token });
    const email = `${unique('user')}@example.com`;
    const session = await api('register', { body: { email, password: PASSWORD } });
    token = session.token;
    return { id: session.account.id, token, email, api };
  }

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
    if (verifyStatus === 'approved')
      await backstage('decide', { id: user.id, decision: { approve: true, recruiter: false } });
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
    reject: ({ id }: Member, reason: string) =>
      backstage('decide', { id, decision: { approve: false, reason } }),
    suspend: ({ id }: Member, reason: string) => backstage('suspend', { id, reason }),
    grantPremium: ({ id }: Member) => backstage('premium', { id }),
    /** This user's next call to the route gets a server error. */
    failOnce: ({ token }: Member, route: RouteName) => backstage('fail', { token, route }),
    advance: (milliseconds: number) => backstage('advance', { milliseconds }),
  };
}
