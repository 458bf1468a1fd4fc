import { type Colleague, consoleRoutes } from '@alumni/contract/console';
import type { ReactElement } from 'react';
import { usePages, useRead } from '../../hooks/use-server';
import { useServerForm } from '../../hooks/use-server-form';
import { notify } from '../../lib/notice';
import { call, refreshAll } from '../../lib/server';
import { formatDate } from '../../lib/time';
import { ConfirmButton } from '../../ui/dialog';
import { Form, PasswordField, Submit, TextField } from '../../ui/form';
import { Avatar, Badge, Card, Columns, Page } from '../../ui/layout';
import { Paged } from '../../ui/loaded';

function NewModerator(): ReactElement {
  const form = useServerForm({
    schema: consoleRoutes.addModerator.body,
    initial: { name: '', email: '', password: '' },
    async send(body) {
      await call('addModerator', { body });
      notify(`${body.name} can now sign in.`);
      await refreshAll();
    },
  });
  return (
    <Card title="New moderator">
      <Form form={form}>
        <TextField name="name" label="Name" />
        <TextField name="email" label="E-mail" type="email" />
        <PasswordField
          name="password"
          label="First password"
          hint="Tell them in person, and ask them to change it."
          isNew
        />
        <Submit>Add a moderator</Submit>
      </Form>
    </Card>
  );
}

function Access({ colleague: { id, name, shutOutAt } }: { colleague: Colleague }): ReactElement {
  const me = useRead('getModerator', {}).data;
  if (shutOutAt) return <Badge>Shut out {formatDate(shutOutAt)}</Badge>;
  if (id === me?.id) return <Badge tone="accent">You</Badge>;
  async function shutOut(): Promise<void> {
    await call('shutOutModerator', { params: { id } });
    notify(`${name} has been shut out.`);
    await refreshAll();
  }
  return (
    <ConfirmButton
      aria-label={`Shut out ${name}`}
      question={`Shut out ${name}?`}
      consequence="They are signed out at once and cannot sign in. Their log entries stay. Adding their e-mail again lets them back in."
      answer="Shut out"
      send={shutOut}
    >
      Shut out
    </ConfirmButton>
  );
}

export function ModeratorsPage(): ReactElement {
  return (
    <Page title="Moderators" about="Every moderator can do everything here, and all of it is logged.">
      <Columns side={<NewModerator />}>
        <Card>
          <Paged from={usePages('listModerators', {})} empty={null}>
            {(colleagues) => (
              <ul className="rows" aria-label="Moderators">
                {colleagues.map((colleague) => (
                  <li key={colleague.id}>
                    <Avatar name={colleague.name} />
                    <div>
                      <strong>{colleague.name}</strong>
                      <p className="caption">
                        {colleague.email} · since {formatDate(colleague.createdAt)}
                      </p>
                    </div>
                    <Access colleague={colleague} />
                  </li>
                ))}
              </ul>
            )}
          </Paged>
        </Card>
      </Columns>
    </Page>
  );
}
