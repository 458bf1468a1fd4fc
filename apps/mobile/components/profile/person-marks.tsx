import { formatRating, type Rating } from '@alumni/contract';
import type { ReactElement } from 'react';
import { Badge, Icon, Row, Text } from '@/components/ui';
import { usePalette } from '@/hooks/use-palette';

/** "4.0 (1)" beside a star, or "No reviews yet". */
export function RatingLine({ rating }: { rating: Rating }): ReactElement {
  const colors = usePalette();
  const rated = rating.count > 0;
  return (
    <Row gap="xs">
      <Icon name={rated ? 'star' : 'star-outline'} size={15} color={rated ? colors.star : colors.quiet} />
      <Text variant={rated ? 'label' : 'small'} ink={rated ? 'text' : 'quiet'}>
        {formatRating(rating)}
      </Text>
    </Row>
  );
}

export function TrustBadges({
  verified,
  isRecruiter,
}: {
  verified: boolean;
  isRecruiter: boolean;
}): ReactElement {
  return (
    <>
      {verified && <Badge label="Verified" tone="success" icon="shield-checkmark" />}
      {isRecruiter && <Badge label="Recruiter" tone="warning" icon="briefcase" />}
    </>
  );
}
