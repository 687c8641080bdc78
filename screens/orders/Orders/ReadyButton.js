import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useOrderAction } from "../../../hooks/useOrders";

export default function ReadyButton({ order, style }) {
  const { t } = useTranslation("staff");
  const isOnline = useIsOnline();
  const markReady = useOrderAction("markOrderReady");

  return (
    <Button
      small
      variant="tint"
      icon="bag-check-outline"
      label={t("orders.actions.ready")}
      dimmed={!isOnline}
      loading={markReady.isPending || markReady.isSuccess}
      onPress={() => markReady.mutate({ orderId: order.id })}
      style={style}
    />
  );
}
