import { space } from '@alumni/palette';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import {
  ActivityIndicator,
  FlatList,
  InteractionManager,
  Platform,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { useOnline } from '@/lib/connection';
import { FailureLine } from './callout';
import { NotLoaded, Placeholder, type Pending, type PlaceholderProps } from './placeholder';

// Without a deadline, any list on the web draws more rows only when the browser is idle, and a busy one never is.
if (Platform.OS === 'web') InteractionManager.setDeadline(50);

interface ListSource<T> extends Pending {
  /** Undefined until the first page has arrived. */
  items: readonly T[] | undefined;
  loadMore?: () => void;
  isLoadingMore?: boolean;
}

interface Props<T> {
  list: ListSource<T>;
  renderItem: (item: T) => ReactElement;
  empty: PlaceholderProps;
  /** Scrolls with the list, above the first item. */
  header?: ReactElement;
  gap?: number;
}

/** An endless list with pull to refresh, and its loading, empty, failed and offline states. */
export function PagedList<T extends { id: string }>({
  list,
  renderItem,
  empty,
  header,
  gap = space.md,
}: Props<T>): ReactElement {
  const colors = usePalette();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  const ref = useRef<FlatList<T>>(null);
  useScrollToTop(ref);

  async function refresh(): Promise<void> {
    if (!online) return;
    setPulled(true);
    await list.refetch();
    setPulled(false);
  }

  const failure = online && list.items ? list.error?.message : undefined;
  // Not FlashList 2, which can throw when a list shrinks, as these do on a block or a removal.
  return (
    <FlatList
      ref={ref}
      data={list.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={{ paddingBottom: gap }}>{renderItem(item)}</View>}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      // A phone's keyboard hides the list's end and the tab bar. The web would take any scroll for a drag.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl refreshing={pulled} onRefresh={refresh} tintColor={colors.accent} />}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={list.items ? <Placeholder {...empty} /> : <NotLoaded query={list} />}
      ListFooterComponent={
        list.isLoadingMore ? (
          <ActivityIndicator aria-label="Loading more" color={colors.accent} />
        ) : (
          <FailureLine message={failure} onRetry={list.refetch} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.gutter },
  header: { gap: space.md, paddingBottom: space.md },
});
