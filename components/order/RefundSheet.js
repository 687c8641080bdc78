import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { invalidateOperations } from "../../api/queryClient";
import { useFormatters } from "../../hooks/useFormatters";
import { useOrderAction } from "../../hooks/useOrders";
import { listRefundParts, REFUND_DESTINATION_ICONS } from "../../utils/refunds";
import Button from "../Button";
import FormMoneyField from "../form/FormMoneyField";
import ListRow from "../ListRow";
import RowGroup from "../RowGroup";
import SegmentedControl from "../SegmentedControl";
import Sheet from "../Sheet";
import Text from "../Text";

function RefundForm({ order, onClose }) {
  const { t } = useTranslation("staff");
  const { formatMoney } = useFormatters();
  const refundOrder = useOrderAction("refundOrder");
  const [mode, setMode] = useState("full");
  const { control, handleSubmit } = useForm({ defaultValues: { amountMinor: null }, shouldUnregister: true });
  const typedAmountMinor = useWatch({ control, name: "amountMinor" });
  const refundableMinor = order.totalMinor - order.refundedMinor;
  const amountMinor = mode === "full" ? refundableMinor : typedAmountMinor;
  const isAmountValid = amountMinor > 0 && amountMinor <= refundableMinor;

  function submitRefund() {
    const onSuccess = () => {
      toast.success(t("refunds.issuedToast", { amount: formatMoney(amountMinor) }));
      invalidateOperations(["listOrderRefunds"]);
      onClose();
    };
    refundOrder.mutate({ orderId: order.id, amountMinor, expectedRefundedMinor: order.refundedMinor }, { onSuccess });
  }

  return (
    <>
      <SegmentedControl
        options={["full", "partial"].map((value) => ({ value, label: t(`refunds.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === "partial" && (
        <FormMoneyField
          control={control}
          name="amountMinor"
          label={t("refunds.amount")}
          hint={t("refunds.amountHint", { amount: formatMoney(refundableMinor) })}
          required
          min={1}
          max={refundableMinor}
        />
      )}
      <RowGroup>
        {listRefundParts(order, isAmountValid ? amountMinor : 0).map((part) => (
          <ListRow
            key={part.destination}
            icon={REFUND_DESTINATION_ICONS[part.destination]}
            title={t(`refunds.destinations.${part.destination}`)}
            subtitle={t(`refunds.destinationHints.${part.destination}`)}
            trailing={<Text variant="heading">{formatMoney(part.amountMinor)}</Text>}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textMuted" align="center">
        {t("refunds.irreversible")}
      </Text>
      <Button
        label={
          isAmountValid ? t("refunds.confirm", { amount: formatMoney(amountMinor) }) : t("refunds.confirmWithoutAmount")
        }
        variant="danger"
        loading={refundOrder.isPending}
        onPress={handleSubmit(submitRefund)}
      />
    </>
  );
}

export default function RefundSheet({ order, visible, onClose }) {
  const { t } = useTranslation("staff");
  return (
    <Sheet visible={visible} title={t("refunds.sheetTitle", { number: order.number })} onClose={onClose}>
      <RefundForm order={order} onClose={onClose} />
    </Sheet>
  );
}
