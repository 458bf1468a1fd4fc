import type { Visit } from '@alumni/contract';
import { space } from '@alumni/palette';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PersonLine } from '@/components/talks/person-line';
import { Icon, Touch } from '@/components/ui';
import { useThread } from '@/hooks/talks/use-thread';
import type { VisitClock } from '@/hooks/talks/use-visit-clock';
import { paletteStyles } from '@/hooks/use-palette';
import { VisitCard } from './visit-card';

/** A visit outside its thread, under the person it is with. */
export function UpcomingVisit({ visit, clock }: { visit: Visit; clock: VisitClock }): ReactElement {
  const styles = useStyles();
  const thread = useThread(visit.threadId).data;
  const lead = thread?.other && (
    <Touch
      accessibilityHint="Opens the talk"
      onPress={() => router.push(`/threads/${thread.id}`)}
      style={styles.person}
    >
      <PersonLine person={thread.other} />
      <Icon name="chevron-forward" size={18} />
    </Touch>
  );
  return <VisitCard visit={visit} clock={clock} threadOpen={thread?.state === 'open'} lead={lead} />;
}

const useStyles = paletteStyles((colors) => ({
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
}));
