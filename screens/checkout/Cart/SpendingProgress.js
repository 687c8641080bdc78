import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePalette } from "../../../state/store";
import { layout, radii, spacing, tones } from "../../../theme";

function ProgressCard({ icon, tone, message, fraction }) {
  const palette = usePalette();
  const { text, fill } = tones[tone];
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${fraction * 100}%`) }));

  return (
    <Card style={styles.card}>
      <View style={layout.tightRow}>
        <Icon name={icon} size={20} color={text} />
        <Text variant="label" color={text} style={layout.fill}>
          {message}
        </Text>
      </View>
      <View style={[styles.bar, { backgroundColor: palette[fill] }]}>
        <Animated.View style={[styles.bar, { backgroundColor: palette[text] }, widthStyle]} />
      </View>
    </Card>
  );
}

/** Progress towards the outlet's minimum order, and then towards free delivery. */
export default function SpendingProgress({ outlet, subtotalMinor }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { minOrderMinor, deliveryFeeMinor, freeDeliveryThresholdMinor: thresholdMinor } = outlet;

  if (subtotalMinor < minOrderMinor) {
    return (
      <ProgressCard
        icon="basket-outline"
        tone="warning"
        message={t("errors.minimum_order_not_met", { minOrder: formatMoney(minOrderMinor) })}
        fraction={subtotalMinor / minOrderMinor}
      />
    );
  }
  if (deliveryFeeMinor === 0 || thresholdMinor === null || subtotalMinor >= thresholdMinor) return null;
  return (
    <ProgressCard
      icon="bicycle-outline"
      tone="primary"
      message={t("shop.toFreeDelivery", { amount: formatMoney(thresholdMinor - subtotalMinor) })}
      fraction={subtotalMinor / thresholdMinor}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  bar: { height: 8, borderRadius: radii.full },
});
