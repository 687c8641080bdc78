import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import OfflineBanner from "./OfflineBanner";
import QueryFallback from "./QueryFallback";
import Skeleton from "./Skeleton";
import { useIsOnline } from "../hooks/useIsOnline";
import { spacing } from "../theme";

const getItemKey = (item) => item.id;
const Separator = () => <View style={styles.separator} />;

/**
 * A virtualised list of a `useApiPages` or `useApiList` query, with pull to refresh and every loading state.
 * Use it inside `<Screen scrollable={false}>`. Other props go to `FlashList`.
 */
export default function PagedList({ query, header, empty, skeleton, bottomPadding = spacing.xl, ...props }) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      data={query.data}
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
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshList}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ ...styles.content, paddingBottom: bottomPadding }}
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
