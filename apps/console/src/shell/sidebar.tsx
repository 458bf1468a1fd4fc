import {
  BadgeCheck,
  BookA,
  BriefcaseBusiness,
  Flag,
  KeyRound,
  LogOut,
  type LucideIcon,
  Megaphone,
  ScrollText,
  UserCog,
  Users,
} from 'lucide-react';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { useRead } from '../hooks/use-server';
import { call, forgetSession } from '../lib/server';
import { Avatar } from '../ui/layout';
import { Brand } from './brand';

interface SectionProps {
  to: string;
  name: string;
  icon: LucideIcon;
  waiting?: number;
}

function Section({ to, name, icon: Icon, waiting }: SectionProps): ReactElement {
  return (
    <NavLink className="section" to={to} aria-label={waiting ? `${name}, ${waiting} waiting` : name}>
      <Icon size={20} />
      <span>{name}</span>
      {Boolean(waiting) && <span className="count">{waiting?.toLocaleString('en')}</span>}
    </NavLink>
  );
}

export function Sidebar({ zone }: { zone: string | undefined }): ReactElement {
  const counts = useRead('countQueues', {}, { live: true }).data;
  const me = useRead('getModerator', {}).data;
  return (
    <header className="sidebar">
      <Brand />
      <nav aria-label="Sections">
        <p className="caption">Queues</p>
        <Section to="/verification" name="Verification" icon={BadgeCheck} waiting={counts?.verification} />
        <Section to="/reported" name="Reports" icon={Megaphone} waiting={counts?.reported} />
        <Section to="/flagged" name="Flagged" icon={Flag} waiting={counts?.flagged} />
        <Section to="/recruiters" name="Recruiters" icon={BriefcaseBusiness} waiting={counts?.recruiters} />
        <p className="caption">Manage</p>
        <Section to="/users" name="Users" icon={Users} />
        <Section to="/words" name="Word lists" icon={BookA} />
        <Section to="/moderators" name="Moderators" icon={UserCog} />
        <Section to="/log" name="Log" icon={ScrollText} />
        {zone && <p className="caption">Times are in {zone.replaceAll('_', ' ')}</p>}
      </nav>
      <nav aria-label="Your account">
        {me && (
          <p className="person">
            <Avatar name={me.name} />
            <strong className="clipped">{me.name}</strong>
          </p>
        )}
        <Section to="/password" name="Your password" icon={KeyRound} />
        <button className="section" onClick={() => void call('signOut').then(forgetSession, forgetSession)}>
          <LogOut size={20} />
          Sign out
        </button>
      </nav>
    </header>
  );
}
