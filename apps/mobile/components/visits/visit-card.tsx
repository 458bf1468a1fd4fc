import { PLACE_TYPE_NAMES, VISIT_PURPOSE, type PlaceType, type Visit } from '@alumni/contract';
import type { Tone } from '@alumni/palette';
import type { ReactElement, ReactNode } from 'react';
import { CardHeading } from '@/components/chat/card-heading';
import { Card, Column, Icon, Row, Text, type IconName } from '@/components/ui';
import type { VisitClock } from '@/hooks/talks/use-visit-clock';
import { useAccount } from '@/hooks/use-account';
import { visitStep, type VisitStep } from '@/lib/talks/visit-steps';
import { formatVisitDay, formatVisitHours } from '@/utils/visit-times';
import { VisitActions } from './visit-actions';

const STATUSES: Record<VisitStep, { label: string; tone: Tone }> = {
  to_answer: { label: 'Proposed', tone: 'warning' },
  awaiting_answer: { label: 'Proposed', tone: 'warning' },
  lapsed: { label: 'Time passed', tone: 'neutral' },
  upcoming: { label: 'Accepted', tone: 'success' },
  to_complete: { label: 'Accepted', tone: 'success' },
  to_review: { label: 'Completed', tone: 'info' },
  completed: { label: 'Completed', tone: 'info' },
  reviewed: { label: 'Reviewed', tone: 'info' },
  replaced: { label: 'Replaced', tone: 'neutral' },
  declined: { label: 'Declined', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

const PLACE_ICONS: Record<PlaceType, IconName> = {
  cafe: 'cafe-outline',
  office: 'business-outline',
  online: 'videocam-outline',
  other: 'location-outline',
};

function Fact({ icon, main, detail }: { icon: IconName; main: string; detail: string }): ReactElement {
  return (
    <Row gap="md">
      <Icon name={icon} />
      <Column grow style={{ gap: 0 }}>
        <Text selectable variant="strong">
          {main}
        </Text>
        <Text variant="small" ink="quiet">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

interface Props {
  visit: Visit;
  clock: VisitClock;
  threadOpen: boolean;
  /** Stands above the card's heading. */
  lead?: ReactNode;
  aside?: ReactNode;
}

export function VisitCard({ visit, clock, threadOpen, lead, aside }: Props): ReactElement {
  const step = visitStep(visit, useAccount().id, clock.now);
  const status = STATUSES[step];
  const day = formatVisitDay(visit, clock.zone);
  const hours = formatVisitHours(visit, clock.zone);
  return (
    <Column role="group" aria-label={`Visit, ${status.label}`}>
      <Card>
        {lead}
        <CardHeading icon="calendar" title="Visit" status={status} aside={aside} />
        {status.tone === 'neutral' ? (
          <Text variant="small" ink="quiet">
            {day}, {hours} · {visit.placeName}
          </Text>
        ) : (
          <>
            <Fact icon="time-outline" main={day} detail={hours} />
            <Fact
              icon={PLACE_ICONS[visit.placeType]}
              main={visit.placeName}
              detail={`${PLACE_TYPE_NAMES[visit.placeType]} · ${VISIT_PURPOSE}`}
            />
            <VisitActions visit={visit} step={step} threadOpen={threadOpen} />
          </>
        )}
      </Card>
    </Column>
  );
}
