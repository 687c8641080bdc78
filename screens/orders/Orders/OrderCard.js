import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import ReadyButton from "./ReadyButton";
import Badge from "../../../components/Badge";
import Card from "../../../components/Card";
import OrderStatusBadge from "../../../components/order/OrderStatusBadge";
import OrderThumbnails from "../../../components/order/OrderThumbnails";
import PaymentBadge from "../../../components/order/PaymentBadge";
import Text from "../../../components/Text";
import Touchable from "../../../components/Touchable";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStore } from "../../../state/store";
import { layout, spacing } from "../../../theme";
import { formatTimeAgo } from "../../../utils/elapsedTime";
import { isAwaitingAnswer, isOrderLate } from "../../../utils/orders";
import AnswerButtons from "../AnswerButtons";
import { dismissOrders } from "../dismissedOrders";
import { useOrderDeadline } from "../useOrderDeadline";
import { useOrderOutletName } from "../useOrderOutletName";

function OrderCard({ order, onReject }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const { formatMoney, formatDayAndTime } = useFormatters(order.timeZone);
  const deadline = useOrderDeadline(order);
  const outletName = useOrderOutletName(order);
  // A service order becomes ready on its day or after its collection, so only its own screen offers that.
  const canMarkReady = useStore().fulfillmentType === "delivery" && order.status === "accepted";
  const timing = deadline
    ? [formatTimeAgo(t, order.createdAt, currentTime), deadline]
    : [formatDayAndTime(order.createdAt)];

  function openOrder() {
    if (isAwaitingAnswer(order)) dismissOrders([order]);
    navigation.navigate("OrderDetail", { orderId: order.id });
  }

  return (
    <Card style={styles.card}>
      <Touchable onPress={openOrder} style={styles.summary}>
        <View style={layout.wrappingRow}>
          <View style={[layout.wrappingRow, styles.heading]}>
            <Text variant="heading">{`#${order.number}`}</Text>
            <OrderStatusBadge status={order.status} />
            {isOrderLate(order, currentTime) && <Badge tone="danger" label={t("orders.late")} />}
          </View>
          <Text variant="heading">{formatMoney(order.totalMinor)}</Text>
        </View>
        <Text variant="caption" color="textMuted">
          {[order.customerName, ...timing, outletName].filter(Boolean).join(" · ")}
        </Text>
        <View style={[layout.spreadRow, styles.contents]}>
          <OrderThumbnails photoUrls={order.photoUrls} />
          <PaymentBadge order={order} />
        </View>
      </Touchable>
      {/* The key stops a recycled row from inheriting another order's pending request. */}
      {isAwaitingAnswer(order) && (
        <AnswerButtons key={order.id} small order={order} onReject={onReject} style={styles.actions} />
      )}
      {canMarkReady && <ReadyButton key={order.id} order={order} style={styles.actions} />}
    </Card>
  );
}

export default memo(
  OrderCard,
  (previous, next) => previous.order.id === next.order.id && previous.order.revision === next.order.revision,
);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: spacing.xs, padding: spacing.card },
  heading: { flexGrow: 1, flexShrink: 1 },
  contents: { paddingTop: spacing.xs },
  actions: { marginTop: -2, marginHorizontal: spacing.card, marginBottom: spacing.card },
});
