import { matchKey, RULE_NAMES } from '@alumni/contract';
import { type Rule, WORD_LISTS, type WordList } from '@alumni/text-check';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Choice, Failure, Field, Form } from './form';
import { Marked } from './marked';
import { call, refreshAll } from './server';

const LIST_NAMES: Record<WordList, string> = {
  banned: 'Banned words',
  watched: 'Watched words',
  allowed: 'Allowed phrases',
};
const VERDICT_NAMES = { pass: 'Sent', flag: 'Sent and flagged', refuse: 'Refused' };
const SHOWN_IN_A_LIST = 30;

function Trial(): ReactElement {
  const { data, mutateAsync } = useMutation({
    mutationFn: (text: string) => call('tryText', { body: { text } }),
  });
  return (
    <section className="card stack">
      <Form action="Check" submit={(typed) => mutateAsync(typed('text'))}>
        <Field label="Try a message" name="text" autoComplete="off" />
      </Form>
      <p role="status">
        <strong>
          {data && VERDICT_NAMES[data.verdict]}
          {data?.rule && `: ${RULE_NAMES[data.rule]}`}
        </strong>
      </p>
      {data && <Marked {...data} />}
    </section>
  );
}

function save(typed: (name: string) => string): Promise<void> {
  const body = { lines: typed('lines'), list: typed('list') as WordList, rule: typed('rule') as Rule };
  // The box is no Field, so its error shows at the foot of the form.
  return call('saveWords', { body }).then(refreshAll, (error: Error) =>
    Promise.reject(new Error(error.message)),
  );
}

export function WordLists(): ReactElement {
  const { data, error } = useQuery({ queryKey: ['words'], queryFn: () => call('listWords') });
  const [filter, setFilter] = useState('');
  const matching =
    data?.items.filter(({ text }) => matchKey(text).includes(matchKey(filter))).reverse() ?? [];
  return (
    <main className="stack">
      <h1>Word lists</h1>
      <div className="columns">
        <section className="card">
          <Form action="Save" submit={save} clears>
            <label>
              Words or phrases, one on each line. Saving a listed word changes it.
              <textarea name="lines" rows={3} />
            </label>
            <div className="row">
              <Choice label="List" name="list" options={LIST_NAMES} />
              <Choice label="Rule" name="rule" options={RULE_NAMES} />
            </div>
          </Form>
        </section>
        <Trial />
      </div>
      <Failure error={error} />
      <Field label="Filter the lists" name="filter" onChange={(event) => setFilter(event.target.value)} />
      <div className="columns">
        {WORD_LISTS.map((list) => {
          const entries = matching.filter((entry) => entry.list === list);
          return (
            <section key={list} className="card stack">
              <h2>
                {LIST_NAMES[list]} ({entries.length})
              </h2>
              {entries.slice(0, SHOWN_IN_A_LIST).map(({ text, rule }, index) => (
                <div key={`${text} ${index}`} className="row">
                  <p>
                    {text} <span className="quiet">{rule && RULE_NAMES[rule]}</span>
                  </p>
                  <Form
                    action="Remove"
                    tone="danger"
                    submit={() => call('removeWord', { body: { text } }).then(refreshAll)}
                  />
                </div>
              ))}
              {entries.length > SHOWN_IN_A_LIST && <p className="quiet">Filter to see the rest.</p>}
            </section>
          );
        })}
      </div>
    </main>
  );
}
