import { radius, size, space, type TabName } from '@alumni/palette';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { CountDot, Icon, Text, Touch } from '@/components/ui';
import { TABS, type TabItem } from '@/constants/tabs';
import { paletteStyles, usePalette } from '@/hooks/use-palette';
import { useRouteQuery } from '@/hooks/use-route-query';
import { useSpring } from '@/hooks/use-spring';

interface TabProps {
  tab: TabItem;
  active: boolean;
  count?: number;
  onPress: () => void;
}

function Tab({ tab, active, count = 0, onPress }: TabProps): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const scale = useSpring(active ? 1.08 : 1);
  const { ink, fill } = colors.tabs[tab.name];
  const centre = tab.name === 'talks';
  const color = active || centre ? ink : colors.quiet;
  return (
    <Touch
      role="tab"
      aria-label={count > 0 ? `${tab.label}, ${count} new` : tab.label}
      aria-selected={active}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View
        style={[
          styles.pill,
          (active || centre) && { backgroundColor: fill },
          centre && { borderColor: active ? ink : colors.line },
          { transform: [{ scale }] },
        ]}
      >
        <Icon name={active ? tab.activeIcon : tab.icon} color={color} />
        <Text variant="tiny" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {tab.label}
        </Text>
        <View style={styles.count}>
          <CountDot count={count} />
        </View>
      </Animated.View>
    </Touch>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const inbox = useRouteQuery('getInbox', {}).data;
  const counts: Partial<Record<TabName, number>> = inbox
    ? { talks: inbox.unreadMessages + inbox.pendingRequests, offers: inbox.openOffers }
    : {};

  function open({ route }: TabItem): void {
    const own = state.routes.find(({ name }) => name === route);
    // A list listens for this, to scroll to its top when its own tab is tapped.
    navigation.emit({
      type: 'tabPress',
      target: own?.key,
      canPreventDefault: true,
    });
    // Its parameters hold the segment or search that it was left on.
    navigation.navigate(route, own?.params);
  }

  return (
    <View role="tablist" aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <Tab
          key={tab.route}
          tab={tab}
          count={counts[tab.name]}
          active={state.routes[state.index]?.name === tab.route}
          onPress={() => open(tab)}
        />
      ))}
    </View>
  );
}

const useStyles = paletteStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, minHeight: size.tabBar, justifyContent: 'center', paddingHorizontal: space.xs },
  pill: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 5,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  count: { position: 'absolute', top: -2, left: '56%' },
}));
