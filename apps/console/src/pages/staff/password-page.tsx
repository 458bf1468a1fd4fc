import { LIMITS } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import type { ReactElement } from 'react';
import { useServerForm } from '../../hooks/use-server-form';
import { notify } from '../../lib/notice';
import { call } from '../../lib/server';
import { Form, PasswordField, Submit } from '../../ui/form';
import { Page } from '../../ui/layout';

export function PasswordPage(): ReactElement {
  const form = useServerForm({
    schema: consoleRoutes.changePassword.body,
    initial: { currentPassword: '', newPassword: '' },
    async send(body) {
      await call('changePassword', { body });
      notify('Your password has been changed.');
    },
  });
  return (
    <Page title="Your password" about="Changing it signs you out everywhere else.">
      <div className="card narrow">
        <Form form={form}>
          <PasswordField name="currentPassword" label="Current password" />
          <PasswordField
            name="newPassword"
            label="New password"
            hint={`At least ${LIMITS.passwordMin} characters.`}
            isNew
          />
          <Submit>Change password</Submit>
        </Form>
      </div>
    </Page>
  );
}
