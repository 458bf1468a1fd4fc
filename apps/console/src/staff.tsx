import { ACTION_NAMES } from '@alumni/contract/console';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Failure, Field, Form } from './form';
import { call, refreshAll } from './server';
import { formatTime } from './wording';

export function Moderators(): ReactElement {
  const { data, error } = useQuery({ queryKey: ['moderators'], queryFn: () => call('listModerators') });
  return (
    <main className="stack">
      <h1>Moderators</h1>
      <Failure error={error} />
      <div className="columns">
        <section className="card stack">
          {data?.items.map(({ id, name, email }) => (
            <p key={id}>
              <strong>{name}</strong> · {email}
            </p>
          ))}
        </section>
        <section className="card">
          <Form
            action="Add a moderator"
            clears
            submit={(typed) =>
              call('addModerator', {
                body: { name: typed('name'), email: typed('email'), password: typed('password') },
              }).then(refreshAll)
            }
          >
            <Field label="Name" name="name" autoComplete="off" />
            <Field label="E-mail" name="email" type="email" autoComplete="off" />
            <Field label="Password" name="password" type="password" autoComplete="new-password" />
          </Form>
        </section>
      </div>
    </main>
  );
}

export function Log(): ReactElement {
  const { data, error, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['log'],
    queryFn: ({ pageParam }) => call('listLog', { query: { cursor: pageParam } }),
    initialPageParam: '',
    getNextPageParam: ({ next }) => next,
  });
  return (
    <main className="stack">
      <h1>Log</h1>
      <Failure error={error} />
      {data?.pages[0]?.items.length === 0 && <p className="quiet">Nothing has been read or done yet.</p>}
      {data?.pages
        .flatMap(({ items }) => items)
        .map(({ id, at, moderator, action, userId }) => (
          <p key={id}>
            <span className="quiet">{formatTime(at)}</span> · {moderator} ·{' '}
            {userId ? <Link to={`/users/${userId}`}>{ACTION_NAMES[action]}</Link> : ACTION_NAMES[action]}
          </p>
        ))}
      {hasNextPage && <button onClick={() => void fetchNextPage()}>Show more</button>}
    </main>
  );
}
