import { ACTION_NAMES, type CaseDetail } from '@alumni/contract/console';
import type { ReactElement } from 'react';
import { useRead } from '../../hooks/use-server';
import { notify } from '../../lib/notice';
import { call, refreshAll } from '../../lib/server';
import { formatTime } from '../../lib/time';
import { counted, ruleName, ruleTone, subjectOf } from '../../lib/wording';
import { ServerButton } from '../../ui/button';
import { Badge, Card, Columns } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Marked } from '../../ui/marked';
import { AuthorHistory } from './author-history';
import { CaseState } from './case-state';
import { Conversation } from './conversation';
import { Decision } from './decision';

function Evidence({ detail }: { detail: CaseDetail }): ReactElement {
  const { rule, flagged, snapshots, reports, openedAt, refusalsOnly } = detail;
  return (
    <section className="card stack" aria-label="Evidence">
      <header className="stack tight">
        <div className="cluster">
          <Badge tone={ruleTone(rule)}>{ruleName(rule)}</Badge>
          {flagged && <Badge>Flagged automatically</Badge>}
          {reports.length > 0 && <Badge tone="info">{counted(reports.length, 'report')}</Badge>}
        </div>
        <h2 className="heading">{subjectOf(detail)}</h2>
        <p className="caption">
          Opened {formatTime(openedAt)}
          {!refusalsOnly && '. The text is shown as it stood then.'}
        </p>
      </header>
      {snapshots.map((snapshot, index) => (
        <Marked key={index} {...snapshot} />
      ))}
      {reports.length > 0 && (
        <ul className="rows" aria-label="Reports">
          {reports.map((report, index) => (
            <li key={index}>
              <div>
                <p className="caption">
                  Reported {formatTime(report.createdAt)} · {ruleName(report.rule)}
                </p>
                <p className="typed">{report.reason}</p>
              </div>
            </li>
          ))}
        </ul>
      )}
    </section>
  );
}

function Outcome({ detail: { id, state, removed, actions } }: { detail: CaseDetail }): ReactElement {
  async function restore(): Promise<void> {
    await call('undoRemoval', { params: { id } });
    notify('The content is back.');
    await refreshAll();
  }
  return (
    <Card title="Decided">
      <div className="cluster">
        <CaseState state={state} removed={removed} />
      </div>
      <ul className="rows">
        {actions.map((entry) => (
          <li key={entry.id}>
            <div>
              <strong>{ACTION_NAMES[entry.action]}</strong>
              <p className="caption">
                {entry.moderator}, {formatTime(entry.at)}
              </p>
            </div>
          </li>
        ))}
      </ul>
      {removed && <ServerButton send={restore}>Restore the content</ServerButton>}
    </Card>
  );
}

interface CaseViewProps {
  id: string;
  /** `erased` says that the case went with its author's account. */
  onDecided(erased: boolean): Promise<void>;
}

export function CaseView({ id, onDecided }: CaseViewProps): ReactElement {
  return (
    <Loaded from={useRead('getCase', { params: { id } })}>
      {(detail) => (
        <Columns
          side={
            <>
              {detail.state === 'open' ? (
                <Decision detail={detail} onDecided={onDecided} />
              ) : (
                <Outcome detail={detail} />
              )}
              {detail.around.length > 0 && <AuthorHistory id={detail.authorId} shownCaseId={id} />}
            </>
          }
        >
          <Evidence detail={detail} />
          {detail.question && (
            <Card title="The post that it answers">
              <blockquote>{detail.question.removed ? <em>Removed</em> : detail.question.text}</blockquote>
            </Card>
          )}
          {/* With no conversation to fill this column, the history comes up here, into view. */}
          {detail.around.length > 0 ? (
            <Conversation detail={detail} />
          ) : (
            <AuthorHistory id={detail.authorId} shownCaseId={id} />
          )}
        </Columns>
      )}
    </Loaded>
  );
}
