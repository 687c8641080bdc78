import { StyleSheet, View } from "react-native";

import { useFormatters } from "../../hooks/useFormatters";
import { colors, radii, spacing } from "../../theme";
import Text from "../Text";

const MINUTES_PER_DAY = 24 * 60;
const AXIS_TIMES = ["06:00", "12:00", "18:00"];

function calculateDayPercent(time) {
  const [hours, minutes] = time.split(":").map(Number);
  return ((hours * 60 + minutes) / MINUTES_PER_DAY) * 100;
}

/** Returns the open `[start, end]` percentages of `weekday`, including the end of the previous night's period. */
export function listOpenRanges(hours, weekday) {
  return hours.flatMap((period) => {
    const [start, end] = [period.opensAt, period.closesAt].map(calculateDayPercent);
    const endsNextDay = end <= start;
    if (period.weekday === weekday) return [[start, endsNextDay ? 100 : end]];
    return endsNextDay && (period.weekday + 1) % 7 === weekday ? [[0, end]] : [];
  });
}

export function TimelineAxis() {
  const { formatTimeOfDay } = useFormatters();

  return (
    <View aria-hidden style={styles.axis}>
      {AXIS_TIMES.map((time) => (
        <Text
          key={time}
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1.1}
          style={styles.axisLabel}
        >
          {formatTimeOfDay(time)}
        </Text>
      ))}
    </View>
  );
}

/** A bar from midnight to midnight, filled while the outlet is open. */
export default function DayTimeline({ hours, weekday }) {
  return (
    <View style={styles.track}>
      {AXIS_TIMES.map((time) => (
        <View key={time} style={styles.tick} />
      ))}
      {listOpenRanges(hours, weekday).map(([start, end], index) => (
        <View key={index} style={[styles.range, { start: `${start}%`, width: `${end - start}%` }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: "row", justifyContent: "center", paddingBottom: spacing.md },
  axisLabel: { width: "25%" },
  track: {
    flexDirection: "row",
    justifyContent: "space-evenly",
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
  tick: { width: 2, backgroundColor: colors.surface },
  range: { position: "absolute", top: 0, bottom: 0, borderRadius: radii.full, backgroundColor: colors.primary },
});
