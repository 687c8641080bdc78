import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "../../../components/Badge";
import Icon from "../../../components/Icon";
import Illustration from "../../../components/Illustration";
import Text from "../../../components/Text";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useErrorMessage } from "../../../hooks/useErrorMessage";
import { useFormatters } from "../../../hooks/useFormatters";
import { useIsShortWindow } from "../../../hooks/useIsShortWindow";
import { usePalette } from "../../../state/store";
import { colors, layout, radii, shadows, spacing } from "../../../theme";

const FAILURE_MARK = { icon: "close", fill: "badge" };

/** Says where the payment stands, and for how long the order is held. `error` is why no page could be opened. */
export default function PaymentStatus({ order, error }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatNumber } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const isCompact = useIsShortWindow();
  const heldMinutes = differenceInMinutes(order.paymentDeadline, useCurrentTime(), { roundingMethod: "round" });

  function describeStatus() {
    if (error) return { ...FAILURE_MARK, title: t("common.errorTitle"), message: getErrorMessage(error) };
    if (order.lastPaymentStatus === "declined") {
      return { ...FAILURE_MARK, title: t("payment.declinedTitle"), message: t("payment.declinedHint") };
    }
    return { icon: "lock-closed", fill: "primary", title: t("payment.title"), message: t("payment.hint") };
  }

  const { icon, fill, title, message } = describeStatus();

  return (
    <View aria-live="polite" style={[layout.center, styles.status, !isCompact && styles.spaciousStatus]}>
      <View style={styles.illustration}>
        <Illustration name="card" size={isCompact ? 88 : 128} />
        <View style={[layout.center, styles.mark, { backgroundColor: palette[fill] }]}>
          <Icon name={icon} size={20} color="onPrimary" />
        </View>
      </View>
      <Text variant={isCompact ? "title" : "metric"} role="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      <Badge
        tone="warning"
        icon="time-outline"
        label={t("payment.held", { minutes: formatNumber(Math.max(heldMinutes, 1)) })}
        style={styles.badge}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs },
  spaciousStatus: { paddingTop: spacing.xxl, paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
  illustration: { marginBottom: spacing.sm },
  mark: {
    ...shadows.raised,
    position: "absolute",
    bottom: 0,
    end: -10,
    width: 42,
    height: 42,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  badge: { marginTop: spacing.sm },
});
