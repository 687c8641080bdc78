import { useTranslation } from "react-i18next";

import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import RowGroup from "../../../components/RowGroup";
import { useFormatters } from "../../../hooks/useFormatters";

/** Says what happened to the customer's money, if the closed order was refunded or never paid. */
export default function RefundNotice({ order }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const wasCardCharged = order.paymentMethod === "card" && order.amountDueMinor > 0;

  if (order.refundedMinor > 0) {
    return (
      <RowGroup>
        <ListRow
          icon="arrow-undo-outline"
          title={t("tracking.refund", { amount: formatMoney(order.refundedMinor) })}
          subtitle={wasCardCharged && t("tracking.refundDelay")}
        />
      </RowGroup>
    );
  }
  if (order.paymentState !== "pending") return null;
  return <Notice tone="primary" icon="wallet-outline" message={t("tracking.notCharged")} />;
}
