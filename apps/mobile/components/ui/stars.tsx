import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from './icon';

export function Stars({ count }: { count: number }): ReactElement {
  const colors = usePalette();
  return (
    <View accessible role="img" aria-label={`${count} of 5 stars`} style={styles.row}>
      {[1, 2, 3, 4, 5].map((star) => (
        <Icon key={star} name={star <= count ? 'star' : 'star-outline'} size={15} color={colors.star} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 2 } });
