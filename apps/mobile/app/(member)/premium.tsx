import { LIMITS } from '@alumni/contract';
import type { ReactElement } from 'react';
import { PointsRow } from '@/components/premium/points-row';
import { PremiumHero } from '@/components/premium/premium-hero';
import { BackHeader, FactRow, RowGroup, ScrollScreen } from '@/components/ui';

const BENEFITS = [
  {
    icon: 'gift-outline',
    label: `${LIMITS.monthlyPoints} points every month`,
    detail: `${LIMITS.extraRequestPoints} buys an extra talk request, and ${LIMITS.boostPoints} boost a question for ${LIMITS.boostHours} hours.`,
  },
  {
    icon: 'options-outline',
    label: 'More search filters',
    detail: 'Join year, minimum rating and who replies fast.',
  },
  {
    icon: 'people-outline',
    label: 'Talks between students',
    detail: 'Students can send talk requests to fellow job hunters.',
  },
  {
    icon: 'briefcase-outline',
    label: 'Unlimited internship postings',
    detail: `Recruiters can keep more than ${LIMITS.freeOpenPostings} open.`,
  },
] as const;

export default function PremiumPage(): ReactElement {
  return (
    <ScrollScreen header={<BackHeader title="Membership" fallback="/my-page" />}>
      <PremiumHero />
      <RowGroup title="What Premium includes">
        {BENEFITS.map((benefit) => (
          <FactRow key={benefit.label} {...benefit} trailing={null} />
        ))}
      </RowGroup>
      <RowGroup>
        <PointsRow />
      </RowGroup>
    </ScrollScreen>
  );
}
