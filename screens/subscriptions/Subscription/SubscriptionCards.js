import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListRow from "../../../components/ListRow";
import OrderStatusBadge from "../../../components/order/OrderStatusBadge";
import RowGroup from "../../../components/RowGroup";
import { useFormatters } from "../../../hooks/useFormatters";
import { isAwaitingPayment } from "../../../utils/orders";

export function CurrentOrderCard({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSlot } = useFormatters(order.timeZone);
  const isUnpaid = isAwaitingPayment(order);

  return (
    <RowGroup>
      <ListRow
        icon="receipt-outline"
        tone={isUnpaid ? "warning" : undefined}
        title={t("order.title", { number: order.number })}
        subtitle={isUnpaid ? t("order.awaitingPayment") : formatSlot(order.slotStart, order.slotEnd)}
        trailing={isUnpaid ? undefined : <OrderStatusBadge status={order.status} />}
        onPress={() => navigation.navigate("OrderTracking", { orderId: order.id })}
      />
    </RowGroup>
  );
}

export function TermsCard({ subscription, onEdit }) {
  const { t } = useTranslation();
  const { address, paymentMethod } = subscription;

  return (
    <RowGroup>
      {address ? (
        <ListRow icon="home-outline" title={address.label} subtitle={address.line} onPress={onEdit} />
      ) : (
        <ListRow icon="alert-circle-outline" tone="danger" title={t("checkout.chooseAddress")} onPress={onEdit} />
      )}
      <ListRow
        icon={`${paymentMethod}-outline`}
        title={t(`order.${paymentMethod}`)}
        subtitle={t(`subscription.renewalHint_${paymentMethod}`)}
        onPress={onEdit}
      />
    </RowGroup>
  );
}
