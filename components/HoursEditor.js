import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Divider from "./Divider";
import DayFields, { DEFAULT_PERIOD } from "./hours/DayFields";
import DayTimeline, { TimelineAxis } from "./hours/DayTimeline";
import Icon from "./Icon";
import SwitchRow from "./SwitchRow";
import Text from "./Text";
import Touchable from "./Touchable";
import { useFormatters } from "../hooks/useFormatters";
import { layout, spacing } from "../theme";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const repeatEveryDay = (periods) => WEEKDAYS.flatMap((weekday) => periods.map((period) => ({ ...period, weekday })));

function DaySummary({ dayName, periods, isExpanded, onPress, children }) {
  const { t } = useTranslation("staff");
  const { formatTimeOfDay } = useFormatters();
  const ranges = periods.map(({ opensAt, closesAt }) => `${formatTimeOfDay(opensAt)}–${formatTimeOfDay(closesAt)}`);

  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.day}>
      <View style={layout.tightRow}>
        <View style={styles.dayText}>
          <Text variant="label" color={isExpanded ? "primaryDark" : "text"}>
            {dayName}
          </Text>
          <Text color={ranges.length > 0 ? "text" : "textMuted"}>{ranges.join(", ") || t("hours.closed")}</Text>
        </View>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="textMuted" />
      </View>
      {children}
    </Touchable>
  );
}

/** Edits an outlet's weekly `hours`, where null means always open. */
export default function HoursEditor({ hours, onChange }) {
  const { t } = useTranslation("staff");
  const dayNames = t("hours.weekdays", { returnObjects: true });
  const [expandedWeekday, setExpandedWeekday] = useState(null);

  return (
    <View>
      <SwitchRow
        icon="time-outline"
        title={t("hours.alwaysOpen")}
        subtitle={t(hours ? "hours.weeklyHint" : "hours.alwaysOpenHint")}
        value={hours === null}
        onChange={(isAlwaysOpen) => onChange(isAlwaysOpen ? null : repeatEveryDay([DEFAULT_PERIOD]))}
      />
      {hours && <Divider />}
      {hours &&
        WEEKDAYS.map((weekday) => {
          const dayPeriods = hours.filter((period) => period.weekday === weekday);
          const otherPeriods = hours.filter((period) => period.weekday !== weekday);
          const isExpanded = weekday === expandedWeekday;
          return (
            <View key={weekday}>
              <DaySummary
                dayName={dayNames[weekday]}
                periods={dayPeriods}
                isExpanded={isExpanded}
                onPress={() => setExpandedWeekday(isExpanded ? null : weekday)}
              >
                <DayTimeline hours={hours} weekday={weekday} />
              </DaySummary>
              {isExpanded && (
                <DayFields
                  dayName={dayNames[weekday]}
                  periods={dayPeriods}
                  onChange={(periods) =>
                    onChange([...otherPeriods, ...periods.map((period) => ({ ...period, weekday }))])
                  }
                  onCopyToAllDays={() => onChange(repeatEveryDay(dayPeriods))}
                />
              )}
            </View>
          );
        })}
      {hours && <TimelineAxis />}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: 6, paddingVertical: 10 },
  dayText: { flex: 1, flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.md },
});
