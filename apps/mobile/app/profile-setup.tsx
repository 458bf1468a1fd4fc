import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormField, FormSubmit } from '@/components/form';
import { ProfileFields } from '@/components/profile/profile-fields';
import { RoleChoice } from '@/components/profile/role-choice';
import { Button, Card, Checkbox, Row, ScrollScreen, TabHeader } from '@/components/ui';
import { useProfileForm } from '@/hooks/use-profile-form';
import { useSignOut } from '@/hooks/use-sign-out';
import { useSession } from '@/lib/session';

export default function ProfileSetup(): ReactElement {
  const signOut = useSignOut();
  const form = useProfileForm(null, ({ role }) => {
    if (role === 'worker') useSession.setState({ landing: '/verification' });
  });
  return (
    <ScrollScreen
      header={
        <TabHeader title="Set up your profile" subtitle="This is what people see when you write to them." />
      }
    >
      <RoleChoice form={form} />
      <ProfileFields form={form} />
      <Card>
        <Button
          compact
          variant="tinted"
          label="Read the rules and privacy notice"
          onPress={() => router.push('/rules')}
        />
        <FormField form={form} name="acceptRules">
          {(field) => <Checkbox {...field} label="I accept the community rules and privacy notice" />}
        </FormField>
      </Card>
      <FormSubmit form={form} label="Save and continue" />
      <Row>
        <Button compact grow variant="plain" label="Sign out" onPress={signOut} />
        <Button
          compact
          grow
          danger
          variant="plain"
          label="Delete account"
          onPress={() => router.push('/delete-account')}
        />
      </Row>
    </ScrollScreen>
  );
}
