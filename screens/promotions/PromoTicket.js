import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import PaletteGradient from "./PaletteGradient";
import { useDiscountFormatter } from "./useDiscountFormatter";
import Badge from "../../components/Badge";
import ProgressBar from "../../components/ProgressBar";
import Text from "../../components/Text";
import Touchable from "../../components/Touchable";
import { useFormatters } from "../../hooks/useFormatters";
import { colors, layout, radii, spacing } from "../../theme";

const STATUS_TONES = { live: "success", scheduled: "info", exhausted: "warning", ended: "neutral" };
const MAX_LARGE_DISCOUNT_LENGTH = 4;
const MAX_MEDIUM_DISCOUNT_LENGTH = 8;
const NOTCH_RADIUS = 10;
const PERFORATION_COUNT = 7;

export function isPromoUsable({ status }) {
  return status !== "ended" && status !== "exhausted";
}

function getDiscountVariant({ length }) {
  if (length <= MAX_LARGE_DISCOUNT_LENGTH) return "display";
  return length <= MAX_MEDIUM_DISCOUNT_LENGTH ? "title" : "label";
}

function Stub({ promo }) {
  const { t } = useTranslation("staff");
  const formatDiscount = useDiscountFormatter();
  const discount = formatDiscount(promo);

  return (
    <View style={[styles.stub, layout.center]}>
      <PaletteGradient name="purple" muted={!isPromoUsable(promo)} />
      <Text
        variant={getDiscountVariant(discount)}
        color="onPrimary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {discount}
      </Text>
      <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {t("promos.off")}
      </Text>
    </View>
  );
}

function Perforation() {
  return (
    <View style={styles.perforation}>
      <View style={[styles.notch, styles.topNotch]} />
      {Array.from({ length: PERFORATION_COUNT }, (_, index) => (
        <View key={index} style={styles.hole} />
      ))}
      <View style={[styles.notch, styles.bottomNotch]} />
    </View>
  );
}

function Terms({ promo }) {
  const { t } = useTranslation("staff");
  const { formatMoney, formatCalendarDate } = useFormatters();
  const { minOrderMinor, startsAt, endsAt } = promo;
  const terms = [
    minOrderMinor > 0 ? t("promos.fromAmount", { amount: formatMoney(minOrderMinor) }) : t("promos.anyOrder"),
    promo.oncePerCustomer && t("promos.oncePerCustomer"),
    startsAt && endsAt && `${formatCalendarDate(startsAt)} – ${formatCalendarDate(endsAt)}`,
    startsAt && !endsAt && t("promos.fromDate", { date: formatCalendarDate(startsAt) }),
    !startsAt && endsAt && t("promos.untilDate", { date: formatCalendarDate(endsAt) }),
  ];

  return (
    <Text variant="caption" color="textMuted">
      {terms.filter(Boolean).join("\n")}
    </Text>
  );
}

/** A promo drawn as a ticket. An unsaved promo has no `status`. */
export default function PromoTicket({ promo, onPress }) {
  const { t } = useTranslation("staff");
  const { code, status, used, maxUses } = promo;
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.ticket}>
      <Stub promo={promo} />
      <Perforation />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="heading" style={styles.code}>
            {code}
          </Text>
          {status && <Badge tone={STATUS_TONES[status]} label={t(`promos.status.${status}`)} />}
        </View>
        <Terms promo={promo} />
        <Text variant="captionStrong">
          {maxUses > 0 ? t("promos.usedOfMax", { used, maxUses }) : t("promos.used", { count: used })}
        </Text>
        {maxUses > 0 && <ProgressBar fraction={used / maxUses} />}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  ticket: { flexDirection: "row", minHeight: 112 },
  stub: {
    minWidth: 96,
    maxWidth: "45%",
    paddingHorizontal: spacing.sm,
    overflow: "hidden",
    borderTopStartRadius: radii.card,
    borderBottomStartRadius: radii.card,
  },
  perforation: { zIndex: 1, width: 0, alignItems: "center", justifyContent: "space-between" },
  notch: {
    width: 2 * NOTCH_RADIUS,
    height: NOTCH_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  topNotch: { borderTopWidth: 0, borderBottomLeftRadius: NOTCH_RADIUS, borderBottomRightRadius: NOTCH_RADIUS },
  bottomNotch: { borderBottomWidth: 0, borderTopLeftRadius: NOTCH_RADIUS, borderTopRightRadius: NOTCH_RADIUS },
  hole: { width: 6, height: 6, borderRadius: radii.full, backgroundColor: colors.surface },
  body: {
    flex: 1,
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.card,
    paddingStart: spacing.lg,
    borderTopEndRadius: radii.card,
    borderBottomEndRadius: radii.card,
    borderWidth: 1,
    borderStartWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  code: { flexShrink: 1, letterSpacing: 0.5 },
});
