import { useTranslation } from "react-i18next";
import { View } from "react-native";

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

export default function SubscriptionCard({ subscription, onPress }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters(subscription.timeZone);
  const { plan, qty, options, subtotalMinor, status, payable } = subscription;
  const { outlets } = useStore();
  const hasFee = outlets.some(
    ({ deliveryFeeMinor, freeDeliveryThresholdMinor }) =>
      deliveryFeeMinor > 0 && subtotalMinor < (freeDeliveryThresholdMinor ?? Infinity),
  );
  const { labelKey, ...badgeProps } = BADGES[payable ? "payable" : status];

  return (
    <Card onPress={onPress}>
      <PlanHeading
        plan={plan}
        qty={qty}
        options={options}
        priceMinor={subtotalMinor}
        priceCaption={hasFee && `+ ${t("order.deliveryFee")}`}
      />
      <Divider />
      <View style={layout.spreadRow}>
        {status === "active" && (
          <View style={layout.fill}>
            <Text variant="caption" color="textMuted">
              {t("subscription.nextOrder")}
            </Text>
            <Text variant="label">{formatDayAndTime(subscription.upcomingSlotStart)}</Text>
          </View>
        )}
        <Badge label={t(labelKey)} {...badgeProps} />
      </View>
    </Card>
  );
}
