import { isCollected, isOrderLate } from "../../../utils/orders";
import { isPositionStale } from "../../../utils/tasks";

const ARRIVAL_DISTANCE_KM = 0.05;

function getStageKey(order) {
  const { status, fulfillmentType, task } = order;
  if (status === "placed") return "tracking.waiting";
  if (status === "out_for_delivery") return task.agentName ? "tracking.onTheWay" : "order.out_for_delivery";
  if (fulfillmentType === "visit") return "tracking.confirmed";
  if (status === "ready") return "tracking.ready";
  if (fulfillmentType === "round_trip") return isCollected(order) ? "tracking.collected" : "tracking.collecting";
  return order.slotStart ? "tracking.confirmed" : "tracking.preparing";
}

function describeArrival({ t, formatters, order, tracking, currentTime }) {
  const hasRecentPosition = tracking?.agent && !isPositionStale(tracking.agent, currentTime);
  if (order.status === "out_for_delivery" && hasRecentPosition) {
    if (tracking.distanceKm < ARRIVAL_DISTANCE_KM) return t("tracking.arrived");
    if (tracking.etaMin) return t("tracking.arrivesIn", { minutes: tracking.etaMin });
  }
  if (isOrderLate(order, currentTime)) return t("tracking.late");
  // `TripSlots` shows both slots of a round trip.
  if (order.fulfillmentType === "round_trip") return null;
  if (order.slotStart) return formatters.formatSlot(order.slotStart, order.slotEnd);
  return t("tracking.arrivesBy", { time: formatters.formatTime(order.promisedAt) });
}

/** Returns the `title` of an open order's tracking screen and, if there is more to say, the `caption` above it. */
export function describeProgress({ t, formatters, storeName, order, tracking, currentTime }) {
  if (order.task?.status === "failed") return { caption: t("tracking.tripFailed"), title: t("tracking.failed") };

  const [name] = order.task?.agentName?.split(" ") ?? [];
  const stage = t(getStageKey(order), { storeName, name });
  const arrival = describeArrival({ t, formatters, order, tracking, currentTime });
  return arrival ? { caption: stage, title: arrival } : { title: stage };
}
