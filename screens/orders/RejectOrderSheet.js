import { useTranslation } from "react-i18next";

import ReasonSheet from "../../components/ReasonSheet";
import { useOrderAction } from "../../hooks/useOrders";

/** Asks why `order` is rejected. It is hidden while `order` is null. */
export default function RejectOrderSheet({ order, onClose }) {
  const { t } = useTranslation("staff");
  const rejectOrder = useOrderAction("rejectOrder");

  return (
    <ReasonSheet
      visible={order !== null}
      {...t("orders.rejectSheet", { returnObjects: true })}
      loading={rejectOrder.isPending}
      onSubmit={(reason) => rejectOrder.mutate({ orderId: order.id, reason }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
