import { useTranslation } from "react-i18next";

import { isAwaitingPayment } from "../../utils/orders";
import Badge from "../Badge";

export default function PaymentBadge({ order }) {
  const { t } = useTranslation();
  const icon = order.paymentMethod === "card" ? "card-outline" : "cash-outline";

  if (isAwaitingPayment(order)) return <Badge tone="warning" icon="time-outline" label={t("order.awaitingPayment")} />;
  if (order.paymentState === "paid") return <Badge tone="success" icon={icon} label={t("order.paid")} />;
  if (order.paymentState === "refunded") return <Badge icon="arrow-undo-outline" label={t("order.refunded")} />;
  return <Badge icon={icon} label={t(`order.${order.paymentMethod}`)} />;
}
