import { useTranslation } from "react-i18next";

import Button from "../../components/Button";
import ButtonRow from "../../components/ButtonRow";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useOrderAction } from "../../hooks/useOrders";

/** Reject and Accept, for a placed order. */
export default function AnswerButtons({ order, onReject, small, style }) {
  const { t } = useTranslation("staff");
  const isOffline = !useIsOnline();
  const acceptOrder = useOrderAction("acceptOrder");

  return (
    <ButtonRow style={style}>
      <Button
        small={small}
        variant="dangerOutline"
        label={t("orders.reject")}
        dimmed={isOffline}
        onPress={() => onReject(order)}
      />
      <Button
        small={small}
        label={t(small ? "orders.accept" : "orders.acceptOrder")}
        dimmed={isOffline}
        loading={acceptOrder.isPending || acceptOrder.isSuccess}
        onPress={() => acceptOrder.mutate({ orderId: order.id })}
      />
    </ButtonRow>
  );
}
