import { consoleRoutes } from '@alumni/contract/console';
import type { ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import { useServerForm } from '../../hooks/use-server-form';
import { call, useSession } from '../../lib/server';
import { Brand } from '../../shell/brand';
import { Form, PasswordField, Submit, TextField } from '../../ui/form';
import { TabTitle } from '../../ui/layout';

const enter = ({ token }: { token: string }): void => void useSession.setState({ token });

function SignInForm(): ReactElement {
  const form = useServerForm({
    schema: consoleRoutes.signIn.body,
    initial: { email: '', password: '' },
    send: (body) => call('signIn', { body }).then(enter),
  });
  return (
    <Form form={form}>
      <TextField name="email" label="E-mail" type="email" autoComplete="username" autoFocus />
      <PasswordField name="password" label="Password" />
      <Submit>Sign in</Submit>
      <p className="caption">Locked out? Another moderator can shut out your account and add you again.</p>
    </Form>
  );
}

function SetupForm({ code }: { code: string }): ReactElement {
  const form = useServerForm({
    schema: consoleRoutes.addModerator.body,
    initial: { name: '', email: '', password: '' },
    send: (body) => call('createFirstModerator', { body: { ...body, code } }).then(enter),
  });
  return (
    <Form form={form}>
      <TextField name="name" label="Name" autoComplete="name" autoFocus />
      <TextField name="email" label="E-mail" type="email" autoComplete="username" />
      <PasswordField name="password" label="Password" isNew />
      <Submit>Create account</Submit>
      <Link to="/">Sign in instead</Link>
    </Form>
  );
}

export function SignInPage(): ReactElement {
  const { pathname, hash } = useLocation();
  const setupCode = pathname === '/setup' && hash.slice(1);
  const title = setupCode ? 'Create the first moderator' : 'Moderator console';
  return (
    <main className="welcome">
      <TabTitle>{setupCode ? title : 'Sign in'}</TabTitle>
      <div className="card stack">
        <Brand />
        <h1>{title}</h1>
        {setupCode ? <SetupForm code={setupCode} /> : <SignInForm />}
      </div>
    </main>
  );
}
