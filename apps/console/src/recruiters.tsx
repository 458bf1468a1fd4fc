import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Failure, Form } from './form';
import { call, REFRESH_MS } from './server';

export function Recruiters(): ReactElement {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['recruiters'],
    queryFn: ({ pageParam }) => call('listRecruiters', { query: { cursor: pageParam } }),
    initialPageParam: '',
    getNextPageParam: ({ next }) => next,
    refetchInterval: REFRESH_MS,
  });
  const workers = data?.pages.flatMap(({ items }) => items);
  const setFlag = (id: string, recruiter: boolean) => () =>
    call('setRecruiter', { params: { id }, body: { recruiter } }).then(() => refetch());

  return (
    <main className="stack">
      <h1>Recruiters</h1>
      <Failure error={error} />
      {workers?.length === 0 && <p className="quiet">Nobody holds or asks for the recruiter flag.</p>}
      {workers?.map(({ userId, profile: { displayName, employment, isRecruiter } }) => (
        <section key={userId} className="card row">
          <div>
            <h2>{displayName}</h2>
            <p className="quiet">
              {employment?.company} · {employment?.jobType} ·{' '}
              {isRecruiter ? 'Recruiter' : 'Asks to be a recruiter'}
            </p>
          </div>
          <div className="row">
            {!isRecruiter && <Form action="Grant" submit={setFlag(userId, true)} />}
            <Form action={isRecruiter ? 'Revoke' : 'Refuse'} tone="danger" submit={setFlag(userId, false)} />
          </div>
        </section>
      ))}
      {hasNextPage && <button onClick={() => void fetchNextPage()}>Show more</button>}
    </main>
  );
}
