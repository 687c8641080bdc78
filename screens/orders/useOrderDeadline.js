import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/useFormatters";
import { useStore } from "../../state/store";
import { OPEN_STATUSES } from "../../utils/orders";

/** Returns an open order's slot or promised time as text, and null for any other order. */
export function useOrderDeadline(order) {
  const { t } = useTranslation("staff");
  const { formatDayAndTime, formatSlot, formatTime } = useFormatters(order.timeZone);
  const isReturnNext =
    useStore().fulfillmentType === "round_trip" && ["ready", "out_for_delivery"].includes(order.status);

  if (!OPEN_STATUSES.includes(order.status)) return null;
  if (isReturnNext) return t("orders.returnBy", { time: formatDayAndTime(order.promisedAt) });
  if (order.slotStart) return formatSlot(order.slotStart, order.slotEnd);
  return t("orders.deliverBy", { time: formatTime(order.promisedAt) });
}
