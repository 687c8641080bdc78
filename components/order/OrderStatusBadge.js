import { useTranslation } from "react-i18next";

import { useMembership } from "../../state/store";
import Badge from "../Badge";

const STATUS_TONES = {
  placed: "primary",
  accepted: "info",
  ready: "warning",
  out_for_delivery: "info",
  delivered: "success",
  rejected: "danger",
  cancelled: "neutral",
};

export default function OrderStatusBadge({ status }) {
  const { t } = useTranslation("staff");
  const isNewToStaff = useMembership() !== null && status === "placed";
  const label = t(isNewToStaff ? "orders.new" : `order.${status}`);
  return <Badge tone={STATUS_TONES[status]} label={label} />;
}
