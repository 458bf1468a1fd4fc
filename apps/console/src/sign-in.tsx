import type { ReactElement } from 'react';
import { useMatch } from 'react-router';
import { Field, Form } from './form';
import { call, useSession } from './server';

export function SignIn(): ReactElement {
  const setupCode = useMatch('/setup') && location.hash.slice(1);

  async function submit(typed: (name: string) => string): Promise<void> {
    const credentials = { email: typed('email'), password: typed('password') };
    const { token } = await (setupCode
      ? call('createFirstModerator', { body: { ...credentials, name: typed('name'), code: setupCode } })
      : call('signIn', { body: credentials }));
    useSession.setState({ token });
  }

  return (
    <main className="narrow card stack">
      <h1>{setupCode ? 'Create the first moderator' : 'Moderator console'}</h1>
      <Form action={setupCode ? 'Create account' : 'Sign in'} submit={submit}>
        {setupCode && <Field label="Name" name="name" autoComplete="name" />}
        <Field label="E-mail" name="email" type="email" autoComplete="username" />
        <Field
          label="Password"
          name="password"
          type="password"
          autoComplete={setupCode ? 'new-password' : 'current-password'}
        />
      </Form>
    </main>
  );
}
