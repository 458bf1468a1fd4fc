import type { ErrorCode } from '@alumni/contract';
import type { Person } from './people';
import type { Scene } from './scene';

/**
 * The owner is whichever of the scene's student and worker the call is made for. `stranger` has the owner's role.
 * `blocked` is the owner once the other has blocked them, and `suspended` the owner once suspended.
 * `unverified` is the scene's worker once their approval has lapsed.
 */
export const CALLERS = [
  'nobody',
  'moderator',
  'stranger',
  'owner',
  'blocked',
  'unverified',
  'suspended',
] as const;
export type CallerKind = (typeof CALLERS)[number];
export type Outcome = 'ok' | ErrorCode;

/** Any value may be a promise. `id` is short for `params.id`, and `given` only has to exist first. */
export interface Input {
  id?: unknown;
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  form?: FormData | Promise<FormData>;
  given?: unknown;
}

/** `self` is the user who calls, or else the owner; `other` is the scene's person of the other role. */
type InputFor = (scene: Scene, people: { self: Person; other: Person }) => Input;

export interface Line {
  owner: 'student' | 'worker';
  outcomes: Record<CallerKind, Outcome>;
  input: InputFor;
}

const nothing = () => ({});
const all = (outcome: Outcome) =>
  Object.fromEntries(CALLERS.map((kind) => [kind, outcome])) as Line['outcomes'];

/** The same outcome for everyone. */
export function anyone(outcome: Outcome, input: InputFor = nothing): Line {
  return { owner: 'student', outcomes: all(outcome), input };
}

/** Open to every user, even a suspended one. */
export function signedIn(input: InputFor = nothing): Line {
  return {
    owner: 'student',
    outcomes: { ...all('ok'), nobody: 'signed_out', moderator: 'signed_out' },
    input,
  };
}

export function moderator(input: InputFor = nothing): Line {
  return { owner: 'student', outcomes: { ...all('signed_out'), moderator: 'ok' }, input };
}

function ownedBy(owner: Line['owner']) {
  return (stranger: Outcome, blocked: Outcome, unverified: Outcome, input: InputFor = nothing): Line => ({
    owner,
    outcomes: { ...signedIn().outcomes, suspended: 'suspended', stranger, blocked, unverified },
    input,
  });
}

/** The owner succeeds; nobody, a moderator and a suspended user are turned away; the other three are given. */
export const student = ownedBy('student');
export const worker = ownedBy('worker');
