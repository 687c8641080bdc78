import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "../../../components/Icon";
import IconButton from "../../../components/IconButton";
import Photo from "../../../components/Photo";
import Stepper from "../../../components/Stepper";
import Text from "../../../components/Text";
import Touchable from "../../../components/Touchable";
import { useFormatters } from "../../../hooks/useFormatters";
import { useHasLargeText } from "../../../hooks/useHasLargeText";
import { setCartLineQty } from "../../../state/cart";
import { useStore } from "../../../state/store";
import { layout, spacing } from "../../../theme";
import { describeItemSize } from "../../../utils/cartLines";

/** `orderableQty` is how many of the line's units the outlet can supply. */
export default function CartLineRow({ line, orderableQty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { slug } = useStore();
  const { formatMoney, formatName } = useFormatters();
  const hasLargeText = useHasLargeText();
  const details = [describeItemSize(t, line), ...line.options.map(({ names }) => formatName(names)), line.note]
    .filter(Boolean)
    .join(" · ");
  const isUnavailable = orderableQty === 0;
  const changeQty = (qty) => setCartLineQty(slug, line.key, qty);
  const editLine = () =>
    navigation.navigate("Item", { itemId: line.itemId, vendorId: line.outletId, lineKey: line.key });

  return (
    <View style={[layout.row, styles.row]}>
      <Touchable
        accessibilityHint={t("common.edit")}
        disabled={isUnavailable}
        onPress={editLine}
        style={[layout.row, styles.item, hasLargeText && styles.wideItem]}
      >
        <Photo url={line.photoUrl} size={60} style={isUnavailable && styles.unavailablePhoto} />
        <View style={layout.fill}>
          <Text variant="label" color={isUnavailable ? "textMuted" : "text"} numberOfLines={3}>
            {formatName(line.names)}
          </Text>
          {details ? (
            <Text variant="caption" color="textMuted">
              {details}
            </Text>
          ) : null}
          {!isUnavailable && (
            <View style={[layout.wrappingRow, styles.price]}>
              <Text variant="label" color="primaryDark">
                {formatMoney(line.priceMinor * line.qty)}
              </Text>
              <Icon name="create-outline" size={16} color="textMuted" />
            </View>
          )}
          {orderableQty < line.qty && (
            <Text variant="captionStrong" color="danger" role="alert">
              {isUnavailable ? t("shop.unavailable") : t("shop.onlyLeft", { availableQty: orderableQty })}
            </Text>
          )}
        </View>
      </Touchable>
      {isUnavailable ? (
        <IconButton
          icon="trash-outline"
          variant="tint"
          label={`${t("common.remove")}: ${formatName(line.names)}`}
          onPress={() => changeQty(0)}
        />
      ) : (
        <Stepper label={formatName(line.names)} value={line.qty} onChange={changeQty} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", justifyContent: "flex-end", rowGap: spacing.xs, paddingVertical: spacing.md },
  item: { flexGrow: 1, flexBasis: 190 },
  wideItem: { flexBasis: "100%" },
  price: { rowGap: 0 },
  unavailablePhoto: { opacity: 0.45 },
});
