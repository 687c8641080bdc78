import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInDown, FadeOutDown, ZoomIn } from "react-native-reanimated";

import Text from "../../components/Text";
import Touchable from "../../components/Touchable";
import { useFormatters } from "../../hooks/useFormatters";
import { useCart } from "../../state/cart";
import { usePalette } from "../../state/store";
import { colors, layout, radii, shadows, sizes, spacing } from "../../theme";
import { calculateSubtotal, countUnits } from "../../utils/cartLines";

/** The bottom padding that keeps the end of a list clear of the bar. */
export const CART_BAR_CLEARANCE = sizes.control + spacing.xl;

const ANIMATION_DURATION_MS = 180;

/** Floats over the bottom of the list before it while the cart has lines. */
export default function CartBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { primary } = usePalette();
  const { formatMoney, formatNumber } = useFormatters();
  const { lines } = useCart();
  const unitCount = countUnits(lines);
  const subtotal = formatMoney(calculateSubtotal(lines));

  if (unitCount === 0) return null;

  return (
    <Animated.View
      entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOutDown.duration(ANIMATION_DURATION_MS)}
      style={styles.container}
    >
      <Touchable
        aria-label={[t("shop.viewCart"), t("common.itemCount", { count: unitCount }), subtotal].join(", ")}
        onPress={() => navigation.navigate("Cart")}
        style={[layout.tightRow, styles.bar, shadows.floating, { backgroundColor: primary }]}
      >
        <View style={[styles.count, layout.center]}>
          <Animated.View key={unitCount} entering={ZoomIn.duration(ANIMATION_DURATION_MS)}>
            <Text variant="captionStrong" color="primaryDark" maxFontSizeMultiplier={1.3}>
              {formatNumber(unitCount)}
            </Text>
          </Animated.View>
        </View>
        <Text variant="button" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.3} style={layout.fill}>
          {t("shop.viewCart")}
        </Text>
        <Text variant="button" color="onPrimary" maxFontSizeMultiplier={1.3}>
          {subtotal}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The negative margin overlaps the list while the bar stays inside the screen's safe-area padding.
  container: { marginTop: -(sizes.control + spacing.md), marginBottom: spacing.md, marginHorizontal: spacing.lg },
  bar: { height: sizes.control, paddingStart: spacing.card, paddingEnd: 22, borderRadius: radii.full },
  count: {
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: 6,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
