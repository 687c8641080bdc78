import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import IconButton from "../../../components/IconButton";
import Photo from "../../../components/Photo";
import Stepper from "../../../components/Stepper";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { setCartLineQty } from "../../../state/cart";
import { useStore } from "../../../state/store";
import { layout, sizes, spacing } from "../../../theme";
import { describeItemSize } from "../../../utils/cartLines";
import { localizeName } from "../../../utils/languages";

/** `orderableQty` is how many of the line's units the outlet can supply. */
export default function CartLineRow({ line, orderableQty }) {
  const { t, i18n } = useTranslation();
  const { slug, defaultLang } = useStore();
  const { formatMoney } = useFormatters();
  const getName = ({ names }) => localizeName(names, i18n.language, defaultLang);
  const details = [describeItemSize(t, line), ...line.options.map(getName), line.note].filter(Boolean).join(" · ");
  const isUnavailable = orderableQty === 0;
  const changeQty = (qty) => setCartLineQty(slug, line.key, qty);

  return (
    <View style={[layout.row, styles.row]}>
      <Photo url={line.photoUrl} size={sizes.control} style={isUnavailable && styles.unavailablePhoto} />
      <View style={layout.fill}>
        <Text variant="label" color={isUnavailable ? "textMuted" : "text"}>
          {getName(line)}
        </Text>
        {details ? (
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        ) : null}
        {!isUnavailable && (
          <Text variant="label" color="primaryDark">
            {formatMoney(line.priceMinor * line.qty)}
          </Text>
        )}
        {orderableQty < line.qty && (
          <Text variant="captionStrong" color="danger" role="alert">
            {isUnavailable ? t("shop.unavailable") : t("shop.onlyLeft", { availableQty: orderableQty })}
          </Text>
        )}
      </View>
      {isUnavailable ? (
        <IconButton
          icon="trash-outline"
          variant="tint"
          label={`${t("common.remove")}: ${getName(line)}`}
          onPress={() => changeQty(0)}
        />
      ) : (
        <Stepper label={getName(line)} value={line.qty} onChange={changeQty} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  unavailablePhoto: { opacity: 0.45 },
});
