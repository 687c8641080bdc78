import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useOrderAction, useTaskAction } from "../../../hooks/useOrders";
import AnswerButtons from "../AnswerButtons";
import RejectOrderSheet from "../RejectOrderSheet";

const PRIMARY_ACTIONS = ["accept", "ready", "pickup", "deliver", "retry"];

const findPrimaryAction = (order) => PRIMARY_ACTIONS.find((action) => order.staffActions.includes(action));

export const hasPrimaryAction = (order) => findPrimaryAction(order) !== undefined;

/** The button that moves the order to its next step. */
export default function OrderPrimaryAction({ order }) {
  const { t } = useTranslation("staff");
  const isOnline = useIsOnline();
  const [orderToReject, setOrderToReject] = useState(null);
  const mutations = {
    ready: useOrderAction("markOrderReady"),
    pickup: useTaskAction("pickUpTask"),
    deliver: useTaskAction("deliverTask"),
    retry: useTaskAction("retryTask"),
  };
  const action = findPrimaryAction(order);

  if (action === "accept") {
    return (
      <>
        <AnswerButtons order={order} onReject={setOrderToReject} />
        <RejectOrderSheet order={orderToReject} onClose={() => setOrderToReject(null)} />
      </>
    );
  }

  return (
    <Button
      label={t(`orders.actions.${action}`, { context: order.task.kind })}
      dimmed={!isOnline}
      loading={Object.values(mutations).some((mutation) => mutation.isPending)}
      onPress={() => mutations[action].mutate(action === "ready" ? { orderId: order.id } : { taskId: order.task.id })}
    />
  );
}
