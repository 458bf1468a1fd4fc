import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OwnCard } from '@/components/my-page/own-card';
import { SettingSwitch } from '@/components/my-page/setting-switch';
import { WorkRows } from '@/components/my-page/work-rows';
import { OperatorContact } from '@/components/account/operator-contact';
import { PointsRow } from '@/components/premium/points-row';
import { PremiumHero } from '@/components/premium/premium-hero';
import { Badge, LinkRow, RowGroup, ScrollScreen, TabHeader } from '@/components/ui';
import { useAccount, useProfile } from '@/hooks/use-account';
import { useRouteQuery } from '@/hooks/use-route-query';
import { useSignOut } from '@/hooks/use-sign-out';

export default function MyPage(): ReactElement {
  const { email, yellowCards } = useAccount();
  const { role } = useProfile();
  const signOut = useSignOut();
  // Points and cards are fetched again each time this tab is opened.
  useRouteQuery('getAccount', {});
  return (
    <ScrollScreen header={<TabHeader title="My page" />}>
      <OwnCard />
      <PremiumHero />
      <RowGroup>
        <PointsRow />
        <LinkRow
          icon="sparkles-outline"
          label="What Premium includes"
          onPress={() => router.push('/premium')}
        />
      </RowGroup>
      {role === 'worker' && <WorkRows />}
      <RowGroup title="Privacy and safety">
        <SettingSwitch
          setting="paused"
          icon="pause-circle-outline"
          label="Pause requests and offers"
          detail="Your open talks carry on."
        />
        <SettingSwitch
          setting="snsSharePermitted"
          icon="share-social-outline"
          label="Allow sharing to social networks"
          detail="Nothing is shared until you tap Share."
        />
        <LinkRow icon="ban-outline" label="Blocked users" onPress={() => router.push('/blocked')} />
        <LinkRow
          icon="warning-outline"
          label="Card history"
          trailing={yellowCards > 0 ? <Badge label={`${yellowCards} yellow`} tone="warning" /> : undefined}
          onPress={() => router.push('/cards')}
        />
        <LinkRow icon="book-outline" label="Rules and privacy" onPress={() => router.push('/rules')} />
      </RowGroup>
      <RowGroup title="Account">
        <LinkRow icon="key-outline" label="Change password" onPress={() => router.push('/password')} />
        <LinkRow icon="log-out-outline" label="Sign out" detail={email} trailing={null} onPress={signOut} />
        <LinkRow
          danger
          icon="trash-outline"
          label="Delete account"
          onPress={() => router.push('/delete-account')}
        />
      </RowGroup>
      <OperatorContact lead="Need help?" center />
    </ScrollScreen>
  );
}
