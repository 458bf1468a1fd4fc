import type { Obstacle } from '@alumni/contract';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { BackHeader, NotLoaded, Placeholder, ScrollScreen } from '@/components/ui';
import type { RouteQuery } from '@/hooks/use-route-query';
import { goBack } from '@/utils/go-back';

const SEE_PREMIUM = { label: 'See Premium', onPress: () => router.push('/premium') };
const GO_BACK = { label: 'Go back', onPress: () => goBack('/offers') };

interface Props {
  title: string;
  query: RouteQuery<{ obstacle: Obstacle }>;
  /** Once something is typed the composer stays, and the server has the last word. */
  begun: boolean;
  children: ReactNode;
}

/** A composer's screen, which says why nothing can be sent before a long text has been typed. */
export function ComposerGate({ title, query, begun, children }: Props): ReactElement {
  const obstacle = query.data?.obstacle;
  const open = begun || obstacle === null;
  return (
    <ScrollScreen header={<BackHeader title={title} fallback="/offers" />}>
      {open && children}
      {!open && !obstacle && <NotLoaded query={query} />}
      {!open && obstacle && (
        <Placeholder
          icon="information-circle-outline"
          tone="info"
          title="You cannot send this now"
          message={obstacle.message}
          action={obstacle.code === 'premium_required' ? SEE_PREMIUM : GO_BACK}
        />
      )}
    </ScrollScreen>
  );
}
