import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatters } from "../../hooks/useFormatters";
import { useRefundAction } from "../../hooks/useRefunds";
import { showAlertSheet } from "../../state/alertSheet";
import { usePermission, useStore } from "../../state/store";
import { layout } from "../../theme";
import { REFUND_DESTINATION_ICONS } from "../../utils/refunds";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import ListRow from "../ListRow";
import Notice from "../Notice";
import Text from "../Text";

const STATUS_COLORS = { pending: "warning", succeeded: "success", failed: "danger" };

function FailedRefundActions({ refund }) {
  const { t } = useTranslation("staff");
  const { formatMoney } = useFormatters();
  const retryRefund = useRefundAction("retryRefund");
  const settleInCash = useRefundAction("settleRefundInCash");
  const isAdmin = usePermission("manage_store");
  const canSettleInCash = useStore().mode === "single" || isAdmin;

  async function confirmCashSettlement() {
    const isConfirmed = await showAlertSheet({
      illustration: "cash",
      title: t("refunds.settleTitle", { amount: formatMoney(refund.amountMinor) }),
      message: t("refunds.settleMessage"),
      confirmLabel: t("refunds.settleConfirm"),
    });
    if (isConfirmed) settleInCash.mutate(refund.id);
  }

  return (
    <ButtonRow balanced>
      {canSettleInCash && (
        <Button
          small
          variant="secondary"
          label={t("refunds.settleInCash")}
          loading={settleInCash.isPending}
          onPress={confirmCashSettlement}
        />
      )}
      <Button
        small
        label={t("refunds.retry")}
        loading={retryRefund.isPending}
        onPress={() => retryRefund.mutate(refund.id)}
      />
    </ButtonRow>
  );
}

/** One refund. A failed one also shows why, and what staff can do about it. */
export default function RefundRow({ refund }) {
  const { t } = useTranslation("staff");
  const { formatMoney, formatDayAndTime } = useFormatters();
  const canIssueRefunds = usePermission("issue_refunds");
  const hasFailed = refund.status === "failed";

  return (
    <View style={layout.stack}>
      <ListRow
        icon={REFUND_DESTINATION_ICONS[refund.destination]}
        title={t(`refunds.destinations.${refund.destination}`)}
        subtitle={`${formatDayAndTime(refund.createdAt)} · ${t(`refunds.causes.${refund.cause}`)}`}
        trailing={
          <View style={styles.amount}>
            <Text variant="label">{formatMoney(refund.amountMinor)}</Text>
            <Text variant="captionStrong" color={STATUS_COLORS[refund.status]}>
              {t(`refunds.statuses.${refund.status}`)}
            </Text>
          </View>
        }
        unpadded
      />
      {hasFailed && <Notice tone="danger" message={refund.failureReason || t("refunds.defaultFailureReason")} />}
      {hasFailed && canIssueRefunds && <FailedRefundActions refund={refund} />}
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: "flex-end" },
});
