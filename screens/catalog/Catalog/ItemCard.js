import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "../../../components/Badge";
import Card from "../../../components/Card";
import Photo from "../../../components/Photo";
import SwitchTrack from "../../../components/SwitchTrack";
import Text from "../../../components/Text";
import Touchable from "../../../components/Touchable";
import { useFormatters } from "../../../hooks/useFormatters";
import { useHasLargeText } from "../../../hooks/useHasLargeText";
import { useUpdateStock } from "../../../hooks/useItems";
import { useMembership, usePermission } from "../../../state/store";
import { layout, sizes, spacing } from "../../../theme";
import { describeStock, getOutletStock, listSellingOutlets } from "../stock";

const PHOTO_SIZE = 64;

function AvailabilitySwitch({ item, outletId }) {
  const { t } = useTranslation("staff");
  const updateStock = useUpdateStock();
  const { markedSoldOut } = updateStock.isPending ? updateStock.variables.changes[0] : getOutletStock(item, outletId);

  return (
    <Touchable
      role="switch"
      aria-label={t("stock.itemAvailable", { itemName: item.name })}
      aria-checked={!markedSoldOut}
      disabled={updateStock.isPending}
      onPress={() => updateStock.mutate({ itemId: item.id, changes: [{ outletId, markedSoldOut: !markedSoldOut }] })}
      style={[layout.center, styles.availability]}
    >
      <SwitchTrack value={!markedSoldOut} />
      <Text variant="captionStrong" color={markedSoldOut ? "danger" : "textMuted"}>
        {t(markedSoldOut ? "stock.soldOut" : "stock.available")}
      </Text>
    </Touchable>
  );
}

function StockControl({ item, outlets, onEditStock }) {
  const { t } = useTranslation("staff");
  const canManageStock = usePermission("manage_stock");
  const badge = describeStock(t, item, outlets);

  if (!canManageStock) return <Badge {...badge} />;
  // The key drops a pending change when the list recycles this card for another item.
  if (!item.trackStock && outlets.length === 1) {
    return <AvailabilitySwitch key={item.id} item={item} outletId={outlets[0].id} />;
  }
  return (
    <Touchable
      aria-label={t("stock.editItemStock", { status: badge.label, itemName: item.name })}
      onPress={() => onEditStock(item)}
      style={styles.stockButton}
    >
      <Badge {...badge} />
    </Touchable>
  );
}

/** Opens the editor, or the stock sheet for a member who may change only the item's stock. */
function ItemCard({ item, outlets, onEditStock }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { store, outletId, permissions } = useMembership();
  const hasLargeText = useHasLargeText();
  const sellingOutlets = listSellingOutlets(outlets, item.outletId);
  const hasStock = store.kind === "product" && sellingOutlets.length > 0;
  const canEditItem = permissions.includes("manage_catalog") && (!outletId || outletId === item.outletId);
  const canEditStock = hasStock && permissions.includes("manage_stock");

  const details = [
    !item.active && t("catalog.hidden"),
    item.outletId && outlets.length > 1 && sellingOutlets[0]?.name,
    item.packSize,
    item.durationMin && t("common.minutes", { minutes: item.durationMin }),
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <Touchable
        disabled={!canEditItem && !canEditStock}
        onPress={() => (canEditItem ? navigation.navigate("ItemEditor", { itemId: item.id }) : onEditStock(item))}
        style={[layout.row, styles.summary, hasLargeText && styles.wideSummary]}
      >
        <Photo url={item.photoUrl} size={PHOTO_SIZE} style={!item.active && styles.hiddenPhoto} />
        <View style={layout.fill}>
          <Text variant="label" numberOfLines={2}>
            {item.name}
          </Text>
          {details.length > 0 && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {details.join(" · ")}
            </Text>
          )}
          <Text variant="label" color="primaryDark">
            {formatMoney(item.priceMinor)}
          </Text>
        </View>
      </Touchable>
      {hasStock && <StockControl item={item} outlets={sellingOutlets} onEditStock={onEditStock} />}
    </Card>
  );
}

export default memo(ItemCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    gap: spacing.xs,
    padding: 10,
  },
  summary: { flexGrow: 1, flexBasis: 164 },
  wideSummary: { flexBasis: "100%" },
  hiddenPhoto: { opacity: 0.4 },
  stockButton: { justifyContent: "center", minHeight: sizes.touchTarget },
  availability: { gap: 2, minWidth: PHOTO_SIZE },
});
