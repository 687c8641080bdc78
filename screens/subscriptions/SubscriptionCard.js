import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import PlanHeading from "./PlanHeading";
import Badge from "../../components/Badge";
import Card from "../../components/Card";
import Divider from "../../components/Divider";
import Text from "../../components/Text";
import { useFormatters } from "../../hooks/useFormatters";
import { useStore } from "../../state/store";
import { layout } from "../../theme";

const BADGES = {
  active: { tone: "success", labelKey: "subscription.active" },
  payable: { tone: "warning", labelKey: "order.awaitingPayment" },
  paused: { tone: "neutral", labelKey: "subscription.paused", icon: "pause" },
  cancelled: { tone: "neutral", labelKey: "order.cancelled" },
};

export function SubscriptionBadge({ subscription: { status, payable } }) {
  const { t } = useTranslation();
  const { labelKey, ...badgeProps } = BADGES[payable ? "payable" : status];
  return <Badge label={t(labelKey)} {...badgeProps} />;
}

export function SubscriptionHeading({ subscription: { plan, qty, options, subtotalMinor } }) {
  const { t } = useTranslation();
  const { outlets } = useStore();
  const hasFee = outlets.some(
    ({ deliveryFeeMinor, freeDeliveryThresholdMinor }) =>
      deliveryFeeMinor > 0 && subtotalMinor < (freeDeliveryThresholdMinor ?? Infinity),
  );

  return (
    <PlanHeading
      plan={plan}
      qty={qty}
      options={options}
      priceMinor={subtotalMinor}
      priceCaption={hasFee && `+ ${t("order.deliveryFee")}`}
    />
  );
}

export default function SubscriptionCard({ subscription, onPress }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters(subscription.timeZone);

  return (
    <Card onPress={onPress}>
      <SubscriptionHeading subscription={subscription} />
      <Divider />
      <View style={layout.wrappingRow}>
        {subscription.status === "active" && (
          <View style={styles.nextOrder}>
            <Text variant="caption" color="textMuted">
              {t("subscription.nextOrder")}
            </Text>
            <Text variant="label">{formatDayAndTime(subscription.upcomingSlotStart)}</Text>
          </View>
        )}
        <SubscriptionBadge subscription={subscription} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  nextOrder: { flexGrow: 1, flexShrink: 1 },
});
