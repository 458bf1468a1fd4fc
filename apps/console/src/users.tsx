import type { Penalty } from '@alumni/contract/console';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Link, useParams } from 'react-router';
import { Choice, Failure, Field, Form } from './form';
import { call, refreshAll } from './server';
import { formatTime, isConfirmed, PENALTY_NAMES, titleOf } from './wording';

export function History({ id }: { id: string }): ReactElement {
  const { data: user, error } = useQuery({
    queryKey: ['user', id],
    queryFn: () => call('getUser', { params: { id } }),
  });
  if (!user || error) return <Failure error={error} />;
  return (
    <section className="card stack">
      <h2>
        <Link to={`/users/${id}`}>{user.name ?? 'No profile yet'}</Link>
      </h2>
      <p className="quiet">
        {user.email} · Yellow cards: {user.cards.length}
      </p>
      {user.suspension && (
        <div className="row">
          <p>
            Suspended until {formatTime(user.suspension.until)}: {user.suspension.reason}
          </p>
          <Form
            action="Lift the suspension"
            tone="plain"
            submit={() => call('liftSuspension', { params: { id } }).then(refreshAll)}
          />
        </div>
      )}
      {user.cards.map((card) => (
        <div key={card.id} className="row">
          <p>
            Card of {formatTime(card.createdAt)}: {card.reason}
          </p>
          <Form
            action="Take back"
            tone="plain"
            submit={() => call('undoCard', { params: { id: card.id } }).then(refreshAll)}
          />
        </div>
      ))}
      {user.cases.map((item) => (
        <p key={item.id}>
          <Link to={`/cases/${item.id}`}>{titleOf(item)}</Link> · {item.state} · {formatTime(item.openedAt)}
        </p>
      ))}
    </section>
  );
}

export function UserPage(): ReactElement {
  const { id = '' } = useParams();
  async function penalise(typed: (name: string) => string): Promise<void> {
    const penalty = typed('penalty') as Penalty;
    if (isConfirmed(penalty))
      await call('penalise', { params: { id }, body: { penalty, reason: typed('reason') } }).then(refreshAll);
  }
  return (
    <main className="stack">
      <h1>User</h1>
      <div className="columns">
        <History id={id} />
        <div className="card">
          <Form action="Apply the penalty" submit={penalise} clears>
            <Choice label="Penalty" name="penalty" options={PENALTY_NAMES} />
            <Field label="Reason, shown to the user" name="reason" autoComplete="off" />
          </Form>
        </div>
      </div>
    </main>
  );
}

export function UserSearch(): ReactElement {
  const { data, mutateAsync: find } = useMutation({
    mutationFn: (text: string) => call('findUsers', { query: { text } }),
  });
  return (
    <main className="stack">
      <h1>Users</h1>
      <Form action="Find" submit={(typed) => find(typed('text'))}>
        <Field label="Name or e-mail" name="text" autoComplete="off" />
      </Form>
      {data?.items.length === 0 && <p className="quiet">Nobody matches.</p>}
      {data?.items.map(({ id, name, email }) => (
        <Link key={id} className="card" to={`/users/${id}`}>
          {name ?? 'No profile yet'} · {email}
        </Link>
      ))}
    </main>
  );
}
