import { ACTION_NAMES, type LogEntry, READINGS } from '@alumni/contract/console';
import { ScrollText } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useAddressChoice } from '../../hooks/use-address';
import { usePages } from '../../hooks/use-server';
import { formatTime } from '../../lib/time';
import { NO_PROFILE } from '../../lib/wording';
import { Card, Page, Segments } from '../../ui/layout';
import { Paged } from '../../ui/loaded';
import { Blank } from '../../ui/states';

const VIEW_NAMES = { everything: 'Everything', changes: 'Changes only' };

function LogRow({ at, moderator, action, userId, caseId, subject }: LogEntry): ReactElement {
  const name = ACTION_NAMES[action];
  return (
    <tr>
      <td className="quiet">{formatTime(at)}</td>
      <td>{moderator}</td>
      <td>{READINGS.includes(action) ? name : <strong>{name}</strong>}</td>
      <td>{userId ? <Link to={`/users/${userId}`}>{subject ?? NO_PROFILE}</Link> : subject}</td>
      <td>{caseId && <Link to={`/cases/${caseId}`}>Open</Link>}</td>
    </tr>
  );
}

export function LogPage(): ReactElement {
  const [show, setShow] = useAddressChoice('show', ['everything', 'changes']);
  return (
    <Page
      title="Log"
      about="What moderators read and did. It holds no one’s text, and no trace of who a deleted user was."
      action={<Segments label="Show" names={VIEW_NAMES} chosen={show} choose={setShow} />}
    >
      <Card>
        <Paged
          from={usePages('listLog', { query: { show } }, { live: true })}
          empty={
            <Blank icon={ScrollText} title="Nothing is logged yet">
              Each reading and decision will be listed here.
            </Blank>
          }
        >
          {(entries) => (
            <table>
              <thead>
                <tr>
                  {['When', 'Moderator', 'Action', 'Person', 'Case'].map((heading) => (
                    <th key={heading} scope="col">
                      {heading}
                    </th>
                  ))}
                </tr>
              </thead>
              <tbody>
                {entries.map((entry) => (
                  <LogRow key={entry.id} {...entry} />
                ))}
              </tbody>
            </table>
          )}
        </Paged>
      </Card>
    </Page>
  );
}
