import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import CartBar, { CART_BAR_CLEARANCE } from "./CartBar";
import ItemGridSkeleton from "./ItemGridSkeleton";
import EmptyState from "../../components/EmptyState";
import ItemTile from "../../components/ItemTile";
import PagedList from "../../components/PagedList";
import { useHasLargeText } from "../../hooks/useHasLargeText";
import { useStore } from "../../state/store";
import { spacing } from "../../theme";

export function EmptyCatalog() {
  const { t } = useTranslation();
  return (
    <EmptyState illustration={useStore().businessType} title={t("shop.emptyTitle")} message={t("shop.emptyMessage")} />
  );
}

export function useColumnCount() {
  return useHasLargeText() ? 1 : 2;
}

/** Returns the margins of the cell at `index`. */
export function getCellStyle(index, columnCount) {
  if (columnCount === 1) return styles.wideCell;
  return index % 2 === 0 ? styles.startCell : styles.endCell;
}

/** The items of `query` in a grid, under the cart bar. Other props go to `PagedList`. */
export default function ItemGrid({ vendorId, ...listProps }) {
  const columnCount = useColumnCount();

  return (
    <>
      <PagedList
        numColumns={columnCount}
        ItemSeparatorComponent={null}
        renderItem={({ item, index }) => (
          <ItemTile item={item} vendorId={vendorId} style={getCellStyle(index, columnCount)} />
        )}
        skeleton={<ItemGridSkeleton />}
        empty={<EmptyCatalog />}
        bottomPadding={CART_BAR_CLEARANCE}
        {...listProps}
      />
      <CartBar />
    </>
  );
}

const styles = StyleSheet.create({
  wideCell: { marginBottom: spacing.lg },
  startCell: { flex: 1, marginEnd: spacing.md / 2, marginBottom: spacing.card },
  endCell: { flex: 1, marginStart: spacing.md / 2, marginBottom: spacing.card },
});
