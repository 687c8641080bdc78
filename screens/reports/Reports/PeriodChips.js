import { useState } from "react";
import { useTranslation } from "react-i18next";

import Chip from "../../../components/Chip";
import DateTimeField from "../../../components/form/DateTimeField";
import FieldRow from "../../../components/form/FieldRow";
import HorizontalScroller from "../../../components/HorizontalScroller";
import { addCalendarDays } from "../../../utils/calendarDates";

const PRESET_DAY_COUNTS = [1, 7, 30];

export function buildRecentPeriod(today, dayCount) {
  return { from: addCalendarDays(today, 1 - dayCount), to: today };
}

export default function PeriodChips({ today, period, onChange }) {
  const { t } = useTranslation("staff");
  const [isCustom, setIsCustom] = useState(false);

  function selectPreset(preset) {
    setIsCustom(false);
    onChange(preset);
  }

  return (
    <>
      <HorizontalScroller>
        {PRESET_DAY_COUNTS.map((dayCount) => {
          const preset = buildRecentPeriod(today, dayCount);
          const isSelected = !isCustom && preset.from === period.from && preset.to === period.to;
          return (
            <Chip
              key={dayCount}
              label={t("reports.recentDays", { count: dayCount })}
              selected={isSelected}
              onPress={() => selectPreset(preset)}
            />
          );
        })}
        <Chip
          icon="calendar-outline"
          label={t("reports.custom")}
          selected={isCustom}
          onPress={() => setIsCustom(true)}
        />
      </HorizontalScroller>
      {isCustom && (
        <FieldRow>
          <DateTimeField
            mode="date"
            label={t("reports.from")}
            value={period.from}
            onChange={(from) => onChange({ from, to: from > period.to ? from : period.to })}
          />
          <DateTimeField
            mode="date"
            label={t("reports.to")}
            value={period.to}
            onChange={(to) => onChange({ from: to < period.from ? to : period.from, to })}
          />
        </FieldRow>
      )}
    </>
  );
}
