import { space } from '@alumni/palette';
import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/utils/go-back';
import { IconButton } from './icon-button';
import { Text } from './text';

interface Props {
  title: string;
  subtitle?: string;
}

/** The large title of a tab, over the control that switches its views if it has one. */
export function TabHeader({ title, subtitle, children }: Props & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.tab}>
      <View>
        <Text variant="title">{title}</Text>
        {subtitle && (
          <Text variant="small" ink="quiet">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface BackProps extends Props {
  /** Where Back leads when there is no earlier screen. */
  fallback?: Href;
  /** Stands between Back and the title, such as an avatar. */
  leading?: ReactNode;
  /** Buttons at the right. */
  actions?: ReactNode;
}

/** The bar of a screen that was pushed over the tabs. */
export function BackHeader({ title, subtitle, actions, fallback, leading }: BackProps): ReactElement {
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-back" label="Back" onPress={() => goBack(fallback)} />
      {leading}
      <View style={styles.words}>
        <Text variant="section" numberOfLines={1}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" ink="quiet" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  tab: { gap: space.gutter, padding: space.gutter, paddingBottom: space.sm },
  words: { flex: 1 },
});
