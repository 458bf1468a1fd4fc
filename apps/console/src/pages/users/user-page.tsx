import { consoleRoutes, type UserRecord } from '@alumni/contract/console';
import type { ReactElement } from 'react';
import { useNavigate, useParams } from 'react-router';
import { usePages, useRead } from '../../hooks/use-server';
import { useServerForm } from '../../hooks/use-server-form';
import { notify } from '../../lib/notice';
import { call, refreshAll } from '../../lib/server';
import { formatDate } from '../../lib/time';
import { factsOf, NO_PROFILE } from '../../lib/wording';
import { Form, Submit } from '../../ui/form';
import { Card, Columns, Facts, Page } from '../../ui/layout';
import { Loaded, Paged } from '../../ui/loaded';
import { PENALTY_OUTCOMES, PenaltyFields, useDeletionCheck } from './penalty-fields';
import { CaseLinks, Penalties, Standing } from './record-parts';

function PenaltyForm({ id }: { id: string }): ReactElement {
  const navigate = useNavigate();
  const deletion = useDeletionCheck();
  const form = useServerForm({
    schema: consoleRoutes.penalise.body,
    initial: { penalty: 'card', reason: '' },
    draft: `user ${id}`,
    async send(body, clientId) {
      await deletion.confirm(body.penalty);
      await call('penalise', { params: { id }, body: { ...body, clientId } });
      notify(PENALTY_OUTCOMES[body.penalty]);
      await (body.penalty === 'delete' ? navigate('/users') : refreshAll());
    },
  });
  return (
    <Card title="Take action">
      <Form form={form}>
        <PenaltyFields />
        <Submit shortcut="Control+Enter">Apply the penalty</Submit>
      </Form>
      {deletion.dialog}
    </Card>
  );
}

function UserCases({ id }: { id: string }): ReactElement {
  return (
    <Card title="Cases">
      <Paged
        from={usePages('listUserCases', { params: { id } })}
        empty={<p className="quiet">Nothing of theirs has been reported or flagged.</p>}
      >
        {(cases) => <CaseLinks cases={cases} />}
      </Paged>
    </Card>
  );
}

function Profile({ user }: { user: UserRecord }): ReactElement {
  const { profile, email, joinedAt } = user;
  return (
    <Card title="Profile">
      <Standing user={user} />
      <Facts facts={{ 'E-mail': email, Joined: formatDate(joinedAt), ...(profile && factsOf(profile)) }} />
      {profile?.bio && <blockquote>{profile.bio}</blockquote>}
    </Card>
  );
}

export function UserPage(): ReactElement {
  const { id = '' } = useParams();
  const record = useRead('getUser', { params: { id } });
  return (
    <Page key={id} title={record.data ? (record.data.name ?? NO_PROFILE) : 'User'}>
      <Loaded from={record}>
        {(user) => (
          <Columns
            side={
              <>
                <PenaltyForm id={id} />
                {(user.suspension || user.cards.length > 0) && (
                  <Card title="Penalties in force">
                    <Penalties user={user} />
                  </Card>
                )}
              </>
            }
          >
            <Profile user={user} />

            <UserCases id={id} />
          </Columns>
        )}
      </Loaded>
    </Page>
  );
}
