import { RULE_NAMES } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import type { ListEntry, WordList } from '@alumni/text-check';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useServerForm } from '../../hooks/use-server-form';
import { notify } from '../../lib/notice';
import { call, refreshAll } from '../../lib/server';
import { Form, SelectField, Submit, TextArea, TextField } from '../../ui/form';

export const LIST_NAMES: Record<WordList, string> = {
  banned: 'Banned words',
  watched: 'Watched words',
  allowed: 'Allowed phrases',
};

export const LIST_EFFECTS: Record<WordList, string> = {
  banned: 'Always refused, however disguised, unless inside an allowed phrase or a longer innocent word.',
  watched: 'Refused, flagged or passed by their context. One that you add is flagged.',
  allowed: 'Nothing inside these is refused or flagged.',
};

interface WordFormProps {
  list: WordList;
  /** Without one, the form adds any number of words. */
  edited?: ListEntry;
  onSaved(list: WordList): void;
}

export function WordForm({ list, edited, onSaved }: WordFormProps): ReactElement {
  const form = useServerForm({
    schema: consoleRoutes.saveWords.body,
    initial: { lines: edited?.text ?? '', list, rule: edited?.rule ?? null },
    draft: edited ? undefined : `words ${list}`,
    async send(body) {
      await call('saveWords', { body: { ...body, replaces: edited?.text } });
      notify(`Saved to ${LIST_NAMES[body.list].toLowerCase()}, and in force now.`);
      onSaved(body.list);
      await refreshAll();
    },
  });
  const chosen = useWatch({ control: form.fields.control, name: 'list' });
  return (
    <Form form={form}>
      {edited ? (
        <TextField name="lines" label="Word or phrase" />
      ) : (
        <TextArea
          name="lines"
          label="Words or phrases"
          rows={6}
          hint="One on each line, as plain text with no patterns. One already listed is changed."
        />
      )}
      <SelectField name="list" label="List" options={LIST_NAMES} hint={LIST_EFFECTS[chosen]} />
      {chosen !== 'allowed' && (
        <SelectField name="rule" label="Rule" options={{ '': 'Choose a rule', ...RULE_NAMES }} />
      )}
      <Submit>Save</Submit>
    </Form>
  );
}
