import { LIMITS, type Subscription } from '@alumni/contract';
import { radius, space } from '@alumni/palette';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Button, Column, FailureLine, Icon, Row, Text } from '@/components/ui';
import { useAccount, useServiceInfo } from '@/hooks/use-account';
import { useBilling, useSubscription, type BillingStep } from '@/hooks/use-billing';
import { paletteStyles } from '@/hooks/use-palette';
import { confirm } from '@/lib/prompts';
import { billing, renewEarly } from '@/services/billing';
import { formatDay } from '@/utils/dates';

const SUBSCRIBE: BillingStep = {
  call: billing.subscribe,
  outcome: () => 'Premium is on, and renews monthly.',
};
const CANCEL: BillingStep = { call: billing.cancel, outcome: () => 'Premium will not renew.' };
const RESTORE: BillingStep = {
  call: billing.restore,
  outcome: ({ isPremium }) =>
    isPremium ? 'Premium is restored.' : 'This account has no Premium to restore.',
};

function describe(until: string | null, subscription: Subscription | undefined): string {
  if (!until) return `${LIMITS.monthlyPoints} points a month, more search filters and more ways to talk.`;
  if (!subscription) return `Active until ${formatDay(until)}.`;
  return subscription.renews
    ? `Renews on ${formatDay(until)}, with ${LIMITS.monthlyPoints} more points.`
    : `Ends on ${formatDay(until)}. Your points stay.`;
}

/** Where the user's Premium stands, and everything that can be done about it. */
export function PremiumHero(): ReactElement {
  const styles = useStyles();
  const { isPremium, premiumUntil } = useAccount();
  const service = useServiceInfo();
  const status = useSubscription();
  const { run, disabled, failure } = useBilling();
  const until = isPremium ? premiumUntil : null;
  const renewsAt = status.data?.renews ? until : null;
  const onSale = service?.billingEnabled !== false;

  async function cancel(due: string): Promise<void> {
    const agreed = await confirm({
      title: 'Cancel Premium?',
      message: `You keep Premium until ${formatDay(due)}, and your points stay.`,
      confirmLabel: 'Stop renewing',
      cancelLabel: 'Keep Premium',
    });
    if (agreed) run(CANCEL);
  }

  const secondary = { compact: true, variant: 'outlined', disabled } as const;
  return (
    <View role="group" aria-label="Premium" style={styles.hero}>
      <Column gap="xs" style={styles.status}>
        <Row wrap>
          <Icon name="sparkles" ink="accent" />
          <Text variant="section">Premium</Text>
          <Badge label={isPremium ? 'Active' : 'Not subscribed'} tone={isPremium ? 'success' : 'neutral'} />
        </Row>
        <Text variant="small">{describe(until, status.data)}</Text>
      </Column>
      <FailureLine {...failure} />
      {isPremium && !status.data && <FailureLine message={status.error?.message} onRetry={status.refetch} />}
      {onSale && (!isPremium || status.data?.renews === false) && (
        <Button
          label={isPremium ? 'Resume renewal' : 'Subscribe'}
          disabled={disabled}
          onPress={() => run(SUBSCRIBE)}
        />
      )}
      {!isPremium && (
        <Button {...secondary} variant="plain" label="Restore subscription" onPress={() => run(RESTORE)} />
      )}
      {renewsAt && <Button {...secondary} label="Cancel subscription" onPress={() => cancel(renewsAt)} />}
      {renewsAt && service?.demo && (
        <Button
          {...secondary}
          icon="play-forward"
          label="Demo: renew now"
          onPress={() =>
            run({
              call: () => renewEarly(renewsAt),
              outcome: () => `Renewed, with ${LIMITS.monthlyPoints} more points.`,
            })
          }
        />
      )}
      <Text variant="caption" center>
        {onSale
          ? 'Nothing is charged: this service takes no payments.'
          : 'Premium is turned off on this service.'}
      </Text>
    </View>
  );
}

const useStyles = paletteStyles((colors) => ({
  status: { paddingBottom: space.xs },
  hero: {
    gap: space.sm,
    padding: space.gutter,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.softAccent,
  },
}));
