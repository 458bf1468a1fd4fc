import type { Visit } from '@alumni/contract';
import { space } from '@alumni/palette';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PersonLink } from '@/components/profile/person-line';
import { useThread } from '@/hooks/talks/use-thread';
import type { VisitClock } from '@/hooks/talks/use-visit-clock';
import { paletteStyles } from '@/hooks/use-palette';
import { VisitCard } from './visit-card';

/** A visit outside its thread, under the person it is with. */
export function UpcomingVisit({ visit, clock }: { visit: Visit; clock: VisitClock }): ReactElement {
  const styles = useStyles();
  const thread = useThread(visit.threadId).data;
  const lead = thread?.other && (
    <View style={styles.person}>
      <PersonLink person={thread.other} threadId={thread.id} />
    </View>
  );
  return <VisitCard visit={visit} clock={clock} threadOpen={thread?.state === 'open'} lead={lead} />;
}

const useStyles = paletteStyles((colors) => ({
  person: { paddingBottom: space.md, borderBottomWidth: 1, borderBottomColor: colors.line },
}));
