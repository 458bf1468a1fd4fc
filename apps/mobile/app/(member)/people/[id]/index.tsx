import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PersonActions } from '@/components/profile/person-actions';
import { PersonOverview } from '@/components/profile/person-overview';
import { RequestAction } from '@/components/profile/request-action';
import { ReviewCard } from '@/components/profile/review-card';
import { BackHeader, NotLoaded, PagedList, Screen, ScrollScreen, Text } from '@/components/ui';
import { usePagedRoute, useRouteQuery } from '@/hooks/use-route-query';

export default function PersonProfile(): ReactElement {
  const params = { id: useLocalSearchParams<{ id: string }>().id };
  const query = useRouteQuery('getPerson', { params });
  const person = query.data;
  const reviews = usePagedRoute('listReviews', { params }, { enabled: person?.role === 'worker' });
  const header = <BackHeader title="Profile" />;

  if (!person) {
    return (
      <Screen header={header}>
        <NotLoaded query={query} />
      </Screen>
    );
  }
  const overview = <PersonOverview person={person} actions={<PersonActions person={person} />} />;
  const footer = <RequestAction person={person} />;
  if (person.role === 'student') {
    return (
      <ScrollScreen header={header} footer={footer}>
        {overview}
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header} footer={footer}>
      <PagedList
        list={reviews}
        header={
          <>
            {overview}
            <Text variant="section">Reviews</Text>
          </>
        }
        renderItem={(review) => <ReviewCard review={review} />}
        empty={{
          icon: 'star-outline',
          tone: 'neutral',
          title: 'No reviews yet',
          message: 'Students can write a review after a completed visit.',
        }}
      />
    </Screen>
  );
}
