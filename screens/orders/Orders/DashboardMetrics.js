import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import { SkeletonBlock } from "../../../components/Skeleton";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStore } from "../../../state/store";
import { shadows, spacing } from "../../../theme";

const MAX_LARGE_VALUE_LENGTH = 9;

function Metric({ label, value = "–", color, loading }) {
  return (
    <View accessible style={styles.metric}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {loading ? (
        <SkeletonBlock width={48} height={33} />
      ) : (
        <Text
          variant={String(value).length > MAX_LARGE_VALUE_LENGTH ? "heading" : "metric"}
          color={color}
          maxFontSizeMultiplier={1.2}
        >
          {value}
        </Text>
      )}
    </View>
  );
}

export default function DashboardMetrics({ query: { data: dashboard, isLoading } }) {
  const { t } = useTranslation("staff");
  const context = useStore().fulfillmentType;
  const { formatMoney } = useFormatters();

  return (
    <Card style={[styles.card, shadows.raised]}>
      <Metric
        label={t("orders.salesToday")}
        value={dashboard && formatMoney(dashboard.salesTodayMinor)}
        loading={isLoading}
      />
      <Divider vertical />
      <Metric label={t("orders.openOrders", { context })} value={dashboard?.openOrderCount} loading={isLoading} />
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
  metric: { flexGrow: 1, flexShrink: 1 },
});
