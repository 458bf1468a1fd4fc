import { LIMITS } from '@alumni/contract';
import type { Penalty } from '@alumni/contract/console';
import { type ReactElement, type ReactNode, useState } from 'react';
import { flushSync } from 'react-dom';
import { useController, useFormContext, useFormState } from 'react-hook-form';
import { Abandoned } from '../../hooks/use-server-form';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { SentenceField } from '../../ui/form';
import { Option } from '../../ui/option';

export const PENALTY_OUTCOMES: Record<Penalty, string> = {
  card: 'Yellow card given.',
  suspend: `Suspended for ${LIMITS.suspensionDays} days.`,
  delete: 'The account has been erased.',
};

const CHOICES = [
  { penalty: null, label: 'No penalty', shortcut: 'N' },
  { penalty: 'card', label: 'Yellow card', shortcut: 'Y' },
  { penalty: 'suspend', label: `Suspend for ${LIMITS.suspensionDays} days`, shortcut: 'S' },
  { penalty: 'delete', label: 'Delete the account', shortcut: 'X' },
] as const;

/** The `penalty` and `reason` of the form around it. */
export function PenaltyFields({ optional }: { optional?: boolean }): ReactElement {
  const { field } = useController({ name: 'penalty' });
  const { setFocus } = useFormContext();
  const { errors } = useFormState({ name: 'reason' });

  function choose(penalty: Penalty | null, radio: HTMLElement): void {
    // Someone stepping through the choices with the arrow keys keeps their place. Anyone else goes on to the reason.
    const isStepping = radio.matches(':focus-visible') && field.value !== penalty;
    flushSync(() => field.onChange(penalty));
    if (penalty && !isStepping) setFocus('reason', { shouldSelect: true });
  }

  return (
    <>
      <fieldset className="options">
        <legend>Penalty</legend>
        {CHOICES.filter(({ penalty }) => optional || penalty).map(({ penalty, ...option }) => (
          <Option
            key={option.label}
            type="radio"
            name="penalty"
            checked={field.value === penalty}
            readOnly
            onClick={({ currentTarget }) => choose(penalty, currentTarget)}
            {...option}
          />
        ))}
      </fieldset>
      {(field.value || errors.reason) && (
        <SentenceField
          name="reason"
          label="Reason"
          hint={field.value === 'delete' ? undefined : 'The user will read this.'}
        />
      )}
    </>
  );
}

interface DeletionCheck {
  /** Resolves at once for any other penalty. Rejects with `Abandoned` if the moderator backs out. */
  confirm(penalty: Penalty | null): Promise<void>;
  dialog: ReactNode;
}

export function useDeletionCheck(): DeletionCheck {
  const [question, setQuestion] = useState<{ answer(confirmed: boolean): void }>();

  async function confirm(penalty: Penalty | null): Promise<void> {
    if (penalty !== 'delete') return;
    const confirmed = await new Promise<boolean>((answer) => setQuestion({ answer }));
    setQuestion(undefined);
    if (!confirmed) throw new Abandoned();
  }

  const dialog = question && (
    <Dialog title="Erase this account?" onClose={() => question.answer(false)}>
      <p>
        Their profile, messages, files and cases all go, and their open visits are cancelled. This cannot be
        undone.
      </p>
      <div className="actions">
        <Button look="destructive" onClick={() => question.answer(true)}>
          Erase the account
        </Button>
        <Button data-first onClick={() => question.answer(false)}>
          Cancel
        </Button>
      </div>
    </Dialog>
  );
  return { confirm, dialog };
}
