import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import OrderThumbnails from "../../../components/order/OrderThumbnails";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { layout } from "../../../theme";

export default function PaymentSummary({ order }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const hasGiftCard = order.giftCardMinor > 0;

  return (
    <Card>
      <View style={layout.spreadRow}>
        <OrderThumbnails photoUrls={order.photoUrls} />
        <Text color="textMuted">{t("common.itemCount", { count: order.itemCount })}</Text>
      </View>
      <Divider />
      {hasGiftCard && (
        <View style={styles.amountRow}>
          <Text color="success">{t("order.giftCard")}</Text>
          <Text color="success">{formatMoney(-order.giftCardMinor)}</Text>
        </View>
      )}
      <View style={styles.amountRow}>
        <Text variant="heading">{t(hasGiftCard ? "order.amountDue" : "order.total")}</Text>
        <Text variant="title">{formatMoney(order.amountDueMinor)}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  amountRow: { ...layout.spreadRow, flexWrap: "wrap", rowGap: 0 },
});
