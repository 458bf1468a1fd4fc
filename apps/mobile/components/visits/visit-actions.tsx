import type { Visit } from '@alumni/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Checkbox, Column, Row, Text } from '@/components/ui';
import { askToNotify } from '@/hooks/talks/use-alerts';
import { useCalendarDownload } from '@/hooks/talks/use-private-file';
import { useThreadWrite } from '@/hooks/talks/use-thread-write';
import { useAccount } from '@/hooks/use-account';
import { type Question } from '@/lib/prompts';
import type { VisitStep } from '@/lib/talks/visit-steps';

export const PLEDGE = 'I pledge that no alcohol will be served';

const QUESTIONS = {
  declineVisit: {
    title: 'Decline this visit?',
    message: 'To suggest another time or place, counter-propose instead.',
    confirmLabel: 'Decline visit',
    cancelLabel: 'Go back',
    danger: true,
  },
  cancelVisit: {
    title: 'Cancel this visit?',
    message: 'The other person will be told.',
    confirmLabel: 'Yes, cancel it',
    cancelLabel: 'Keep it',
    danger: true,
  },
} satisfies Record<string, Question>;

interface CallOffProps {
  visit: Visit;
  route: keyof typeof QUESTIONS;
  label: string;
}

function CallOff({ visit, route, label }: CallOffProps): ReactElement {
  const press = useThreadWrite(route, visit.threadId).press({ params: { id: visit.id } }, QUESTIONS[route]);
  return <Button compact variant="outlined" label={label} {...press} style={SHARING} />;
}

function Answer({ visit }: { visit: Visit }): ReactElement {
  const accept = useThreadWrite('acceptVisit', visit.threadId);
  const [noAlcohol, setNoAlcohol] = useState(false);
  const [tried, setTried] = useState(false);

  async function send(): Promise<void> {
    setTried(true);
    if (noAlcohol && (await accept.run({ params: { id: visit.id }, body: { noAlcohol } }))) askToNotify();
  }

  return (
    <Column gap="sm">
      <Checkbox
        label={PLEDGE}
        value={noAlcohol}
        onChange={setNoAlcohol}
        error={tried && !noAlcohol ? 'Tick the pledge to accept.' : undefined}
      />
      <Button compact label="Accept" busy={accept.busy} disabled={accept.disabled} onPress={send} />
      <Row wrap>
        <CallOff visit={visit} route="declineVisit" label="Decline" />
        <Button
          compact
          variant="outlined"
          label="Counter-propose"
          disabled={accept.disabled}
          onPress={() => router.push(`/visits/${visit.id}/counter`)}
          style={SHARING}
        />
      </Row>
    </Column>
  );
}

function Upcoming({ visit }: { visit: Visit }): ReactElement {
  const calendar = useCalendarDownload(visit.id);
  return (
    <>
      <Text variant="small" ink="quiet">
        You both pledged that no alcohol will be served.
      </Text>
      <Row wrap>
        <CallOff visit={visit} route="cancelVisit" label="Cancel visit" />
        <Button
          compact
          variant="tinted"
          label="Add to calendar"
          busy={calendar.busy}
          onPress={calendar.start}
          style={SHARING}
        />
      </Row>
    </>
  );
}

function Complete({ visit }: { visit: Visit }): ReactElement {
  const isStudent = visit.studentId === useAccount().id;
  const { run, busy, disabled } = useThreadWrite('completeVisit', visit.threadId);
  async function onPress(): Promise<void> {
    if ((await run({ params: { id: visit.id } })) && isStudent) router.push(`/visits/${visit.id}/review`);
  }
  return <Button compact icon="checkmark" label="Mark completed" {...{ busy, disabled, onPress }} />;
}

interface Props {
  visit: Visit;
  step: VisitStep;
  threadOpen: boolean;
}

/** What this user can do about a visit now. Completing and reviewing outlast a block. */
export function VisitActions({ visit, step, threadOpen }: Props): ReactElement | null {
  const conduct = (
    <Button
      compact
      variant="plain"
      // The review form asks the question too, but a student may think better of their answer.
      label={step === 'reviewed' ? 'Report a broken rule' : 'Did it keep to the rules?'}
      onPress={() => router.push(`/visits/${visit.id}/conduct`)}
    />
  );
  switch (step) {
    case 'to_answer':
      return threadOpen ? <Answer visit={visit} /> : null;
    case 'awaiting_answer':
      return (
        <>
          <Text variant="small" ink="quiet">
            Waiting for their answer.
          </Text>
          <CallOff visit={visit} route="cancelVisit" label="Cancel proposal" />
        </>
      );
    case 'upcoming':
      return <Upcoming visit={visit} />;
    case 'to_complete':
      return <Complete visit={visit} />;
    case 'to_review':
      return (
        <Column gap="xs">
          <Button
            compact
            icon="star"
            label="Write a review"
            onPress={() => router.push(`/visits/${visit.id}/review`)}
          />
          {conduct}
        </Column>
      );
    case 'reviewed':
      return conduct;
    default:
      return null;
  }
}

/** Two buttons share a line while they fit, and take one each under large text. */
const SHARING = { flexGrow: 1 };
