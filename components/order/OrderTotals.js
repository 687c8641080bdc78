import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatters } from "../../hooks/useFormatters";
import { layout, spacing } from "../../theme";
import Text from "../Text";

function AmountRow({ label, amount, variant, color = "textMuted" }) {
  return (
    <View style={styles.row}>
      <Text variant={variant} color={color} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} color={color}>
        {amount}
      </Text>
    </View>
  );
}

/** The amounts of an order or a quote. `badge` is shown beside "Total". */
export default function OrderTotals({ totals, badge }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isPaid = ["paid", "refunded"].includes(totals.paymentState);
  const discountLabel = [t("order.discount"), totals.promoCode].filter(Boolean).join(" · ");

  return (
    <View style={styles.totals}>
      <AmountRow label={t("order.subtotal")} amount={formatMoney(totals.subtotalMinor)} />
      {totals.discountMinor > 0 && (
        <AmountRow color="success" label={discountLabel} amount={formatMoney(-totals.discountMinor)} />
      )}
      <AmountRow
        label={t("order.deliveryFee")}
        amount={totals.deliveryFeeMinor > 0 ? formatMoney(totals.deliveryFeeMinor) : t("order.free")}
      />
      <View style={[styles.row, styles.total]}>
        <View style={[layout.wrappingRow, styles.label]}>
          <Text variant="heading">{t("order.total")}</Text>
          {badge}
        </View>
        <Text variant="title">{formatMoney(totals.totalMinor)}</Text>
      </View>
      {totals.taxMinor > 0 && (
        <AmountRow variant="caption" label={t("order.includesTax")} amount={formatMoney(totals.taxMinor)} />
      )}
      {totals.giftCardMinor > 0 && (
        <AmountRow color="success" label={t("order.giftCard")} amount={formatMoney(-totals.giftCardMinor)} />
      )}
      {totals.giftCardMinor > 0 && (totals.amountDueMinor > 0 || !isPaid) && (
        <AmountRow
          variant="label"
          color="text"
          label={t(isPaid ? `order.${totals.paymentMethod}` : "order.amountDue")}
          amount={formatMoney(totals.amountDueMinor)}
        />
      )}
      {totals.refundedMinor > 0 && (
        <AmountRow color="danger" label={t("order.refunded")} amount={formatMoney(-totals.refundedMinor)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.xs },
  row: { ...layout.wrappingRow, justifyContent: "flex-end", rowGap: 0 },
  label: { flexGrow: 1, flexShrink: 1 },
  total: { paddingTop: spacing.xs },
});
