import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "../../../components/Badge";
import Card from "../../../components/Card";
import OrderStatusBadge from "../../../components/order/OrderStatusBadge";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStore } from "../../../state/store";
import { colors, layout, radii, sizes, spacing } from "../../../theme";

function TimelineMarker({ status }) {
  return (
    <View style={styles.marker}>
      <View style={styles.line} />
      <View style={[styles.dot, status === "delivered" && styles.completedDot]} />
    </View>
  );
}

export default function ScheduleEntry({ entry }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { fulfillmentType } = useStore();
  const { formatTime } = useFormatters(entry.timeZone);
  const needsAgent =
    !entry.agentName && ["accepted", "ready"].includes(entry.status) && fulfillmentType !== "round_trip";

  return (
    <View style={styles.entry}>
      <View style={styles.times}>
        <Text variant="label">{formatTime(entry.startsAt)}</Text>
        <Text variant="caption" color="textMuted">
          {formatTime(entry.endsAt)}
        </Text>
      </View>
      <TimelineMarker status={entry.status} />
      <Card onPress={() => navigation.navigate("OrderDetail", { orderId: entry.orderId })} style={styles.card}>
        <View>
          <Text variant="heading" numberOfLines={2}>
            {entry.itemNames.join(", ")}
          </Text>
          <Text>{`#${entry.number} · ${entry.customerName}`}</Text>
          <Text variant="caption" color="textMuted">
            {entry.addressLine}
          </Text>
        </View>
        <View style={layout.wrappingRow}>
          {fulfillmentType === "round_trip" && <Badge tone="primary" label={t(`schedule.trips.${entry.kind}`)} />}
          <OrderStatusBadge status={entry.status} />
          {entry.agentName ? <Badge icon="person-outline" label={entry.agentName} /> : null}
          {needsAgent && <Badge tone="warning" label={t("delivery.status.unassigned")} />}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: spacing.sm },
  times: { minWidth: sizes.touchTarget, alignItems: "flex-end", paddingTop: spacing.lg },
  marker: { alignItems: "center", paddingTop: 20 },
  // The line also spans the gap to the next entry.
  line: { position: "absolute", top: 0, bottom: -spacing.md, width: 2, backgroundColor: colors.border },
  dot: {
    width: 12,
    height: 12,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  completedDot: { borderColor: colors.success, backgroundColor: colors.success },
  card: { flex: 1, gap: spacing.sm },
});
