import type { Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { BackHeader, NotLoaded, Placeholder, ScrollScreen } from '@/components/ui';
import type { RouteQuery } from '@/hooks/use-route-query';
import { goBack } from '@/utils/go-back';

interface Props<Data> {
  title: string;
  fallback: Href;
  query: RouteQuery<Data>;
  /** Why this step cannot be taken, or null if it can. */
  obstacle: (data: Data) => string | null;
  children: (data: Data, header: ReactElement) => ReactElement;
}

/**
 * Loads what a form is about, and says so if its link no longer leads anywhere.
 * A form that has been shown stays, with what was typed, and the server has the last word.
 */
export function StepGate<Data>({ title, fallback, query, obstacle, children }: Props<Data>): ReactElement {
  const [admitted, admit] = useState<Data>();
  const header = <BackHeader title={title} fallback={fallback} />;
  const reason = query.data === undefined ? undefined : obstacle(query.data);
  if (admitted === undefined && reason === null) admit(query.data);
  if (admitted !== undefined) return children(admitted, header);
  return (
    <ScrollScreen header={header}>
      {reason ? (
        <Placeholder
          icon="information-circle-outline"
          tone="info"
          title={reason}
          action={{ label: 'Go back', onPress: () => goBack(fallback) }}
        />
      ) : (
        <NotLoaded query={query} />
      )}
    </ScrollScreen>
  );
}
