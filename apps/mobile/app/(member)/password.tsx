import { routes } from '@alumni/contract';
import type { ReactElement } from 'react';
import { NEW_PASSWORD } from '@/components/account/credentials-form';
import { FormSubmit, FormText } from '@/components/form';
import { BackHeader, Card, ScrollScreen, Text } from '@/components/ui';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useRouteWrite } from '@/hooks/use-route-write';
import { showToast } from '@/lib/prompts';
import { goBack } from '@/utils/go-back';

export default function Password(): ReactElement {
  const change = useRouteWrite('changePassword');
  const form = useCheckedForm({
    schema: routes.changePassword.body,
    defaults: { currentPassword: '', newPassword: '' },
    send: (body) => change.send({ body }),
    onDone: () => {
      showToast('Password changed.');
      goBack('/my-page');
    },
  });
  return (
    <ScrollScreen header={<BackHeader title="Change password" fallback="/my-page" />}>
      <Text ink="quiet">You stay signed in here, and are signed out on every other device.</Text>
      <Card>
        <FormText
          form={form}
          name="currentPassword"
          label="Current password"
          password
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormText
          form={form}
          name="newPassword"
          label="New password"
          {...NEW_PASSWORD}
          onSubmitEditing={form.submit}
        />
      </Card>
      <FormSubmit form={form} label="Save password" />
    </ScrollScreen>
  );
}
