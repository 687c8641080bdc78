import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "./Badge";
import Icon from "./Icon";
import Photo from "./Photo";
import Stepper from "./Stepper";
import Text from "./Text";
import Touchable from "./Touchable";
import { useAddToCart } from "../hooks/useAddToCart";
import { useFormatters } from "../hooks/useFormatters";
import { removeCartUnit, useCart } from "../state/cart";
import { useStore } from "../state/store";
import { colors, layout, radii, shadows, sizes, spacing } from "../theme";
import { countUnits, describeItemSize } from "../utils/cartLines";

export const ITEM_PHOTO_ASPECT_RATIO = 1.35;

function QuantityControl({ item, vendorId, onChooseOptions }) {
  const { t } = useTranslation();
  const { slug } = useStore();
  const addToCart = useAddToCart(vendorId);
  const qty = useCart(({ lines }) => countUnits(lines.filter(({ itemId }) => itemId === item.id)));
  const addUnit = () => (item.hasOptions ? onChooseOptions() : addToCart(item));

  if (qty === 0) {
    return (
      <Touchable
        aria-label={`${t("shop.add")}: ${item.name}`}
        hitSlop={spacing.sm}
        onPress={addUnit}
        style={[styles.addButton, layout.center, shadows.raised]}
      >
        <Icon name="add" size={24} color="primary" />
      </Touchable>
    );
  }
  return (
    <Stepper
      filled
      label={item.name}
      value={qty}
      onChange={(nextQty) => (nextQty > qty ? addUnit() : removeCartUnit(slug, item.id))}
    />
  );
}

function describeUnavailability(t, item, vendor) {
  if (vendor && !vendor.coversAddress) return t("errors.outside_delivery_area");
  return item.soldOut ? t("shop.soldOut") : null;
}

function ItemTile({ item, vendorId, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { mode, outlets } = useStore();
  // Outside a vendor's own screen, a marketplace mixes the items of all vendors.
  const vendor = mode === "multi" && !vendorId ? outlets.find(({ id }) => id === item.outletId) : undefined;
  const unavailableLabel = describeUnavailability(t, item, vendor);
  const price = formatMoney(item.priceMinor);
  const details = [describeItemSize(t, item), vendor?.name].filter(Boolean).join(" · ");
  const textColor = unavailableLabel ? "textMuted" : "text";
  const openItem = () => navigation.navigate("Item", { itemId: item.id, vendorId });

  return (
    <View style={style}>
      <Touchable aria-label={[item.name, details, price].filter(Boolean).join(", ")} onPress={openItem}>
        <Photo url={item.photoUrl} style={[styles.photo, unavailableLabel && styles.unavailablePhoto]} />
        <Text variant="heading" color={textColor}>
          {price}
        </Text>
        <View style={styles.caption}>
          <Text color={textColor} numberOfLines={2} style={styles.name}>
            {item.name}
          </Text>
          {details ? (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {details}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <View style={styles.overlay}>
        {unavailableLabel ? (
          <Badge label={unavailableLabel} style={styles.unavailableBadge} />
        ) : (
          <QuantityControl item={item} vendorId={vendorId} onChooseOptions={openItem} />
        )}
      </View>
    </View>
  );
}

export default memo(ItemTile);

const styles = StyleSheet.create({
  photo: { width: "100%", aspectRatio: ITEM_PHOTO_ASPECT_RATIO, marginBottom: 6, borderRadius: radii.card },
  unavailablePhoto: { opacity: 0.45 },
  unavailableBadge: { backgroundColor: colors.surface },
  caption: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
  name: { maxWidth: "100%" },
  overlay: {
    position: "absolute",
    width: "100%",
    aspectRatio: ITEM_PHOTO_ASPECT_RATIO,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    padding: spacing.sm,
    pointerEvents: "box-none",
  },
  addButton: { width: sizes.chip, height: sizes.chip, borderRadius: radii.full, backgroundColor: colors.surface },
});
