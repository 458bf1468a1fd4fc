import type { Recruiter } from '@alumni/contract/console';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { usePages } from '../../hooks/use-server';
import { notify } from '../../lib/notice';
import { call, refreshAll } from '../../lib/server';
import { ServerButton } from '../../ui/button';
import { ConfirmButton } from '../../ui/dialog';
import { Avatar, Card, Page } from '../../ui/layout';
import { Paged } from '../../ui/loaded';

function RecruiterRow({
  userId,
  profile: { displayName, employment, isRecruiter },
}: Recruiter): ReactElement {
  async function setFlag(recruiter: boolean): Promise<void> {
    await call('setRecruiter', { params: { id: userId }, body: { recruiter } });
    notify(`${displayName} is ${recruiter ? 'now' : 'not'} a recruiter.`);
    await refreshAll();
  }
  return (
    <li>
      <Avatar name={displayName} />
      <Link to={`/users/${userId}`}>
        <strong>{displayName}</strong>
        <p className="caption">
          {employment?.company} · {employment?.jobType}
        </p>
      </Link>
      {isRecruiter ? (
        <ConfirmButton
          question={`Revoke the recruiter flag of ${displayName}?`}
          consequence="They can no longer publish internship postings, unless they ask again and it is granted."
          answer="Revoke the flag"
          send={() => setFlag(false)}
        >
          Revoke
        </ConfirmButton>
      ) : (
        <>
          <ServerButton send={() => setFlag(true)}>Grant</ServerButton>
          <ServerButton look="danger" send={() => setFlag(false)}>
            Refuse
          </ServerButton>
        </>
      )}
    </li>
  );
}

function RecruiterList({
  only,
  title,
  empty,
}: {
  only: 'asking' | 'holding';
  title: string;
  empty: string;
}): ReactElement {
  return (
    <Card title={title}>
      <Paged
        from={usePages('listRecruiters', { query: { only } }, { live: true })}
        empty={<p className="quiet">{empty}</p>}
      >
        {(workers) => (
          <ul className="rows">
            {workers.map((worker) => (
              <RecruiterRow key={worker.userId} {...worker} />
            ))}
          </ul>
        )}
      </Paged>
    </Card>
  );
}

export function RecruitersPage(): ReactElement {
  return (
    <Page title="Recruiters" about="Only recruiters can publish internship postings.">
      <RecruiterList
        only="asking"
        title="Asking for the flag"
        empty="Nobody is asking. Workers ask from My page."
      />
      <RecruiterList only="holding" title="Holding the flag" empty="Nobody holds it yet." />
    </Page>
  );
}
