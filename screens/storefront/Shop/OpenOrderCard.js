import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import Photo from "../../../components/Photo";
import ProgressBar from "../../../components/ProgressBar";
import Text from "../../../components/Text";
import { useCustomerOrders } from "../../../hooks/useCustomerOrders";
import { useHasLargeText } from "../../../hooks/useHasLargeText";
import { layout, sizes } from "../../../theme";
import { isAwaitingPayment, OPEN_STATUSES } from "../../../utils/orders";

/** Shows the progress of the customer's latest open order, and links to it. */
export default function OpenOrderCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { data: [order] = [] } = useCustomerOrders({ status: OPEN_STATUSES, limit: 1 });

  if (!order) return null;
  const status = t(isAwaitingPayment(order) ? "order.awaitingPayment" : `order.${order.status}`);
  return (
    <Card onPress={() => navigation.navigate("OrderTracking", { orderId: order.id })} style={layout.row}>
      <Photo url={order.photoUrls[0]} size={sizes.touchTarget} />
      <View style={styles.details}>
        <Text variant="label">{`#${order.number} · ${status}`}</Text>
        <ProgressBar fraction={(OPEN_STATUSES.indexOf(order.status) + 1) / (OPEN_STATUSES.length + 1)} />
      </View>
      {hasLargeText ? (
        <Icon name="chevron-forward" color="primaryDark" />
      ) : (
        <Text variant="label" color="primaryDark">
          {t("shop.track")}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: 6 },
});
