import {
  LIMITS,
  presetsFor,
  type Account,
  type ApiError,
  type Person,
  type PersonDetail,
  type TalkRequest,
} from '@alumni/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { PersonLine } from '@/components/profile/person-line';
import { Button, Card, Column, FailureLine, RadioCard, ScrollScreen, Text } from '@/components/ui';
import { askToNotify } from '@/hooks/talks/use-alerts';
import { useAccount, useProfile } from '@/hooks/use-account';
import { useRouteQuery } from '@/hooks/use-route-query';
import { useRouteWrite } from '@/hooks/use-route-write';
import { promptForPremium } from '@/lib/premium-prompt';
import { confirm, inform } from '@/lib/prompts';
import { queryClient, routeKey } from '@/lib/query-cache';
import { REQUEST_ROUTES } from '@/lib/stale-routes';

/** Asks whether to pay for a request beyond the day's free ones. With no points, it says when more come. */
async function agreesToPay({ points, isPremium }: Account): Promise<boolean> {
  const title = `You have used today’s ${LIMITS.requestsPerDay} requests`;
  if (points >= LIMITS.extraRequestPoints) {
    const message = `Send this one for ${LIMITS.extraRequestPoints} point? You have ${points}.`;
    return confirm({ title, message, confirmLabel: `Use ${LIMITS.extraRequestPoints} point` });
  }
  const more = 'You get more at midnight.';
  if (isPremium) inform(title, `${more} You have no points left for an extra one.`);
  else promptForPremium(`${more} Extra requests cost points, which are part of Premium.`, title);
  return false;
}

function leaveAfter({ id, threadId, toId }: TalkRequest): void {
  askToNotify();
  if (threadId) return router.replace(`/threads/${threadId}`);
  // On a slow connection the profile would offer to send it again until its fresh answer came.
  queryClient.setQueryData<PersonDetail>(
    routeKey('getPerson', { params: { id: toId } }),
    (person) => person && { ...person, relation: { state: 'sent', requestId: id } },
  );
  router.dismissTo(`/people/${toId}`);
}

export function PresetPicker({ person, header }: { person: Person; header: ReactElement }): ReactElement {
  const account = useAccount();
  const presets = presetsFor(useProfile().role, person.role);
  const left = useRouteQuery('getRequestAllowance', {}).data?.left;
  const request = useRouteWrite('sendRequest', {
    refresh: [...REQUEST_ROUTES, 'getAccount'],
    onDone: leaveAfter,
  });
  const [presetId, setPresetId] = useState<number | null>(null);
  const [failure, setFailure] = useState<{ error: ApiError; spendPoint: boolean } | null>(null);

  // The server is asked first, since only it knows the count, and a crossed request is free.
  async function send(spendPoint: boolean): Promise<void> {
    if (presetId === null) return;
    setFailure(null);
    await request.send({ body: { toId: person.id, presetId, spendPoint } }).catch(async (error: ApiError) => {
      if (error.code !== 'daily_limit' || spendPoint) setFailure({ error, spendPoint });
      else if (await agreesToPay(account)) await send(true);
    });
  }

  const footer = (
    <>
      <FailureLine
        message={failure?.error.message}
        onRetry={failure?.error.retryable ? () => send(failure.spendPoint) : undefined}
      />
      {left !== undefined && (
        <Text variant="caption" ink="quiet" center>
          {left > 0
            ? `${left} of ${LIMITS.requestsPerDay} free requests left today`
            : `No free requests left today. One more costs ${LIMITS.extraRequestPoints} point.`}
        </Text>
      )}
      <Button
        icon="paper-plane"
        label="Send request"
        busy={request.busy}
        disabled={request.disabled || presetId === null}
        onPress={() => void send(false)}
      />
    </>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <Card>
        <PersonLine person={person} />
      </Card>
      <Column gap="xs">
        <Text variant="section">Choose your first message</Text>
        <Text variant="small" ink="quiet">
          Once they accept, you can write freely.
        </Text>
      </Column>
      <Column gap="sm" role="radiogroup" aria-label="Opening message">
        {presets.map(({ id, text }) => (
          <RadioCard key={id} label={text} chosen={id === presetId} onPress={() => setPresetId(id)} />
        ))}
      </Column>
    </ScrollScreen>
  );
}
