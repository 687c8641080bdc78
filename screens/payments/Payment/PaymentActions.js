import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStore } from "../../../state/store";

export default function PaymentActions({ order, payOrder, switchToCash, paymentError }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const takesCash = useStore().paymentMethods.includes("cash");
  const isRetry = order.lastPaymentStatus === "declined" || paymentError !== null;
  const isCashOnly = takesCash && paymentError !== null && paymentError.code !== "gateway_unavailable";

  return (
    <>
      {!isCashOnly && (
        <Button
          icon={isRetry ? "refresh" : "lock-closed-outline"}
          label={isRetry ? t("payment.retry") : t("checkout.pay", { amount: formatMoney(order.amountDueMinor) })}
          loading={payOrder.isPending}
          disabled={switchToCash.isPending}
          onPress={() => payOrder.mutate()}
        />
      )}
      {takesCash && (
        <Button
          variant={isCashOnly ? "primary" : "secondary"}
          label={t("payment.payCash")}
          loading={switchToCash.isPending}
          disabled={payOrder.isPending}
          onPress={() => switchToCash.mutate()}
        />
      )}
    </>
  );
}
