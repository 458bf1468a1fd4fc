import { mayParticipate } from '@alumni/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, PagedList } from '@/components/ui';
import { VerificationReminder } from '@/components/verification/verification-reminder';
import { useProfile } from '@/hooks/use-account';
import { usePagedRoute } from '@/hooks/use-route-query';
import { OfferCard, PostingCard } from './offer-cards';

const NO_OFFERS = { icon: 'briefcase-outline', title: 'No offers yet' } as const;

export function ReceivedOffers(): ReactElement {
  return (
    <PagedList
      list={usePagedRoute('listOffers', { query: { box: 'received' } })}
      renderItem={(offer) => <OfferCard offer={offer} />}
      empty={{
        ...NO_OFFERS,
        message: 'Scouts and offers from verified people arrive here. A fuller profile helps them find you.',
        action: { label: 'Edit profile', onPress: () => router.push('/edit-profile') },
      }}
    />
  );
}

export function SentOffers(): ReactElement {
  const approved = mayParticipate(useProfile());
  return (
    <PagedList
      list={usePagedRoute('listOffers', { query: { box: 'sent' } })}
      header={
        approved ? (
          <Button
            icon="create-outline"
            label="New scout or offer"
            onPress={() => router.push('/new-offer')}
          />
        ) : (
          <VerificationReminder />
        )
      }
      renderItem={(offer) => <OfferCard offer={offer} />}
      empty={{ ...NO_OFFERS, message: 'The scouts and offers that you send to students appear here.' }}
    />
  );
}

export function OpenPostings(): ReactElement {
  return (
    <PagedList
      list={usePagedRoute('listPostings', { query: { box: 'open' } })}
      renderItem={(posting) => <PostingCard posting={posting} />}
      empty={{
        icon: 'school-outline',
        title: 'No internships open',
        message: 'Recruiters’ postings appear here until their deadline.',
      }}
    />
  );
}

export function OwnPostings(): ReactElement {
  return (
    <PagedList
      list={usePagedRoute('listPostings', { query: { box: 'own' } })}
      header={<Button icon="add" label="Post an internship" onPress={() => router.push('/new-posting')} />}
      renderItem={(posting) => <PostingCard posting={posting} />}
      empty={{
        icon: 'school-outline',
        title: 'No postings yet',
        message: 'Every student sees an open posting. When one accepts, a talk with you opens.',
      }}
    />
  );
}
