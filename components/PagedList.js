import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import OfflineBanner from "./OfflineBanner";
import QueryFallback from "./QueryFallback";
import Skeleton from "./Skeleton";
import { useIsOnline } from "../hooks/useIsOnline";
import { useViewabilityProps } from "../hooks/useViewabilityProps";
import { spacing } from "../theme";

const DRAW_DISTANCE = 250;
// FlashList throws on undefined `data` when it reports the rows that left the view.
const NO_ITEMS = [];

const getItemKey = (item) => item.id;
const Separator = () => <View style={styles.separator} />;

/**
 * A virtualised list of a `useApiPages` or `useApiList` query, with pull to refresh and every loading state.
 * Use it inside `<Screen scrollable={false}>`. `onItemVisible` gets each item in view once scrolling has paused.
 * `onRefresh` replaces the query's refetch. Other props go to `FlashList`.
 */
export default function PagedList({
  query,
  header,
  empty,
  skeleton,
  bottomPadding = spacing.xl,
  onItemVisible,
  onRefresh = query.refetch,
  ...props
}) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  const viewabilityProps = useViewabilityProps(onItemVisible);

  async function refreshList() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      data={query.data ?? NO_ITEMS}
      keyExtractor={getItemKey}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner query={query} />
          {header}
          {/* An empty last child makes the gap appear below the header only when it has content. */}
          <View />
        </View>
      }
      ListEmptyComponent={query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={query.isFetchingNextPage ? <Skeleton cardHeights={[74]} /> : null}
      ListFooterComponentStyle={styles.footer}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      onEndReachedThreshold={1}
      drawDistance={DRAW_DISTANCE}
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshList}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ ...styles.content, paddingBottom: bottomPadding }}
      {...viewabilityProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  header: { gap: spacing.md },
  footer: { paddingTop: spacing.md },
  separator: { height: spacing.md },
});
