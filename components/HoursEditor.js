import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "./Button";
import Divider from "./Divider";
import DateTimeField from "./form/DateTimeField";
import IconButton from "./IconButton";
import SwitchRow from "./SwitchRow";
import { layout, spacing } from "../theme";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const DEFAULT_PERIOD = { opensAt: "09:00", closesAt: "18:00" };
const SECOND_PERIOD = { opensAt: "19:00", closesAt: "22:00" };
const MAX_PERIODS_PER_DAY = 4;

const repeatEveryDay = (periods) => WEEKDAYS.flatMap((weekday) => periods.map((period) => ({ ...period, weekday })));

function DayHours({ dayName, periods, onChange, onCopyToAllDays }) {
  const { t } = useTranslation("staff");
  const isOpen = periods.length > 0;
  const updatePeriod = (target, changes) =>
    onChange(periods.map((period) => (period === target ? { ...period, ...changes } : period)));

  return (
    <View>
      <Divider />
      <SwitchRow
        title={dayName}
        subtitle={isOpen ? undefined : t("hours.closed")}
        value={isOpen}
        onChange={(shouldOpen) => onChange(shouldOpen ? [DEFAULT_PERIOD] : [])}
      />
      {periods.map((period, index) => (
        <View key={index} style={styles.period}>
          <DateTimeField
            mode="time"
            label={t("hours.opens")}
            value={period.opensAt}
            onChange={(opensAt) => updatePeriod(period, { opensAt })}
            style={layout.fill}
          />
          <DateTimeField
            mode="time"
            label={t(period.closesAt > period.opensAt ? "hours.closes" : "hours.closesNextDay")}
            value={period.closesAt}
            onChange={(closesAt) => updatePeriod(period, { closesAt })}
            style={layout.fill}
          />
          {periods.length > 1 && (
            <IconButton
              icon="close"
              variant="plain"
              label={t("common.remove")}
              onPress={() => onChange(periods.filter((other) => other !== period))}
            />
          )}
        </View>
      ))}
      {isOpen && (
        <View style={layout.spreadRow}>
          <Button
            variant="link"
            label={t("hours.addPeriod")}
            disabled={periods.length >= MAX_PERIODS_PER_DAY}
            onPress={() => onChange([...periods, SECOND_PERIOD])}
          />
          <Button variant="link" label={t("hours.copyToAllDays")} onPress={onCopyToAllDays} />
        </View>
      )}
    </View>
  );
}

/** Edits an outlet's weekly `hours`, where null means always open. */
export default function HoursEditor({ hours, onChange }) {
  const { t } = useTranslation("staff");
  const dayNames = t("hours.weekdays", { returnObjects: true });

  return (
    <View>
      <SwitchRow
        title={t("hours.alwaysOpen")}
        subtitle={t("hours.alwaysOpenHint")}
        value={hours === null}
        onChange={(isAlwaysOpen) => onChange(isAlwaysOpen ? null : repeatEveryDay([DEFAULT_PERIOD]))}
      />
      {hours &&
        WEEKDAYS.map((weekday) => {
          const dayPeriods = hours.filter((period) => period.weekday === weekday);
          const otherPeriods = hours.filter((period) => period.weekday !== weekday);
          return (
            <DayHours
              key={weekday}
              dayName={dayNames[weekday]}
              periods={dayPeriods}
              onChange={(periods) => onChange([...otherPeriods, ...periods.map((period) => ({ ...period, weekday }))])}
              onCopyToAllDays={() => onChange(repeatEveryDay(dayPeriods))}
            />
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  period: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm, paddingBottom: spacing.sm },
});
