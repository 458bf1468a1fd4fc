import { countCharacters, tidy } from '@alumni/contract';
import {
  type CaseDetail,
  consoleRoutes,
  LONGEST_QUOTED_PHRASE,
  type MarkedText,
} from '@alumni/contract/console';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useServerForm } from '../../hooks/use-server-form';
import { Form, Submit, TextField } from '../../ui/form';
import { Marked } from '../../ui/marked';
import { Option } from '../../ui/option';
import type { CaseDecision } from './decision';

const dismissalSchema = z
  .object({ allowing: z.boolean(), allow: z.string() })
  .transform(({ allowing, allow }): z.input<typeof consoleRoutes.decideCase.body> => ({
    remove: false,
    penalty: null,
    allow: allowing ? allow : undefined,
  }))
  .pipe(consoleRoutes.decideCase.body);

const words = new Intl.Segmenter('ja', { granularity: 'word' });

/** The first match with the word on each side of it, if that is short enough to allow. */
function suggestPhrase({ text, spans: [span] }: MarkedText): string {
  if (!span) return '';
  const all = [...words.segment(text)].filter(({ isWordLike }) => isWordLike);
  const before = all.findLast(({ index }) => index < span[0]);
  const after = all.find(({ index }) => index >= span[1]);
  const phrase = tidy(
    text.slice(before?.index ?? span[0], after ? after.index + after.segment.length : span[1]),
  );
  return countCharacters(phrase) <= LONGEST_QUOTED_PHRASE ? phrase : '';
}

interface DismissalProps {
  detail: CaseDetail;
  decide(decision: CaseDecision): Promise<void>;
}

export function Dismissal({ detail, decide }: DismissalProps): ReactElement {
  const flagged = detail.snapshots.find(({ spans }) => spans.length > 0);
  const form = useServerForm({
    schema: dismissalSchema,
    initial: { allowing: false, allow: flagged ? suggestPhrase(flagged) : '' },
    send: (decision, clientId) => decide({ ...decision, clientId }),
  });
  const allowing = useWatch({ control: form.fields.control, name: 'allowing' });
  return (
    <Form form={form}>
      <p className="quiet">Nothing is removed, and the author is not told.</p>
      {flagged && (
        <Option
          type="checkbox"
          label="The flag was wrong: allow a phrase from now on"
          {...form.fields.register('allowing')}
        />
      )}
      {flagged && allowing && (
        <>
          <Marked {...flagged} reasons={[]} />
          <TextField
            name="allow"
            label="Phrase to allow"
            hint={`Up to ${LONGEST_QUOTED_PHRASE} characters of the text. Every phone receives it, so leave out names. It is erased if the author leaves.`}
          />
        </>
      )}
      <Submit data-first>Dismiss the case</Submit>
    </Form>
  );
}
