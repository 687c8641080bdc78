import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Divider from "../Divider";
import DateTimeField from "../form/DateTimeField";
import FieldRow from "../form/FieldRow";
import SwitchRow from "../SwitchRow";

export const DEFAULT_PERIOD = { opensAt: "09:00", closesAt: "18:00" };
const SECOND_PERIOD = { opensAt: "19:00", closesAt: "22:00" };
const MAX_PERIODS_PER_DAY = 4;

function PeriodFields({ period, onChange, onRemove }) {
  const { t } = useTranslation("staff");

  return (
    <View>
      <FieldRow>
        <DateTimeField
          mode="time"
          label={t("hours.opens")}
          value={period.opensAt}
          onChange={(opensAt) => onChange({ ...period, opensAt })}
        />
        <DateTimeField
          mode="time"
          label={t(period.closesAt > period.opensAt ? "hours.closes" : "hours.closesNextDay")}
          value={period.closesAt}
          onChange={(closesAt) => onChange({ ...period, closesAt })}
        />
      </FieldRow>
      {onRemove && (
        <Button variant="dangerLink" label={t("common.remove")} onPress={onRemove} style={styles.removeButton} />
      )}
    </View>
  );
}

/** Edits the opening `periods` of one weekday. */
export default function DayFields({ dayName, periods, onChange, onCopyToAllDays }) {
  const { t } = useTranslation("staff");
  const isOpen = periods.length > 0;

  return (
    <View style={styles.fields}>
      <SwitchRow
        title={t("hours.openOn", { dayName })}
        value={isOpen}
        onChange={(shouldOpen) => onChange(shouldOpen ? [DEFAULT_PERIOD] : [])}
        unpadded
      />
      {periods.map((period, index) => (
        <PeriodFields
          key={index}
          period={period}
          onChange={(editedPeriod) => onChange(periods.map((other) => (other === period ? editedPeriod : other)))}
          onRemove={periods.length > 1 && (() => onChange(periods.filter((other) => other !== period)))}
        />
      ))}
      {isOpen && (
        <ButtonRow balanced>
          <Button
            small
            variant="tint"
            label={t("hours.addPeriod")}
            disabled={periods.length >= MAX_PERIODS_PER_DAY}
            onPress={() => onChange([...periods, SECOND_PERIOD])}
          />
          <Button small variant="tint" label={t("hours.copyToAllDays")} onPress={onCopyToAllDays} />
        </ButtonRow>
      )}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingBottom: spacing.xs },
  removeButton: { alignSelf: "flex-end", marginBottom: -spacing.md },
});
