import type { PersonDetail } from '@alumni/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Row, Text } from '@/components/ui';
import { HOLD_UPS, STANDINGS } from '@/constants/verification';
import { useRequestAnswers } from '@/hooks/talks/use-request-answers';
import { useProfile } from '@/hooks/use-account';
import { useOnline } from '@/lib/connection';
import { promptForPremium } from '@/lib/premium-prompt';
import { formatDay } from '@/utils/dates';

function Note({ children }: { children: string }): ReactElement {
  return (
    <Text variant="small" ink="quiet" center>
      {children}
    </Text>
  );
}

/** Without `onPress` the button is off, and the note says why. */
function SendRequest({ note, onPress }: { note?: string; onPress?: () => void }): ReactElement {
  const online = useOnline();
  return (
    <>
      {note && <Note>{note}</Note>}
      <Button
        pill
        icon="chatbubble-ellipses"
        label="Send talk request"
        disabled={!onPress || !online}
        onPress={() => onPress?.()}
      />
    </>
  );
}

function PendingRequest({ id, name, sent }: { id: string; name: string; sent: boolean }): ReactElement {
  const { accept, decline, withdraw } = useRequestAnswers(id, name);
  if (sent) {
    return (
      <>
        <Note>Request sent. Waiting for their answer.</Note>
        <Button pill variant="outlined" label="Withdraw" {...withdraw} />
      </>
    );
  }
  return (
    <>
      <Note>They have sent you a talk request.</Note>
      <Row>
        <Button pill grow variant="outlined" label="Decline" {...decline} />
        <Button pill grow label="Accept" {...accept} />
      </Row>
    </>
  );
}

/** A profile's main action, which follows from where the viewer stands with the person. */
export function RequestAction({ person: { id, name, relation } }: { person: PersonDetail }): ReactElement {
  const { verifyStatus } = useProfile();
  switch (relation.state) {
    case 'self':
      return (
        <Button pill variant="tinted" label="Edit profile" onPress={() => router.push('/edit-profile')} />
      );
    case 'open':
      return <SendRequest onPress={() => router.push(`/people/${id}/request`)} />;
    case 'premium_required':
      return (
        <SendRequest
          onPress={() => promptForPremium('Talk requests between students are part of Premium.')}
        />
      );
    case 'not_verified':
      return (
        <>
          <Button
            compact
            variant="plain"
            icon={STANDINGS[verifyStatus].icon}
            label={HOLD_UPS[verifyStatus]}
            onPress={() => router.push('/verification')}
          />
          <SendRequest />
        </>
      );
    case 'paused':
      return <SendRequest note="They are not taking new requests at the moment." />;
    case 'declined_recently':
      return <SendRequest note={`They declined. You can ask again from ${formatDay(relation.until)}.`} />;
    case 'sent':
    case 'received':
      return <PendingRequest id={relation.requestId} name={name} sent={relation.state === 'sent'} />;
    case 'talking':
      return (
        <Button
          pill
          icon="chatbubbles"
          label="Open talk"
          onPress={() => router.navigate(`/threads/${relation.threadId}`)}
        />
      );
  }
}
