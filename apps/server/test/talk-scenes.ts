import type { ApiClient, Routes } from '@alumni/contract';
import type { Actor, World as Harness } from './world';

export interface Member {
  id: string;
  token: string;
  api: ApiClient<Routes>;
}

/** What the tests of talks need from a running server. */
export interface World {
  /** Such as http://127.0.0.1:4000. */
  origin: string;
  student(): Promise<Member>;
  /** Approved. */
  worker(company?: string): Promise<Member>;
  /** A new student and worker, whose thread holds the student's first preset. */
  talk(company?: string): Promise<{ student: Member; worker: Member; threadId: string }>;
  /** Moves the server's clock forward. */
  advance(milliseconds: number): Promise<unknown>;
}

export function asMember({ call, ...actor }: Actor) {
  return { ...actor, api: call };
}

/** The harness, in the shape that the tests of talks use. */
export function talkWorld(harness: Harness): World {
  return {
    origin: harness.url,
    student: async () => asMember(await harness.student()),
    worker: async (company) => asMember(await harness.worker({ company })),
    async talk(company) {
      const { student, worker, threadId } = await harness.talk({ worker: await harness.worker({ company }) });
      return { student: asMember(student), worker: asMember(worker), threadId };
    },
    advance: (milliseconds) => harness.advance({ milliseconds }),
  };
}

const TWO_DAYS = 48 * 3_600_000;

async function serverTime({ api }: Member) {
  return Date.parse((await api('getServiceInfo')).now);
}

export async function proposeVisit(proposer: Member, threadId: string) {
  const date = new Date((await serverTime(proposer)) + TWO_DAYS).toISOString().slice(0, 10);
  return proposer.api('proposeVisit', {
    params: { id: threadId },
    body: {
      date,
      startTime: '14:00',
      endTime: '15:00',
      placeType: 'cafe',
      placeName: 'Station Cafe',
      noAlcohol: true,
    },
  });
}

/** An accepted visit whose time has come. */
export async function startedVisit(world: World, company?: string) {
  const talk = await world.talk(company);
  const visit = await proposeVisit(talk.student, talk.threadId);
  await talk.worker.api('acceptVisit', { params: { id: visit.id }, body: { noAlcohol: true } });
  await world.advance(Date.parse(visit.end) - (await serverTime(talk.student)));
  return { ...talk, visit };
}
