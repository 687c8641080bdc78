import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "../../../components/Card";
import Chip from "../../../components/Chip";
import DateTimeField from "../../../components/form/DateTimeField";
import { useFormatters } from "../../../hooks/useFormatters";
import { layout } from "../../../theme";

export default function ClosedDates({ dates, today, onChange }) {
  const { t } = useTranslation("staff");
  const { formatCalendarDate } = useFormatters();
  const [isPastDateChosen, setIsPastDateChosen] = useState(false);

  function addDate(date) {
    setIsPastDateChosen(date < today);
    if (date >= today && !dates.includes(date)) onChange([...dates, date].sort());
  }

  return (
    <Card>
      {dates.length > 0 && (
        <View style={layout.wrappingRow}>
          {dates.map((date) => (
            <Chip
              key={date}
              label={formatCalendarDate(date)}
              aria-label={t("outlets.removeClosedDate", { date: formatCalendarDate(date) })}
              trailingIcon="close"
              onPress={() => onChange(dates.filter((other) => other !== date))}
            />
          ))}
        </View>
      )}
      <DateTimeField
        mode="date"
        label={t("outlets.addClosedDate")}
        placeholder={t("outlets.chooseDate")}
        hint={t("outlets.closedDatesHint")}
        error={isPastDateChosen ? t("outlets.pastDate") : undefined}
        onChange={addDate}
      />
    </Card>
  );
}
