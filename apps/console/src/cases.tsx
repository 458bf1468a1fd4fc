import { type Message, RULE_NAMES } from '@alumni/contract';
import { type CaseSummary, PENALTIES } from '@alumni/contract/console';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useParams } from 'react-router';
import { Choice, Failure, Field, Form } from './form';
import { Marked } from './marked';
import { call, REFRESH_MS, refreshAll } from './server';
import { History } from './users';
import { formatTime, isConfirmed, PENALTY_NAMES, titleOf } from './wording';

function Line({ message, about }: { message: Message; about: CaseSummary }): ReactElement {
  const { id, senderId, attachment } = message;
  async function openFile(): Promise<void> {
    const bytes = await call('getCaseFile', { params: { id: about.id, messageId: id } });
    open(URL.createObjectURL(new Blob([bytes], { type: attachment?.mediaType })));
  }
  return (
    <blockquote className={id === about.targetId ? 'target' : undefined}>
      <p className="quiet">
        {senderId === about.authorId ? 'Author' : senderId ? 'Other person' : 'Service'} ·{' '}
        {formatTime(message.sentAt)}
      </p>
      {message.removed
        ? 'Removed'
        : message.withdrawn
          ? 'Withdrawn user'
          : [message.text, message.visit?.placeName].filter(Boolean).join(': ')}
      {attachment && <Form action={`Open ${attachment.name}`} tone="plain" submit={openFile} />}
    </blockquote>
  );
}

function Decision({ id, phrase }: { id: string; phrase: string }): ReactElement {
  const params = { id };
  async function act(typed: (name: string) => string): Promise<void> {
    const penalty = PENALTIES.find((name) => name === typed('penalty')) ?? null;
    const remove = typed('remove') === 'on';
    if (!remove && !penalty) throw new Error('Choose removal or a penalty, or dismiss the case.');
    if (isConfirmed(penalty))
      await call('decideCase', { params, body: { remove, penalty, reason: typed('reason') } }).then(
        refreshAll,
      );
  }
  async function dismiss(typed: (name: string) => string): Promise<void> {
    if (typed('allow')) await call('saveWords', { body: { lines: phrase, list: 'allowed', rule: null } });
    await call('decideCase', { params, body: { remove: false, penalty: null } }).then(refreshAll);
  }
  return (
    <div className="columns">
      <Form action="Take action" submit={act}>
        <label className="tick">
          <input type="checkbox" name="remove" defaultChecked />
          Remove the content
        </label>
        <Choice label="Penalty" name="penalty" options={{ none: 'None', ...PENALTY_NAMES }} />
        <Field label="Reason, shown to the author" name="reason" autoComplete="off" />
      </Form>
      <Form action="Dismiss" tone="plain" submit={dismiss}>
        {phrase && (
          <label className="tick">
            <input type="checkbox" name="allow" />
            Allow “{phrase}” from everyone from now on
          </label>
        )}
      </Form>
    </div>
  );
}

function Case({ id }: { id: string }): ReactElement {
  const { data, error } = useQuery({
    queryKey: ['case', id],
    queryFn: () => call('getCase', { params: { id } }),
  });
  if (!data || error) return <Failure error={error} />;
  const [first] = data.snapshots;
  const phrase = first?.spans[0] ? first.text.slice(...first.spans[0]).replace(/\s+/g, ' ') : '';
  return (
    <div className="stack">
      <section className="card stack">
        <h2>{titleOf(data)}</h2>
        {data.snapshots.map((snapshot) => (
          <Marked key={snapshot.text} {...snapshot} />
        ))}
        {data.reports.map(({ rule, reason }, index) => (
          <p key={index}>
            <strong>Report{rule && ` of ${RULE_NAMES[rule].toLowerCase()}`}:</strong> {reason}
          </p>
        ))}
        {data.state === 'open' ? (
          <Decision id={id} phrase={phrase} />
        ) : (
          <p className="quiet">This case was {data.state}.</p>
        )}
        {data.removed && (
          <Form
            action="Restore the content"
            tone="plain"
            submit={() => call('undoRemoval', { params: { id } }).then(refreshAll)}
          />
        )}
      </section>
      {data.around.length > 0 && (
        <section className="card stack">
          <h2>Messages around it</h2>
          {data.around.map((message) => (
            <Line key={message.id} message={message} about={data} />
          ))}
        </section>
      )}
      <History id={data.authorId} />
    </div>
  );
}

export function CasePage(): ReactElement {
  return (
    <main className="stack">
      <h1>Case</h1>
      <Case id={useParams().id ?? ''} />
    </main>
  );
}

export function CaseQueue({ queue }: { queue: 'reported' | 'flagged' }): ReactElement {
  const { data, error } = useQuery({
    queryKey: ['cases', queue],
    queryFn: () => call('listCases', { query: { queue } }),
    refetchInterval: REFRESH_MS,
  });
  const [chosenId, choose] = useState<string>();
  const shownId = (data?.items.find(({ id }) => id === chosenId) ?? data?.items[0])?.id;
  // Holds the case on screen when a worse one arrives, so that a decision cannot land on the wrong one.
  if (shownId !== chosenId) choose(shownId);
  return (
    <main className="stack">
      <h1>{queue === 'reported' ? 'Reports' : 'Flagged content'}</h1>
      <Failure error={error} />
      <p className="quiet">
        {!data ? 'Loading…' : shownId ? 'Worst first, then oldest' : 'No cases are waiting'}
      </p>
      {shownId && (
        <div className="queue">
          <nav className="stack" aria-label="Open cases">
            {data?.items.map((item) => (
              <button
                key={item.id}
                className="waiting"
                aria-current={item.id === shownId}
                onClick={() => choose(item.id)}
              >
                {titleOf(item)}
                <br />
                <span className="quiet">{formatTime(item.openedAt)}</span>
              </button>
            ))}
          </nav>
          <Case key={shownId} id={shownId} />
        </div>
      )}
    </main>
  );
}
