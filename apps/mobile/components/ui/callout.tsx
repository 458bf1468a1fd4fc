import { radius, space, type Tone } from '@alumni/palette';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { useOnline } from '@/lib/connection';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A tinted note within a screen. */
export function Callout({
  message,
  title,
  tone = 'info',
  icon = 'information-circle',
  action,
}: Props): ReactElement {
  const { ink, fill } = usePalette().tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.callout, { backgroundColor: fill }]}
    >
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        {title && (
          <Text variant="label" color={ink}>
            {title}
          </Text>
        )}
        <Text variant="small">{message}</Text>
        {action && <Button compact variant="outlined" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

interface FailureProps {
  /** Nothing is shown without one. */
  message: string | null | undefined;
  onRetry?: () => void;
}

export function FailureLine({ message, onRetry }: FailureProps): ReactElement | null {
  if (!message) return null;
  return (
    <Callout
      tone="danger"
      icon="alert-circle"
      message={message}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}

export function OfflineBanner(): ReactElement | null {
  const { ink, fill } = usePalette().tones.warning;
  if (useOnline()) return null;
  return (
    <View role="alert" aria-live="polite" style={[styles.banner, { backgroundColor: fill }]}>
      <Icon name="cloud-offline" size={16} color={ink} />
      <Text variant="badge" color={ink} style={styles.bannerText}>
        You are offline. Sending is paused.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: 10, padding: space.md, borderRadius: radius.group },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: 6 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  bannerText: { flexShrink: 1 },
});
