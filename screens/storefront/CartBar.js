import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from "react-native-reanimated";

import Text from "../../components/Text";
import Touchable from "../../components/Touchable";
import { useFormatters } from "../../hooks/useFormatters";
import { useCart } from "../../state/cart";
import { usePalette } from "../../state/store";
import { colors, layout, radii, shadows, sizes, spacing } from "../../theme";
import { calculateSubtotal, countUnits } from "../../utils/cartLines";

/** The bottom padding that keeps the end of a list clear of the bar. */
export const CART_BAR_CLEARANCE = sizes.control + spacing.xl;

const SLIDE_DISTANCE = 32;

function UnitCount({ unitCount }) {
  const { formatNumber } = useFormatters();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSequence(withTiming(1.25, { duration: 90 }), withTiming(1, { duration: 140 })));
  }, [scale, unitCount]);

  return (
    <Animated.View style={[styles.count, layout.center, scaleStyle]}>
      <Text variant="captionStrong" color="primaryDark" maxFontSizeMultiplier={1.3}>
        {formatNumber(unitCount)}
      </Text>
    </Animated.View>
  );
}

function CartButton({ lines }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { primary } = usePalette();
  const { formatMoney } = useFormatters();
  const unitCount = countUnits(lines);
  const subtotal = formatMoney(calculateSubtotal(lines));
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: 200 }));
  }, [progress]);

  return (
    <Animated.View style={[styles.container, entranceStyle]}>
      <Touchable
        aria-label={[t("shop.viewCart"), t("common.itemCount", { count: unitCount }), subtotal].join(", ")}
        onPress={() => navigation.navigate("Cart")}
        style={[layout.tightRow, styles.bar, shadows.floating, { backgroundColor: primary }]}
      >
        <UnitCount unitCount={unitCount} />
        <Text
          variant="button"
          color="onPrimary"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          style={layout.fill}
        >
          {t("shop.viewCart")}
        </Text>
        <Text variant="button" color="onPrimary" maxFontSizeMultiplier={1.3}>
          {subtotal}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

/** Floats over the bottom of the list before it while the cart has lines. */
export default function CartBar() {
  const { lines } = useCart();
  return lines.length > 0 && <CartButton lines={lines} />;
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
