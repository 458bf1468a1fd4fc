import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { call, REFRESH_MS } from './server';

const SECTIONS = {
  verification: 'Verification',
  reported: 'Reports',
  flagged: 'Flagged',
  users: 'Users',
  recruiters: 'Recruiters',
  words: 'Word lists',
  moderators: 'Moderators',
  log: 'Log',
};

export function Sections(): ReactElement {
  const { data } = useQuery({
    queryKey: ['counts'],
    queryFn: () => call('countQueues'),
    refetchInterval: REFRESH_MS,
  });
  const counts: Partial<Record<string, number>> = data ?? {};
  return (
    <nav aria-label="Sections">
      {Object.entries(SECTIONS).map(([path, name]) => (
        <NavLink key={path} to={`/${path}`}>
          {counts[path] ? `${name} (${counts[path]})` : name}
        </NavLink>
      ))}
    </nav>
  );
}
