import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { TalksContext } from '@/context/talks';
import { useAlerts } from '@/hooks/talks/use-alerts';
import { useKeptLists } from '@/hooks/use-kept-lists';
import { useAccount } from '@/hooks/use-account';
import { erasePrivateFiles } from '@/services/private-file';
import { createTalkClient, runTalks } from '@/services/talks';

/** Keeps the socket and notifications running under every member screen. */
export function LiveTalks({ children }: { children: ReactNode }): ReactElement {
  const userId = useAccount().id;
  const [client] = useState(() => createTalkClient(userId));
  useEffect(() => erasePrivateFiles(), []);
  useEffect(() => runTalks(client), [client]);
  useAlerts(client);
  useKeptLists();
  return <TalksContext value={client}>{children}</TalksContext>;
}
