import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import CartBar, { CART_BAR_CLEARANCE } from "./CartBar";
import ItemGridSkeleton from "./ItemGridSkeleton";
import EmptyState from "../../components/EmptyState";
import ItemTile from "../../components/ItemTile";
import PagedList from "../../components/PagedList";
import { useStore } from "../../state/store";
import { spacing } from "../../theme";

export function EmptyCatalog() {
  const { t } = useTranslation();
  return (
    <EmptyState illustration={useStore().businessType} title={t("shop.emptyTitle")} message={t("shop.emptyMessage")} />
  );
}

/** Returns the margins of the cell at `index` of a two-column list. */
export function getCellStyle(index) {
  return index % 2 === 0 ? styles.startCell : styles.endCell;
}

/** The items of `query` in two columns, under the cart bar. Other props go to `PagedList`. */
export default function ItemGrid({ vendorId, ...listProps }) {
  return (
    <>
      <PagedList
        numColumns={2}
        ItemSeparatorComponent={null}
        renderItem={({ item, index }) => <ItemTile item={item} vendorId={vendorId} style={getCellStyle(index)} />}
        skeleton={<ItemGridSkeleton />}
        empty={<EmptyCatalog />}
        keyboardDismissMode="on-drag"
        bottomPadding={CART_BAR_CLEARANCE}
        {...listProps}
      />
      <CartBar />
    </>
  );
}

const styles = StyleSheet.create({
  startCell: { flex: 1, marginEnd: spacing.md / 2, marginBottom: spacing.card },
  endCell: { flex: 1, marginStart: spacing.md / 2, marginBottom: spacing.card },
});
