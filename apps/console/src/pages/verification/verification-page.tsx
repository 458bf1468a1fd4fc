import type { DocumentKind } from '@alumni/contract';
import type { Submission } from '@alumni/contract/console';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useQueue } from '../../hooks/use-queue';
import { useFileUrl, usePages, useRead } from '../../hooks/use-server';
import { formatAge, formatTime } from '../../lib/time';
import { factsOf } from '../../lib/wording';
import { FileView } from '../../ui/file-view';
import { Card, Columns, Facts } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { QueueView } from '../../ui/queue-view';
import { RoleBadge } from '../users/record-parts';
import { Verdict } from './verdict';

const DOCUMENT_NAMES: Record<DocumentKind, string> = {
  identity: 'Identity document',
  affiliation: 'Affiliation document',
};

function DocumentCard({ id, kind, mediaType }: Submission['documents'][number]): ReactElement {
  const name = DOCUMENT_NAMES[kind];
  return (
    <Card title={name}>
      <FileView
        url={useFileUrl('getDocument', { params: { id } }, mediaType)}
        name={name}
        mediaType={mediaType}
      />
    </Card>
  );
}

function Claim({
  submission: { userId, legalName, submittedAt, profile },
}: {
  submission: Submission;
}): ReactElement {
  return (
    <Card title="What they claim">
      <Facts
        facts={{
          'Legal name': legalName,
          'Name on profile': profile.displayName,
          ...factsOf(profile),
          Sent: formatTime(submittedAt),
        }}
      />
      <Link to={`/users/${userId}`}>See their record</Link>
    </Card>
  );
}

function SubmissionView({ id, onDecided }: { id: string; onDecided(): Promise<void> }): ReactElement {
  return (
    <Loaded from={useRead('getSubmission', { params: { id } })}>
      {(submission) => (
        <Columns
          side={
            <>
              {submission.decidedAt ? (
                <Card title="Decided">
                  <div className="cluster">
                    <RoleBadge profile={submission.profile} />
                    <span className="caption">{formatTime(submission.decidedAt)}</span>
                  </div>
                  {submission.profile.verifyReason && (
                    <p className="typed">{submission.profile.verifyReason}</p>
                  )}
                </Card>
              ) : (
                <Verdict submission={submission} onDecided={onDecided} />
              )}
              <Claim submission={submission} />
            </>
          }
        >
          {submission.documents
            .toSorted((a, b) => b.kind.localeCompare(a.kind))
            .map((document) => (
              <DocumentCard key={document.id} {...document} />
            ))}
        </Columns>
      )}
    </Loaded>
  );
}

export function VerificationPage(): ReactElement {
  const queue = useQueue('/verification', usePages('listSubmissions', {}, { live: true }));
  return (
    <QueueView
      queue={queue}
      title="Verification"
      order="Oldest first"
      empty="No documents are waiting"
      row={({ profile, submittedAt }) => (
        <>
          <span className="spread">
            <strong className="clipped">{profile.displayName}</strong>
            <span className="caption">{formatAge(submittedAt)}</span>
          </span>
          <span className="caption clipped">{profile.employment?.company}</span>
        </>
      )}
    >
      {(id) => <SubmissionView id={id} onDecided={queue.advance} />}
    </QueueView>
  );
}
