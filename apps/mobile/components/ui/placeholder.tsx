import { ApiError } from '@alumni/contract';
import { size, space, type Tone } from '@alumni/palette';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { useOnline } from '@/lib/connection';
import { isGone } from '@/lib/query-cache';
import { Emblem } from './avatar';
import { Button } from './button';
import { Card } from './card';
import type { IconName } from './icon';
import { Text } from './text';

export interface PlaceholderProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** Stands where content would be, and says what to do next. */
export function Placeholder({ icon, title, message, tone, action }: PlaceholderProps): ReactElement {
  return (
    <View style={styles.placeholder}>
      <Emblem icon={icon} tone={tone} />
      <Text variant="section" center>
        {title}
      </Text>
      {message && (
        <Text ink="quiet" center>
          {message}
        </Text>
      )}
      {action && <Button {...action} />}
    </View>
  );
}

function Loading(): ReactElement {
  const colors = usePalette();
  return (
    <View style={styles.placeholder}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
    </View>
  );
}

export interface Pending {
  error: Error | null;
  refetch: () => unknown;
}

/** What to show while a query has no data: that it is offline, has failed or is loading. */
export function NotLoaded({ query }: { query: Pending }): ReactElement {
  if (!useOnline()) {
    return (
      <Placeholder
        icon="cloud-offline-outline"
        tone="warning"
        title="Not saved on this device"
        message="This will load as soon as you are back online."
      />
    );
  }
  if (!query.error) return <Loading />;
  // Trying again cannot mend a mistyped link.
  if (isGone(query.error) || (query.error instanceof ApiError && query.error.code === 'invalid_input'))
    return <Placeholder icon="eye-off-outline" tone="neutral" title={query.error.message} />;
  return (
    <Placeholder
      icon="alert-circle-outline"
      tone="danger"
      title="This could not be loaded"
      message={query.error.message}
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  );
}

/** One centred card, for a screen that only has something to say. */
export function NoticeCard({
  icon,
  tone,
  title,
  message,
  children,
}: Omit<PlaceholderProps, 'action'> & { children?: ReactNode }): ReactElement {
  return (
    <Card style={styles.notice}>
      <Emblem icon={icon} tone={tone} size={56} />
      <Text variant="heading">{title}</Text>
      {message && <Text ink="quiet">{message}</Text>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl * 1.5,
  },
  notice: { width: '100%', maxWidth: size.notice, alignSelf: 'center', padding: space.lg },
});
