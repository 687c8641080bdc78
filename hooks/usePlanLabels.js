import { useTranslation } from "react-i18next";

import { useFormatters } from "./useFormatters";

const INTERVAL_CONTEXTS = { 1: "daily", 7: "weekly" };

/** Returns functions that describe a subscription plan in the current language. */
export function usePlanLabels() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return {
    formatInterval: (days) => t("subscription.interval", { context: INTERVAL_CONTEXTS[days], count: days }),
    formatOffer: ({ intervalDays: days, priceMinor }) =>
      t("subscription.offer", { context: INTERVAL_CONTEXTS[days], count: days, price: formatMoney(priceMinor) }),
  };
}
