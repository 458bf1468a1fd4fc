import {
  type ApiClient,
  type ApiClientOptions,
  createApiClient,
  type ErrorCode,
  type RouteInput,
  type RouteName,
  type Routes,
  routes,
} from '@alumni/contract';
import axios from 'axios';
import { DateTime } from 'luxon';
import type { Decision } from '../src/features/verification/decisions';

export const PASSWORD = 'plum-harbour-lantern';

export interface Fault {
  route: RouteName;
  /** Only this user's calls, so that tests sharing a server do not meet each other's faults. */
  userId?: string;
  /** Defaults to once. */
  times?: number;
  delayMs?: number;
  refuse?: ErrorCode;
  /** `after` does the work and loses the answer, as a dropped connection would. */
  fail?: 'before' | 'after';
}

export interface Actor {
  id: string;
  email: string;
  token: string;
  call: ApiClient<Routes>;
}

export type ProfileBody = RouteInput<Routes['saveProfile']>['body'];
export type VisitBody = RouteInput<Routes['proposeVisit']>['body'];

/** Adds letters that no other test will use, and that spell no word. */
export function unique(stem = '') {
  return stem + Array.from({ length: 10 }, () => 'bdghjlmqrvwz'[Math.floor(Math.random() * 12)]).join('');
}

export function studentProfile(changes: Partial<ProfileBody> = {}): ProfileBody {
  return {
    role: 'student',
    displayName: 'Yui Tanaka',
    university: 'Waseda University',
    gradYear: 2028,
    industries: ['it'],
    bio: 'Third-year economics student.',
    acceptRules: true,
    ...changes,
  };
}

export type WorkerChanges = Partial<ProfileBody & NonNullable<ProfileBody['employment']>>;

export function workerProfile(changes: WorkerChanges = {}): ProfileBody {
  const {
    company = 'Hikari Systems',
    industry = 'it',
    jobType = 'Engineer',
    joinYear = 2021,
    ...rest
  } = changes;
  return studentProfile({
    role: 'worker',
    displayName: 'Ken Sato',
    university: 'Keio University',
    gradYear: 2021,
    industries: [],
    bio: 'Happy to talk about my work.',
    employment: { company, industry, jobType, joinYear },
    ...rest,
  });
}

/** Makes people, talks and visits on a test server, over HTTP alone. API, screen and browser tests all use it. */
export class World {
  constructor(
    readonly url: string,
    private readonly adapter?: ApiClientOptions['adapter'],
  ) {}

  client(token: string | null = null) {
    return createApiClient(routes, { baseUrl: this.url, token: () => token, adapter: this.adapter });
  }

  /** Signed in, with no profile yet. */
  async account(): Promise<Actor> {
    const email = `${unique()}@example.com`;
    const { token, account } = await this.client()('register', { body: { email, password: PASSWORD } });
    return { id: account.id, email, token, call: this.client(token) };
  }

  student(changes: Partial<ProfileBody> = {}) {
    return this.member(studentProfile(changes));
  }

  unverifiedWorker(changes: WorkerChanges = {}) {
    return this.member(workerProfile(changes));
  }

  async worker({ recruiter = false, ...changes }: WorkerChanges & { recruiter?: boolean } = {}) {
    const worker = await this.unverifiedWorker(changes);
    await this.control('approve', { userId: worker.id, recruiter });
    return worker;
  }

  /** A moderator's decision on the documents that this worker has sent. */
  async decide(worker: Pick<Actor, 'id'>, decision: Decision) {
    await this.control('decide', { userId: worker.id, decision });
  }

  /** For thirty days. */
  async suspend(actor: Pick<Actor, 'id'>, reason: string) {
    await this.control('suspend', { userId: actor.id, reason });
  }

  /** Thirty days of premium, with no points and no subscription behind it. */
  async makePremium(actor: Pick<Actor, 'id'>) {
    await this.control('premium', { userId: actor.id });
  }

  /** An accepted request, between new people unless given. */
  async talk(given: { student?: Actor; worker?: Actor } = {}) {
    const student = given.student ?? (await this.student());
    const worker = given.worker ?? (await this.worker());
    const { id } = await student.call('sendRequest', { body: { toId: worker.id, presetId: 1 } });
    const { threadId } = await worker.call('acceptRequest', { params: { id } });
    return { student, worker, threadId: threadId as string };
  }

  /** A date in the service's zone, counted from the server's today. */
  async dateIn(days: number) {
    const { now, timeZone } = await this.client()('getServiceInfo');
    return DateTime.fromISO(now, { zone: timeZone }).plus({ days }).toISODate() as string;
  }

  async visitPlan(changes: Partial<VisitBody> = {}): Promise<VisitBody> {
    return {
      date: await this.dateIn(1),
      startTime: '14:00',
      endTime: '15:00',
      placeType: 'cafe',
      placeName: 'Station Cafe',
      noAlcohol: true,
      ...changes,
    };
  }

  /** Accepted, for tomorrow afternoon. */
  async acceptedVisit(given: { student?: Actor; worker?: Actor } = {}) {
    const talk = await this.talk(given);
    const { id } = await talk.student.call('proposeVisit', {
      params: { id: talk.threadId },
      body: await this.visitPlan(),
    });
    return {
      ...talk,
      visit: await talk.worker.call('acceptVisit', { params: { id }, body: { noAlcohol: true } }),
    };
  }

  /** Moves the server's clock two days on. */
  async completedVisit(given: { student?: Actor; worker?: Actor } = {}) {
    const arranged = await this.acceptedVisit(given);
    await this.advance({ days: 2 });
    return {
      ...arranged,
      visit: await arranged.student.call('completeVisit', { params: { id: arranged.visit.id } }),
    };
  }

  /** Moves the server's clock on, for everyone on it, and runs the jobs that fall due each minute. */
  async advance({ days = 0, hours = 0, minutes = 0, milliseconds = 0 }) {
    await this.control('clock', {
      milliseconds: ((days * 24 + hours) * 60 + minutes) * 60_000 + milliseconds,
    });
  }

  async setFault(fault: Fault) {
    await this.control('faults', fault);
  }

  async clearFaults() {
    await this.control('faults', undefined, 'DELETE');
  }

  private async member(profile: ProfileBody) {
    const actor = await this.account();
    await actor.call('saveProfile', { body: profile });
    return actor;
  }

  private control(path: string, data: unknown, method = 'POST') {
    return axios.request({
      method,
      url: `${this.url}/test/${path}`,
      data,
      ...(this.adapter && { adapter: this.adapter }),
    });
  }
}
