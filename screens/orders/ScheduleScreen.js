import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import ScheduleEntry from "./Schedule/ScheduleEntry";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import HorizontalScroller from "../../components/HorizontalScroller";
import IconButton from "../../components/IconButton";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import Text from "../../components/Text";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useFormatters } from "../../hooks/useFormatters";
import { useScheduleEntries } from "../../hooks/useOrders";
import { useAdapters } from "../../state/adapters";
import { useStore } from "../../state/store";
import { radii, spacing } from "../../theme";
import { addCalendarDays, formatIsoDate } from "../../utils/calendarDates";
import { getLocalDate } from "../../utils/formatters";

const SHOWN_DAY_COUNT = 10;

function DayStrip({ today, selectedDate, onSelect }) {
  const { formatInstant, formatCalendarDate } = useFormatters("UTC");
  const dates = Array.from({ length: SHOWN_DAY_COUNT }, (_, offset) => addCalendarDays(today, offset));

  return (
    <HorizontalScroller>
      {dates.map((date) => (
        <Card
          key={date}
          role="radio"
          aria-label={formatCalendarDate(date)}
          aria-checked={date === selectedDate}
          selected={date === selectedDate}
          onPress={() => onSelect(date)}
          style={styles.day}
        >
          <Text variant="caption" color="textMuted">
            {formatInstant(date, { weekday: "short" })}
          </Text>
          <Text variant="heading">{formatInstant(date, { day: "numeric" })}</Text>
        </Card>
      ))}
    </HorizontalScroller>
  );
}

export default function ScheduleScreen() {
  const { t } = useTranslation("staff");
  const { DateTimePicker } = useAdapters();
  const { formatCalendarDate } = useFormatters();
  const { timeZone } = useStore();
  const today = getLocalDate(useCurrentTime(), timeZone);
  const [date, setDate] = useState(today);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useScheduleEntries(date);

  function selectPickedDate(pickedDate) {
    setIsPickerOpen(false);
    setDate(formatIsoDate(pickedDate));
  }

  return (
    <Screen
      title={t("schedule.title")}
      subtitle={formatCalendarDate(date)}
      action={
        <IconButton icon="calendar-outline" label={t("schedule.chooseDate")} onPress={() => setIsPickerOpen(true)} />
      }
      scrollable={false}
    >
      <PagedList
        query={query}
        header={<DayStrip today={today} selectedDate={date} onSelect={setDate} />}
        renderItem={({ item }) => <ScheduleEntry entry={item} />}
        skeleton={<Skeleton cardHeights={[116, 116, 116]} />}
        empty={
          <EmptyState
            illustration="subscriptions"
            title={t("schedule.emptyTitle")}
            message={t("schedule.emptyMessage")}
            actionLabel={t("schedule.nextDay")}
            onAction={() => setDate(addCalendarDays(date, 1))}
          />
        }
      />
      <DateTimePicker
        visible={isPickerOpen}
        title={t("schedule.chooseDate")}
        mode="date"
        value={parseISO(date)}
        onSelect={selectPickedDate}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: "center", gap: 0, minWidth: 56, padding: spacing.sm, borderRadius: radii.input },
});
