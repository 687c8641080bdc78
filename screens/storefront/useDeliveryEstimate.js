import { useTranslation } from "react-i18next";

import { useStore } from "../../state/store";

/** Returns how soon an order from `outlet` would arrive, or null if it cannot be delivered right away. */
export function useDeliveryEstimate(outlet) {
  const { t } = useTranslation();
  const deliversNow = useStore().fulfillmentType === "delivery" && outlet?.coversAddress && outlet.openingStatus.open;
  return deliversNow ? t("shop.estimate", { minutes: outlet.deliveryEstimateMin }) : null;
}
