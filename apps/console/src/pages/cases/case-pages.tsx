import type { CaseQueue, CaseSummary } from '@alumni/contract/console';
import type { ReactElement } from 'react';
import { useNavigate, useParams } from 'react-router';
import { useQueue } from '../../hooks/use-queue';
import { usePages } from '../../hooks/use-server';
import { refreshAll } from '../../lib/server';
import { formatAge } from '../../lib/time';
import { counted, NO_PROFILE, ruleName, ruleTone, subjectOf } from '../../lib/wording';
import { Badge, Page } from '../../ui/layout';
import { QueueView } from '../../ui/queue-view';
import { CaseView } from './case-view';

const QUEUE_WORDING: Record<CaseQueue, { title: string; empty: string }> = {
  reported: { title: 'Reports', empty: 'No reports are waiting' },
  flagged: { title: 'Flagged content', empty: 'No flags are waiting' },
};

function CaseRow({ summary }: { summary: CaseSummary }): ReactElement {
  const { rule, authorName, openedAt, reportCount } = summary;
  return (
    <>
      <span className="cluster">
        <Badge tone={ruleTone(rule)}>{ruleName(rule)}</Badge>
      </span>
      <span className="spread">
        <strong className="clipped">{authorName ?? NO_PROFILE}</strong>
        <span className="caption">{formatAge(openedAt)}</span>
      </span>
      <span className="caption">
        {subjectOf(summary)}
        {reportCount > 0 && ` · ${counted(reportCount, 'report')}`}
      </span>
    </>
  );
}

export function CaseQueuePage({ name }: { name: CaseQueue }): ReactElement {
  const queue = useQueue(`/${name}`, usePages('listCases', { query: { queue: name } }, { live: true }));
  return (
    <QueueView
      queue={queue}
      {...QUEUE_WORDING[name]}
      order="Worst first, then oldest"
      row={(summary) => <CaseRow summary={summary} />}
    >
      {(id) => <CaseView id={id} onDecided={queue.advance} />}
    </QueueView>
  );
}

export function CasePage(): ReactElement {
  const { id = '' } = useParams();
  const navigate = useNavigate();
  return (
    <Page title="Case">
      <CaseView key={id} id={id} onDecided={async (erased) => (erased ? navigate('/users') : refreshAll())} />
    </Page>
  );
}
