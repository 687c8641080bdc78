import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import BrandGradient from "../../../components/BrandGradient";
import Card from "../../../components/Card";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePalette } from "../../../state/store";
import { colors, layout, radii, spacing } from "../../../theme";
import { SubscriptionBadge, SubscriptionHeading } from "../SubscriptionCard";

function DateTile({ slotStart, timeZone, isNext }) {
  const { formatInstant, formatMonth } = useFormatters(timeZone);
  const color = isNext ? "primaryDark" : "onPrimary";

  return (
    <View accessible style={[styles.tile, isNext && styles.nextTile]}>
      <Text variant="captionMedium" color={color} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {formatMonth(slotStart)}
      </Text>
      <Text variant="title" color={color} numberOfLines={1}>
        {formatInstant(slotStart, { day: "numeric" })}
      </Text>
    </View>
  );
}

/** An active subscription, under the dates of its next orders. */
export default function ScheduleCard({ subscription }) {
  const { t } = useTranslation();
  const { upcomingSlotStart, laterSlotStarts, timeZone } = subscription;
  const { formatDayAndTime } = useFormatters(timeZone);
  const { primaryDark } = usePalette();

  return (
    <Card style={styles.card}>
      <View style={[styles.schedule, { backgroundColor: primaryDark }]}>
        <BrandGradient />
        <View style={[layout.wrappingRow, styles.status]}>
          <Text color="onPrimary">{t("subscription.nextOrder")}</Text>
          <SubscriptionBadge subscription={subscription} />
        </View>
        <Text variant="metric" color="onPrimary">
          {formatDayAndTime(upcomingSlotStart)}
        </Text>
        <View style={[layout.tightRow, styles.dates]}>
          {[upcomingSlotStart, ...laterSlotStarts].map((slotStart, index) => (
            <DateTile key={index} slotStart={slotStart} timeZone={timeZone} isNext={index === 0} />
          ))}
        </View>
      </View>
      <View style={styles.plan}>
        <SubscriptionHeading subscription={subscription} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  schedule: { gap: spacing.xs, padding: spacing.lg },
  status: { justifyContent: "space-between" },
  dates: { marginTop: spacing.sm },
  tile: {
    flex: 1,
    alignItems: "center",
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: colors.onPrimaryFill,
  },
  nextTile: { backgroundColor: colors.surface },
  plan: { padding: spacing.card },
});
