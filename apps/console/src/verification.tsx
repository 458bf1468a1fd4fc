import { INDUSTRY_NAMES } from '@alumni/contract';
import type { Submission } from '@alumni/contract/console';
import { useQuery } from '@tanstack/react-query';

import { type ReactElement, useState } from 'react';
import { Document } from './document';
import { Failure, Field, Form } from './form';
import { formatTime } from './wording';
import { call, queries, REFRESH_MS } from './server';

const refresh = (): Promise<void> => queries.invalidateQueries({ queryKey: ['submissions'] });

function Claim({ id, legalName, submittedAt, profile, documents }: Submission): ReactElement {
  const { employment } = profile;
  const params = { id };
  const facts = {
    'Legal name': legalName,
    Company: employment?.company,
    Job: employment && `${employment.jobType}, since ${employment.joinYear}`,
    Industry: employment && INDUSTRY_NAMES[employment.industry],
    University: `${profile.university}, ${profile.gradYear}`,
    Sent: formatTime(submittedAt),
  };
  return (
    <section className="card stack">
      <h2>{profile.displayName}</h2>
      <div className="columns">
        <dl>
          {Object.entries(facts).map(([name, value]) => (
            <div key={name}>
              <dt>{name}</dt>
              <dd>{value}</dd>
            </div>
          ))}
        </dl>
        {documents.map((document) => (
          <Document key={document.id} {...document} />
        ))}
      </div>
      <div className="columns">
        <Form
          action="Approve"
          submit={(typed) =>
            call('approve', { params, body: { recruiter: typed('recruiter') === 'on' } }).then(refresh)
          }
        >
          <p className="quiet">
            {profile.recruiterRequested
              ? 'They ask to be a recruiter.'
              : 'They did not ask to be a recruiter.'}
          </p>
          <label className="tick">
            <input type="checkbox" name="recruiter" />
            Grant the recruiter flag
          </label>
        </Form>
        <Form
          action="Reject"
          tone="danger"
          submit={(typed) => call('reject', { params, body: { reason: typed('reason') } }).then(refresh)}
        >
          <Field label="Reason for rejecting, shown to the worker" name="reason" autoComplete="off" />
        </Form>
      </div>
    </section>
  );
}

export function VerificationQueue(): ReactElement {
  const { data, error } = useQuery({
    queryKey: ['submissions'],
    queryFn: () => call('listSubmissions'),
    refetchInterval: REFRESH_MS,
  });
  const [chosenId, choose] = useState<string>();
  const shown = data?.items.find(({ id }) => id === chosenId) ?? data?.items[0];
  return (
    <main className="stack">
      <h1>Verification</h1>
      <Failure error={error} />
      <p className="quiet">
        {!data ? 'Loading…' : shown ? `${data.waiting} waiting, oldest first` : 'No documents are waiting'}
      </p>
      {shown && (
        <div className="queue">
          <nav className="stack" aria-label="Waiting workers">
            {data?.items.map(({ id, profile }) => (
              <button key={id} className="waiting" aria-current={id === shown.id} onClick={() => choose(id)}>
                {profile.displayName}
                <br />
                <span className="quiet">{profile.employment?.company}</span>
              </button>
            ))}
          </nav>
          <Claim key={shown.id} {...shown} />
        </div>
      )}
    </main>
  );
}
