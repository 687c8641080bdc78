import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/useFormatters";
import { OPEN_STATUSES } from "../../utils/orders";

/** Returns an open order's slot or promised time as text, and null for any other order. */
export function useOrderDeadline(order) {
  const { t } = useTranslation("staff");
  const { formatSlot, formatTime } = useFormatters(order.timeZone);

  if (!OPEN_STATUSES.includes(order.status)) return null;
  if (order.slotStart) return formatSlot(order.slotStart, order.slotEnd);
  return t("orders.deliverBy", { time: formatTime(order.promisedAt) });
}
