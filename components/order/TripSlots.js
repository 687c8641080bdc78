import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/useFormatters";
import { isCollected } from "../../utils/orders";
import Badge from "../Badge";
import ListRow from "../ListRow";
import RowGroup from "../RowGroup";

/** The collection and the return of a round trip. */
export default function TripSlots({ order }) {
  const { t } = useTranslation();
  const { formatSlot } = useFormatters(order.timeZone);
  const describeSlot = (start, end) => (start ? formatSlot(start, end) : t("checkout.soonest"));

  return (
    <RowGroup>
      <ListRow
        icon="bag-handle-outline"
        title={t("tracking.collection")}
        subtitle={describeSlot(order.slotStart, order.slotEnd)}
        trailing={isCollected(order) && <Badge tone="success" icon="checkmark" label={t("common.done")} />}
      />
      <ListRow
        icon="home-outline"
        title={t("tracking.return")}
        subtitle={describeSlot(order.returnSlotStart, order.returnSlotEnd)}
      />
    </RowGroup>
  );
}
