import { formatRating, type Rating } from '@alumni/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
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

export function RecruiterBadge(): ReactElement {
  return <Badge label="Recruiter" tone="warning" icon="briefcase" />;
}

/** The verified badge where there is room only for its icon. */
export function VerifiedMark(): ReactElement {
  return (
    <View accessible role="img" aria-label="Verified">
      <Icon name="shield-checkmark" size={16} ink="accent" />
    </View>
  );
}
