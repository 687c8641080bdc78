import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import IconTile from "../../../components/IconTile";
import OrderThumbnails from "../../../components/order/OrderThumbnails";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { useLastDeliveredOrder, useReorder } from "../../../hooks/useReorder";
import { layout, sizes } from "../../../theme";

/** Repeats the customer's last delivered order in one tap. */
export default function LastOrderCard() {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormatters();
  const order = useLastDeliveredOrder();
  const reorder = useReorder();

  if (!order) return null;
  const title = t("order.title", { number: order.number });
  return (
    <Card
      aria-label={`${t("shop.orderAgain")}: ${title}`}
      disabled={reorder.isPending}
      onPress={() => reorder.mutate(order.id)}
      style={layout.row}
    >
      <IconTile icon="repeat" />
      <View style={styles.details}>
        <Text variant="label">{title}</Text>
        <Text
          variant="caption"
          color="textMuted"
        >{`${formatDay(order.createdAt)} · ${formatMoney(order.totalMinor)}`}</Text>
      </View>
      <OrderThumbnails photoUrls={order.photoUrls} style={styles.thumbnails} />
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flexShrink: 1 },
  thumbnails: { justifyContent: "flex-end", minWidth: sizes.chip },
});
