import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import OrderProgress from "../../../components/order/OrderProgress";
import OrderThumbnails from "../../../components/order/OrderThumbnails";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { layout, sizes } from "../../../theme";
import { isAwaitingPayment, OPEN_STATUSES } from "../../../utils/orders";

/** The order that the conversation is about. */
export default function ChatOrderCard({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const routeName = order.customerActions.includes("pay") ? "Payment" : "OrderTracking";

  return (
    <Card
      aria-label={t("payment.viewOrder")}
      onPress={() => navigation.navigate(routeName, { orderId: order.id }, { pop: true })}
    >
      <View style={layout.tightRow}>
        <OrderThumbnails photoUrls={order.photoUrls} style={styles.thumbnails} />
        <View style={styles.total}>
          <Text variant="heading">{formatMoney(order.totalMinor)}</Text>
          <Text variant="caption" color="textMuted">
            {t("common.itemCount", { count: order.itemCount })}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
      {OPEN_STATUSES.includes(order.status) && !isAwaitingPayment(order) && <OrderProgress status={order.status} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnails: { minWidth: sizes.chip },
  total: { flexShrink: 1, alignItems: "flex-end" },
});
