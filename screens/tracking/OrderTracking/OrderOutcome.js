import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import EmptyState from "../../../components/EmptyState";
import { useFormatters } from "../../../hooks/useFormatters";
import { spacing } from "../../../theme";

const OUTCOMES = {
  delivered: { illustration: "success", titleKey: "order.delivered" },
  rejected: { illustration: "error", titleKey: "tracking.rejected" },
  cancelled: { illustration: "orders", titleKey: "order.cancelled" },
};

export default function OrderOutcome({ order }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters(order.timeZone);
  const { illustration, titleKey } = OUTCOMES[order.status];

  return (
    <EmptyState
      illustration={illustration}
      title={t(titleKey)}
      message={order.deliveredAt ? formatDayAndTime(order.deliveredAt) : (order.rejectReason ?? order.cancelReason)}
      style={styles.outcome}
    />
  );
}

const styles = StyleSheet.create({
  outcome: { paddingVertical: spacing.md },
});
