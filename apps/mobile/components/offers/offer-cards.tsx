import type { Offer, Posting } from '@alumni/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge, Button, Row } from '@/components/ui';
import { useOfferAnswers } from '@/hooks/offers/use-offer-answers';
import { useAccount, useProfile } from '@/hooks/use-account';
import { useRouteWrite } from '@/hooks/use-route-write';
import { showToast } from '@/lib/prompts';
import { OFFER_ROUTES } from '@/lib/stale-routes';
import { formatDay, formatRecent } from '@/utils/dates';
import { OfferFrame } from './offer-frame';

const STATES = {
  sent: { label: 'Waiting', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
} as const;

function Answers({ item }: { item: Offer | Posting }): ReactElement {
  const { accept, decline } = useOfferAnswers(item);
  return (
    <Row>
      <Button compact grow variant="outlined" label="Decline" {...decline} />
      {!item.removed && <Button compact grow label="Accept" {...accept} />}
    </Row>
  );
}

function OpenTalk({ threadId }: { threadId: string }): ReactElement {
  return (
    <Button
      compact
      variant="tinted"
      icon="chatbubbles"
      label="Open talk"
      onPress={() => router.push(`/threads/${threadId}`)}
    />
  );
}

function ClosePosting({ id }: { id: string }): ReactElement {
  const close = useRouteWrite('closePosting', {
    refresh: OFFER_ROUTES,
    onDone: () => showToast('Posting closed.'),
  });
  const press = close.press(
    { params: { id } },
    {
      title: 'Close this posting?',
      message: 'Students no longer see it, and it cannot be reopened. Your talks carry on.',
      confirmLabel: 'Close for good',
      danger: true,
    },
  );

  return <Button compact variant="outlined" label="Close posting" {...press} />;
}

export function OfferCard({ offer }: { offer: Offer }): ReactElement {
  const { state, threadId } = offer;
  const mine = offer.fromId === useAccount().id;
  return (
    <OfferFrame
      item={offer}
      person={offer.other}
      mine={mine}
      status={(mine || state !== 'sent') && <Badge {...STATES[state]} />}
      when={formatRecent(offer.createdAt)}
    >
      {threadId && <OpenTalk threadId={threadId} />}
      {state === 'sent' && !mine && <Answers item={offer} />}
    </OfferFrame>
  );
}

export function PostingCard({ posting }: { posting: Posting }): ReactElement {
  const { id, open, answer, threadId } = posting;
  const mine = posting.recruiterId === useAccount().id;
  const isStudent = useProfile().role === 'student';
  const standing = <Badge label={open ? 'Open' : 'Closed'} tone={open ? 'success' : 'neutral'} />;
  return (
    <OfferFrame
      item={posting}
      person={mine ? undefined : posting.recruiter}
      mine={mine}
      status={mine ? standing : answer && <Badge {...STATES[answer]} />}
      when={`Deadline ${formatDay(posting.deadline)}`}
    >
      {threadId && <OpenTalk threadId={threadId} />}
      {isStudent && !answer && <Answers item={posting} />}
      {mine && open && <ClosePosting id={id} />}
    </OfferFrame>
  );
}
