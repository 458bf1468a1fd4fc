import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useRead } from '../../hooks/use-server';
import { NO_PROFILE } from '../../lib/wording';
import { Avatar, Card } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { CaseLinks, Penalties, Standing } from '../users/record-parts';

const OTHER_CASES_SHOWN = 5;

export function AuthorHistory({ id, shownCaseId }: { id: string; shownCaseId: string }): ReactElement {
  return (
    <Card title="Author">
      <Loaded from={useRead('getUser', { params: { id } })}>
        {(user) => {
          const others = user.cases.filter((summary) => summary.id !== shownCaseId);
          return (
            <>
              <Link className="person" to={`/users/${id}`}>
                <Avatar name={user.name ?? user.email} />
                <strong>{user.name ?? NO_PROFILE}</strong>
              </Link>
              <Standing user={user} />
              <Penalties user={user} />
              {others.length === 0 && <p className="quiet">No other cases.</p>}
              <CaseLinks cases={others.slice(0, OTHER_CASES_SHOWN)} />
              {others.length > OTHER_CASES_SHOWN && <Link to={`/users/${id}`}>See all their cases</Link>}
            </>
          );
        }}
      </Loaded>
    </Card>
  );
}
