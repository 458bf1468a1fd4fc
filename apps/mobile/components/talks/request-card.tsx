import { mayParticipate, type RequestState, type TalkRequest } from '@alumni/contract';
import { radius, space, type Tone } from '@alumni/palette';
import type { ReactElement } from 'react';
import { PersonLink } from '@/components/profile/person-line';
import { Badge, Button, Card, Row, Text } from '@/components/ui';
import { HOLD_UPS } from '@/constants/verification';
import { useRequestAnswers } from '@/hooks/talks/use-request-answers';
import { useAccount, useProfile } from '@/hooks/use-account';
import { paletteStyles } from '@/hooks/use-palette';
import { formatDay, formatRecent } from '@/utils/dates';

const STATES: Record<RequestState, { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

function Answers({ request }: { request: TalkRequest }): ReactElement {
  const received = request.toId === useAccount().id;
  const profile = useProfile();
  const mayAccept = mayParticipate(profile);
  const { accept, decline, withdraw } = useRequestAnswers(request.id, request.other.name);
  if (!received) return <Button compact variant="outlined" label="Withdraw" {...withdraw} />;
  return (
    <Row>
      <Button compact grow variant="outlined" label="Decline" {...decline} />
      <Button
        compact
        grow
        label={mayAccept ? 'Accept' : HOLD_UPS[profile.verifyStatus]}
        {...accept}
        disabled={accept.disabled || !mayAccept}
      />
    </Row>
  );
}

export function RequestCard({ request }: { request: TalkRequest }): ReactElement {
  const styles = useStyles();
  const { other, state } = request;
  return (
    <Card>
      <PersonLink person={other} />
      <Text style={styles.opening}>{request.text}</Text>
      <Row wrap>
        <Badge {...STATES[state]} />
        <Text variant="caption" ink="quiet">
          {state === 'pending'
            ? `Expires ${formatDay(request.expiresAt)}`
            : `Sent ${formatRecent(request.createdAt)}`}
        </Text>
      </Row>
      {state === 'pending' && <Answers request={request} />}
    </Card>
  );
}

const useStyles = paletteStyles((colors) => ({
  opening: {
    padding: space.md,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.inset,
  },
}));
