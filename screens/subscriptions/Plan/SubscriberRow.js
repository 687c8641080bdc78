import { useTranslation } from "react-i18next";

import Avatar from "../../../components/Avatar";
import IconButton from "../../../components/IconButton";
import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import { useFormatters } from "../../../hooks/useFormatters";
import { useEndSubscription } from "../../../hooks/useSubscriptionPlans";
import { showAlertSheet } from "../../../state/alertSheet";

export default function SubscriberRow({ subscriber, priceMinor }) {
  const { t } = useTranslation("staff");
  const { formatMoney, formatDayAndTime } = useFormatters(subscriber.timeZone);
  const endSubscription = useEndSubscription();
  const { customerName, qty, paymentMethod, status, upcomingSlotStart } = subscriber;
  const terms = `${qty} × ${formatMoney(priceMinor)} · ${t(`order.${paymentMethod}`)}`;
  const schedule =
    status === "paused" ? t("subscription.paused") : t("plans.next", { time: formatDayAndTime(upcomingSlotStart) });

  async function confirmEnd() {
    const isConfirmed = await showAlertSheet({
      title: t("plans.endSubscriptionTitle", { name: customerName }),
      message: t("plans.endSubscriptionMessage"),
      confirmLabel: t("plans.endSubscription"),
      destructive: true,
    });
    if (isConfirmed) endSubscription.mutate(subscriber.id);
  }

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={customerName} />}
        title={customerName}
        subtitle={`${terms}\n${schedule}`}
        trailing={
          <IconButton
            icon="close-circle-outline"
            variant="plain"
            label={`${t("plans.endSubscription")}: ${customerName}`}
            onPress={confirmEnd}
          />
        }
      />
    </RowGroup>
  );
}
