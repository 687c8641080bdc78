import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import { SkeletonBlock } from "../../../components/Skeleton";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { useDashboard } from "../../../hooks/useOrders";
import { shadows, spacing } from "../../../theme";

const MAX_LARGE_VALUE_LENGTH = 9;
const MAX_MEDIUM_VALUE_LENGTH = 13;

function getValueVariant(value) {
  const { length } = String(value);
  if (length <= MAX_LARGE_VALUE_LENGTH) return "metric";
  return length <= MAX_MEDIUM_VALUE_LENGTH ? "heading" : "label";
}

function Metric({ label, value = "–", color, loading, style }) {
  return (
    <View accessible style={[styles.metric, style]}>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      {loading ? (
        <SkeletonBlock width="80%" height={25} style={styles.skeleton} />
      ) : (
        <Text variant={getValueVariant(value)} color={color} maxFontSizeMultiplier={1.2}>
          {value}
        </Text>
      )}
    </View>
  );
}

export default function DashboardMetrics() {
  const { t } = useTranslation("staff");
  const { data: dashboard, isLoading } = useDashboard();
  const { formatMoney } = useFormatters();

  return (
    <Card style={[styles.card, shadows.raised]}>
      <Metric
        label={t("orders.salesToday")}
        value={dashboard && formatMoney(dashboard.salesTodayMinor)}
        loading={isLoading}
      />
      <Divider vertical />
      <Metric
        label={t("orders.openOrders")}
        value={dashboard?.openOrderCount}
        loading={isLoading}
        style={styles.shrinkable}
      />
      <Divider vertical />
      <Metric
        label={t("orders.late")}
        value={dashboard?.lateOrderCount}
        color={dashboard?.lateOrderCount ? "danger" : "text"}
        loading={isLoading}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingHorizontal: spacing.lg, borderWidth: 0 },
  metric: { flexGrow: 1, justifyContent: "space-between" },
  shrinkable: { flexShrink: 1 },
  skeleton: { marginVertical: spacing.xs },
});
