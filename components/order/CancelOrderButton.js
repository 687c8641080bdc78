import { useTranslation } from "react-i18next";

import { useCancelCustomerOrder } from "../../hooks/useOrderTracking";
import { showAlertSheet } from "../../state/alertSheet";
import Button from "../Button";

export default function CancelOrderButton({ order }) {
  const { t } = useTranslation();
  const cancelOrder = useCancelCustomerOrder();
  const label = t("tracking.cancel");

  async function confirmCancellation() {
    const isConfirmed = await showAlertSheet({
      title: t("tracking.cancelTitle"),
      confirmLabel: label,
      cancelLabel: t("tracking.keep"),
      destructive: true,
    });
    if (isConfirmed) cancelOrder.mutate(order.id);
  }

  return <Button variant="dangerLink" label={label} loading={cancelOrder.isPending} onPress={confirmCancellation} />;
}
