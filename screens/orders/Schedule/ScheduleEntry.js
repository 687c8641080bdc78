import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "../../../components/Badge";
import Card from "../../../components/Card";
import OrderStatusBadge from "../../../components/order/OrderStatusBadge";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStore } from "../../../state/store";
import { layout, spacing } from "../../../theme";

export default function ScheduleEntry({ entry }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const isRoundTrip = useStore().fulfillmentType === "round_trip";
  const { formatTime } = useFormatters(entry.timeZone);

  return (
    <View style={styles.entry}>
      <View style={styles.times}>
        <Text variant="label">{formatTime(entry.startsAt)}</Text>
        <Text variant="caption" color="textMuted">
          {formatTime(entry.endsAt)}
        </Text>
      </View>
      <Card onPress={() => navigation.navigate("OrderDetail", { orderId: entry.orderId })} style={styles.card}>
        <View>
          <Text variant="label">{`#${entry.number} · ${entry.customerName}`}</Text>
          <Text numberOfLines={2}>{entry.itemNames.join(", ")}</Text>
          <Text variant="caption" color="textMuted">
            {entry.addressLine}
          </Text>
        </View>
        <View style={layout.wrappingRow}>
          {isRoundTrip && <Badge tone="primary" label={t(`schedule.trips.${entry.kind}`)} />}
          <OrderStatusBadge status={entry.status} />
          {entry.agentName ? <Badge icon="person-outline" label={entry.agentName} /> : null}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: spacing.sm },
  times: { minWidth: 56, alignItems: "center", paddingTop: spacing.card },
  card: { flex: 1, gap: spacing.sm },
});
