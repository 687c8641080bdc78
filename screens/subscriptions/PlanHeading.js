import { StyleSheet, View } from "react-native";

import Photo from "../../components/Photo";
import SplitRow from "../../components/SplitRow";
import Text from "../../components/Text";
import { useFormatters } from "../../hooks/useFormatters";
import { usePlanLabels } from "../../hooks/usePlanLabels";
import { layout } from "../../theme";

/** A plan's photo, item, interval and price. `usualPriceMinor` is struck out when it is higher. */
export default function PlanHeading({
  plan,
  qty = 1,
  options = [],
  priceMinor = plan.priceMinor,
  usualPriceMinor,
  priceCaption,
}) {
  const { formatMoney, formatName } = useFormatters();
  const { formatInterval } = usePlanLabels();
  const name = formatName(plan.itemNames);

  const prices = (
    <View style={styles.prices}>
      <Text variant="heading" color="primaryDark">
        {formatMoney(priceMinor)}
      </Text>
      {priceCaption && (
        <Text variant="caption" color="textMuted">
          {priceCaption}
        </Text>
      )}
      {usualPriceMinor > priceMinor && (
        <Text variant="caption" color="textMuted" style={styles.usualPrice}>
          {formatMoney(usualPriceMinor)}
        </Text>
      )}
    </View>
  );

  return (
    <View style={layout.row}>
      <Photo url={plan.photoUrl} size={60} />
      <SplitRow trailing={prices} style={layout.fill}>
        <Text variant="heading" numberOfLines={3}>
          {qty > 1 ? `${qty} × ${name}` : name}
        </Text>
        <Text color="textMuted">
          {[formatInterval(plan.intervalDays), ...options.map(({ names }) => formatName(names))].join(" · ")}
        </Text>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  prices: { alignItems: "flex-end" },
  usualPrice: { textDecorationLine: "line-through" },
});
