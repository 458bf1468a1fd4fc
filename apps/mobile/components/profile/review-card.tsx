import type { Review } from '@alumni/contract';
import type { ReactElement } from 'react';
import { openReport } from '@/components/safety/report-sheet';
import { Avatar, Card, Column, IconButton, Row, Stars, Text } from '@/components/ui';
import { formatDay } from '@/utils/dates';

export function ReviewCard({ review }: { review: Review }): ReactElement {
  const { id, studentInitials, stars, comment, createdAt } = review;
  if (stars === null) {
    return (
      <Card>
        <Text ink="quiet">Removed</Text>
      </Card>
    );
  }
  return (
    <Card>
      <Row gap="md">
        <Avatar initials={studentInitials} size={38} />
        <Column gap="xs" grow>
          <Stars count={stars} />
          <Text variant="caption" ink="quiet">
            {studentInitials} · {formatDay(createdAt)}
          </Text>
        </Column>
        <IconButton
          variant="plain"
          icon="flag-outline"
          label={`Report the review by ${studentInitials}`}
          onPress={() => openReport('review', id)}
        />
      </Row>
      {comment !== '' && <Text>{comment}</Text>}
    </Card>
  );
}
