import { consoleRoutes } from '@alumni/contract/console';
import type { Tone } from '@alumni/palette';
import type { Surface, Verdict } from '@alumni/text-check';
import { type ReactElement, useState } from 'react';
import type { z } from 'zod';
import { useRead } from '../../hooks/use-server';
import { useServerForm } from '../../hooks/use-server-form';
import { ruleName } from '../../lib/wording';
import { Form, SelectField, Submit, TextArea } from '../../ui/form';
import { Badge, Card } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Marked } from '../../ui/marked';

const SURFACE_NAMES: Record<Surface, string> = {
  message: 'Message',
  post: 'Post',
  comment: 'Comment',
  profile: 'Profile',
  review: 'Review',
  offer: 'Offer or posting',
  visit: 'A visit’s place',
  entry_sheet: 'Entry sheet',
  file_name: 'File name',
};

const VERDICTS: Record<Verdict, [Tone, string]> = {
  pass: ['success', 'Sent'],
  flag: ['warning', 'Sent and flagged'],
  refuse: ['danger', 'Refused'],
};

type Trial = z.output<typeof consoleRoutes.tryText.body>;

/** A query, so that the verdict follows each change to the lists. */
function Finding({ trial }: { trial: Trial }): ReactElement {
  return (
    <Loaded from={useRead('tryText', { body: trial })}>
      {({ verdict, rule, ...marked }) => {
        const [tone, name] = VERDICTS[verdict];
        return (
          <>
            <div className="cluster">
              <Badge tone={tone}>{rule ? `${name}: ${ruleName(rule)}` : name}</Badge>
            </div>
            {rule ? (
              <Marked {...marked} />
            ) : (
              <p className="quiet">It breaks no rule that the checker can see.</p>
            )}
          </>
        );
      }}
    </Loaded>
  );
}

export function TestBox(): ReactElement {
  const [trial, setTrial] = useState<Trial>();
  const form = useServerForm({
    schema: consoleRoutes.tryText.body,
    initial: { text: '', surface: 'message' },
    keepsValues: true,
    send: async (typed) => setTrial(typed),
  });
  return (
    <Card title="Test box">
      <Form form={form}>
        <TextArea name="text" label="Text to try" rows={3} />
        <SelectField name="surface" label="Written in" options={SURFACE_NAMES} />
        <Submit look="outlined" shortcut="Control+Enter">
          Check
        </Submit>
      </Form>
      <div className="stack tight" aria-live="polite">
        {trial && <Finding trial={trial} />}
      </div>
    </Card>
  );
}
