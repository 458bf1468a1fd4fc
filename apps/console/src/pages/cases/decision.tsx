import { ApiError } from '@alumni/contract';
import { type CaseDetail, consoleRoutes } from '@alumni/contract/console';
import type { Rule } from '@alumni/text-check';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useServerForm } from '../../hooks/use-server-form';
import { notify } from '../../lib/notice';
import { call, refreshAll } from '../../lib/server';
import { subjectOf } from '../../lib/wording';
import { DialogButton } from '../../ui/dialog';
import { Form, Submit } from '../../ui/form';
import { Card } from '../../ui/layout';
import { Option } from '../../ui/option';
import { Failure } from '../../ui/states';
import { PENALTY_OUTCOMES, PenaltyFields, useDeletionCheck } from '../users/penalty-fields';
import { Dismissal } from './dismissal';

const { body } = consoleRoutes.decideCase;
export type CaseDecision = z.output<typeof body>;

const actionSchema = body.refine(({ remove, penalty }) => remove || penalty, {
  path: ['remove'],
  error: 'Choose removal or a penalty, or dismiss the case.',
});

const USUAL_REASONS: Record<Rule, string> = {
  slander: 'Insulting or demeaning someone',
  sexual: 'Sexual content or advances',
  solicitation: 'Selling or recruiting through the service',
  personal_info: 'Sharing or asking for personal details',
  unsafe_meeting: 'Inviting someone to an unsafe meeting',
};

function outcomeOf({ remove, penalty, allow }: CaseDecision): string {
  const done = [remove && 'Content removed.', penalty && PENALTY_OUTCOMES[penalty]].filter(Boolean);
  return done.join(' ') || (allow ? 'Case dismissed, and the phrase allowed.' : 'Case dismissed.');
}

interface DecisionProps {
  detail: CaseDetail;
  onDecided(erased: boolean): Promise<void>;
}

export function Decision({ detail, onDecided }: DecisionProps): ReactElement {
  const { id, rule, targetType, refusalsOnly } = detail;

  async function decide(decision: CaseDecision): Promise<void> {
    const erased = decision.penalty === 'delete';
    try {
      await call('decideCase', { params: { id }, body: decision });
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'wrong_state')) throw error;
      notify('This case had already been decided, so nothing was changed.');
      return refreshAll();
    }
    notify(outcomeOf(decision), erased ? undefined : `/cases/${id}`);
    await onDecided(erased);
  }

  const deletion = useDeletionCheck();
  const form = useServerForm({
    schema: actionSchema,
    // A case about a person is most often about what they did, so their profile stays unless asked.
    initial: { remove: targetType !== 'user', penalty: null, reason: rule ? USUAL_REASONS[rule] : '' },
    draft: `case ${id}`,
    send: async (decision, clientId) => {
      await deletion.confirm(decision.penalty);
      await decide({ ...decision, clientId });
    },
  });
  const { control, setValue, formState } = form.fields;
  const remove = useWatch({ control, name: 'remove' });

  return (
    <Card title="Decision">
      <Form form={form}>
        {!refusalsOnly && (
          <Option
            type="checkbox"
            label={
              targetType === 'user'
                ? 'Remove the profile’s text'
                : `Remove the ${subjectOf(detail).toLowerCase()}`
            }
            shortcut="R"
            checked={remove}
            onChange={() => setValue('remove', !remove, { shouldValidate: formState.isSubmitted })}
          />
        )}
        <PenaltyFields optional />
        <Failure message={formState.errors.remove?.message} />
        <Submit shortcut="Control+Enter">Take action</Submit>
      </Form>
      <DialogButton
        shortcut="D"
        title="Dismiss this case?"
        dialog={() => <Dismissal detail={detail} decide={decide} />}
      >
        Dismiss
      </DialogButton>
      {deletion.dialog}
    </Card>
  );
}
