import { LIMITS, type OwnProfile, type VerifyStatus } from '@alumni/contract';
import type { CaseSummary, UserRecord } from '@alumni/contract/console';
import type { Tone } from '@alumni/palette';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import { notify } from '../../lib/notice';
import { call, refreshAll } from '../../lib/server';
import { formatDate, formatTime } from '../../lib/time';
import { counted, ruleName, subjectOf } from '../../lib/wording';
import { ServerButton } from '../../ui/button';
import { Badge } from '../../ui/layout';
import { CaseState } from '../cases/case-state';

const WORKER_STATES: Record<VerifyStatus, [Tone, string]> = {
  none: ['neutral', 'Worker, no documents yet'],
  pending: ['warning', 'Worker, awaiting verification'],
  approved: ['success', 'Verified worker'],
  rejected: ['danger', 'Worker, documents rejected'],
};

export function RoleBadge({ profile }: { profile: OwnProfile }): ReactElement {
  if (profile.role === 'student') return <Badge tone="info">Student</Badge>;
  const [tone, name] = WORKER_STATES[profile.verifyStatus];
  return <Badge tone={tone}>{profile.isRecruiter ? 'Verified recruiter' : name}</Badge>;
}

export function Standing({ user: { profile, cards, suspension } }: { user: UserRecord }): ReactElement {
  return (
    <div className="stack tight">
      <div className="cluster">
        {profile && <RoleBadge profile={profile} />}
        <Badge tone={cards.length > 0 ? 'warning' : 'neutral'}>
          {cards.length > 0 ? counted(cards.length, 'yellow card') : 'No yellow cards'}
        </Badge>
        {suspension && <Badge tone="danger">Suspended</Badge>}
      </div>
      {cards.length >= LIMITS.cardsToSuspend - 1 && (
        <p className="caption">Another card suspends them for {LIMITS.suspensionDays} days.</p>
      )}
    </div>
  );
}

async function undo(route: 'liftSuspension' | 'undoCard', id: string, outcome: string): Promise<void> {
  await call(route, { params: { id } });
  notify(outcome);
  await refreshAll();
}

/** The suspension and cards in force, each with its undo. */
export function Penalties({ user: { id, suspension, cards } }: { user: UserRecord }): ReactNode {
  if (!suspension && cards.length === 0) return null;
  return (
    <ul className="rows" aria-label="Penalties">
      {suspension && (
        <li>
          <div>
            <p className="caption">Suspended until {formatTime(suspension.until)}</p>
            <p className="typed">{suspension.reason}</p>
          </div>
          <ServerButton
            look="plain"
            aria-label="Lift the suspension"
            send={() => undo('liftSuspension', id, 'Suspension lifted.')}
          >
            Lift
          </ServerButton>
        </li>
      )}
      {cards.map((card) => (
        <li key={card.id}>
          <div>
            <p className="caption">Yellow card, {formatDate(card.createdAt)}</p>
            <p className="typed">{card.reason}</p>
          </div>
          <ServerButton
            look="plain"
            aria-label={`Take back the card for “${card.reason}”`}
            send={() => undo('undoCard', card.id, 'Card taken back.')}
          >
            Take back
          </ServerButton>
        </li>
      ))}
    </ul>
  );
}

export function CaseLinks({ cases }: { cases: CaseSummary[] }): ReactNode {
  if (cases.length === 0) return null;
  return (
    <ul className="rows" aria-label="Cases">
      {cases.map((summary) => (
        <li key={summary.id}>
          <Link to={`/cases/${summary.id}`}>
            <strong>{ruleName(summary.rule)}</strong>
            <p className="caption">
              {subjectOf(summary)}, {formatDate(summary.openedAt)}
            </p>
          </Link>
          <CaseState state={summary.state} removed={summary.removed} />
        </li>
      ))}
    </ul>
  );
}
