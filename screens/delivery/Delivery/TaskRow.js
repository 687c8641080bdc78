import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Avatar from "../../../components/Avatar";
import Badge from "../../../components/Badge";
import ListRow from "../../../components/ListRow";
import DispatchCard from "../../../components/order/DispatchCard";
import { useFormatters } from "../../../hooks/useFormatters";
import { spacing } from "../../../theme";
import { calculateDistanceKm } from "../../../utils/distance";
import { formatTimeAgo } from "../../../utils/elapsedTime";
import { isBeingPrepared, isHeadingToCustomer, isTaskLate } from "../../../utils/tasks";

const STATUS_TONES = { unassigned: "neutral", assigned: "info", picked: "primary" };
const UPCOMING_SLOT_MS = 60 * 60 * 1000;

export function isAgentNeeded(task, currentTime) {
  const isDueSoon = !task.slotStart || Date.parse(task.slotStart) - currentTime < UPCOMING_SLOT_MS;
  const awaitsGoods = task.fulfillmentType !== "visit" && isBeingPrepared(task);
  return task.status === "unassigned" && !awaitsGoods && isDueSoon;
}

function TaskRow({ task, agentPosition, currentTime }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { formatDayAndTime, formatDistance } = useFormatters(task.timeZone);
  const context = task.kind;
  const nextStop = isHeadingToCustomer(task) ? task.customer : task.outlet;
  const openOrder = () => navigation.navigate("OrderDetail", { orderId: task.orderId });
  const badge = isTaskLate(task, currentTime) ? (
    <Badge tone="danger" label={t("orders.late")} />
  ) : (
    <Badge tone={STATUS_TONES[task.status]} label={t(`delivery.status.${task.status}`, { context })} />
  );

  function describeReadiness() {
    if (task.slotStart) return formatDayAndTime(task.slotStart);
    return task.readyAt
      ? t("delivery.readySince", { age: formatTimeAgo(t, task.readyAt, currentTime) })
      : t("delivery.beingPrepared");
  }

  function describeArrival() {
    if (task.status === "picked" && task.etaMin) return t("delivery.arrivesIn", { minutes: task.etaMin });
    return agentPosition && formatDistance(calculateDistanceKm(agentPosition, nextStop));
  }

  if (isAgentNeeded(task, currentTime)) {
    return (
      <DispatchCard
        urgent
        task={task}
        outletId={task.outletId}
        pickupPoint={nextStop}
        title={t("delivery.needsAgent", { number: task.orderNumber, context })}
        subtitle={`${describeReadiness()} · ${task.outletName}`}
        onPress={openOrder}
        style={styles.card}
      />
    );
  }

  if (task.status === "failed") {
    return (
      <ListRow
        icon="close-circle-outline"
        tone="danger"
        title={`#${task.orderNumber} · ${t("delivery.progress.failed", { context })}`}
        subtitle={task.failureReason}
        onPress={openOrder}
      />
    );
  }

  if (task.status === "unassigned") {
    return (
      <ListRow
        icon="time-outline"
        tone="neutral"
        title={`#${task.orderNumber} · ${task.customerName}`}
        subtitle={`${describeReadiness()} · ${task.outletName}`}
        trailing={badge}
        onPress={openOrder}
      />
    );
  }

  const agentName = task.agentId ? task.agentName || t("agents.unnamed") : t("delivery.storeStaff");
  return (
    <ListRow
      leading={<Avatar name={agentName} />}
      title={`#${task.orderNumber} · ${agentName}`}
      subtitle={[t(`delivery.progress.${task.status}`, { context }), describeArrival()].filter(Boolean).join(" · ")}
      trailing={badge}
      onPress={openOrder}
    />
  );
}

export default memo(TaskRow);

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
