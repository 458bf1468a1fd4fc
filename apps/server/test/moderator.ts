import { type ApiClient, createApiClient, type TargetType } from '@alumni/contract';
import { type ConsoleRoutes, consoleRoutes } from '@alumni/contract/console';
import { type Actor, PASSWORD, type World } from './world';

export type Desk = ApiClient<ConsoleRoutes>;

export const MODERATOR = { name: 'Mio Abe', email: 'mio@example.com', password: PASSWORD };

export function consoleAt(url: string, token: string | null = null): Desk {
  return createApiClient(consoleRoutes, { baseUrl: url, token: () => token });
}

/** Uses up the link in a new server's greeting. */
export async function createModerator(url: string, greeting: string | null) {
  const code = /\/console\/setup#(\S+)/.exec(greeting ?? '')?.[1] ?? '';
  await consoleAt(url)('createFirstModerator', { body: { ...MODERATOR, code } });
}

export async function signInAs(url: string, { email, password } = MODERATOR) {
  const { token, moderator } = await consoleAt(url)('signIn', { body: { email, password } });
  return { ...moderator, token, call: consoleAt(url, token) };
}

export async function latestCaseAbout(desk: Desk, { id }: Pick<Actor, 'id'>) {
  const [latest] = (await desk('listUserCases', { params: { id } })).items;
  if (!latest) throw new Error('There is no case about this user.');
  return latest;
}

export function report(reporter: Actor, targetType: TargetType, targetId: string, reason = 'Please look') {
  return reporter.call('report', { body: { targetType, targetId, reason } });
}

/** A new worker's message to a new student. */
export async function messageOf(world: World, text: string, worker?: Actor) {
  const talk = await world.talk({ worker });
  const send = (words: string) =>
    talk.worker.call('sendMessage', { params: { id: talk.threadId }, body: { text: words } });
  return { ...talk, send, message: await send(text) };
}

export async function haveTextsRefused({ call }: Actor) {
  for (let count = 0; count < 5; count++) await call('noteRefusal', { body: { rule: 'slander' } });
}
