import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/useFormatters";

const KIND_APPEARANCES = {
  no_agent_available: { icon: "bicycle-outline", tone: "warning" },
  delivery_failed: { icon: "close-circle-outline", tone: "danger" },
  refund_failed: { icon: "card-outline", tone: "danger" },
  order_expired: { icon: "time-outline", tone: "neutral" },
};

/** Returns a function from an alert to its icon, tone, text and the route that it opens. */
export function useAlertDescription() {
  const { t } = useTranslation("staff");
  const { formatMoney } = useFormatters();

  return ({ kind, orderId, params }) => ({
    ...KIND_APPEARANCES[kind],
    title: t(`alerts.${kind}.title`, { orderNumber: params.orderNumber }),
    detail: [params.amountMinor && formatMoney(params.amountMinor), params.agentName, params.reason]
      .filter(Boolean)
      .join(" · "),
    message: t(`alerts.${kind}.message`),
    route: params.orderRemoved ? { name: "FailedRefunds" } : { name: "OrderDetail", params: { orderId } },
  });
}
