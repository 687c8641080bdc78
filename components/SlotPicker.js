import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "./Card";
import Chip from "./Chip";
import HorizontalScroller from "./HorizontalScroller";
import Notice from "./Notice";
import { SectionFallback } from "./QueryFallback";
import Skeleton, { SkeletonBlock } from "./Skeleton";
import Text from "./Text";
import { useFormatters } from "../hooks/useFormatters";
import { useSlots } from "../hooks/useSlots";
import { radii, sizes, spacing } from "../theme";
import { getLocalDate } from "../utils/formatters";

const TILE_HEIGHT = 58;

function groupSlotsByDate(slots, timeZone) {
  const slotsByDate = {};
  for (const slot of slots) (slotsByDate[getLocalDate(slot.start, timeZone)] ??= []).push(slot);
  return slotsByDate;
}

function SlotTile({ title, caption, selected, onPress }) {
  return (
    <Card role="radio" aria-checked={selected} selected={selected} onPress={onPress} style={styles.tile}>
      <Text variant="label">{title}</Text>
      <Text variant="caption" color={selected ? "text" : "textMuted"}>
        {caption}
      </Text>
    </Card>
  );
}

function SlotSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="70%" height={sizes.chip} />
      <SkeletonBlock height={TILE_HEIGHT} />
    </Skeleton>
  );
}

/**
 * The bookable slots of `outlet`, a day at a time. `value` and the argument of `onChange` are a `{start, end}` slot.
 * With `offersSoonest`, a first tile stands for the null value. `collectionEnd` lists a round trip's return slots.
 */
export default function SlotPicker({ outlet, durationMin, collectionEnd, offersSoonest, value, onChange }) {
  const { t } = useTranslation();
  const { formatDay, formatTimeRange } = useFormatters(outlet.timeZone);
  const query = useSlots({ outletId: outlet.id, durationMin, collectionEnd });

  if (!query.data) return <SectionFallback query={query} skeleton={<SlotSkeleton />} />;
  if (query.data.length === 0 && !offersSoonest) return <Notice message={t("checkout.noSlots")} />;

  const slotsByDate = groupSlotsByDate(query.data, outlet.timeZone);
  const dates = Object.keys(slotsByDate);
  const selectedDate = value && getLocalDate(value.start, outlet.timeZone);
  const shownDate = dates.includes(selectedDate) ? selectedDate : dates[0];

  // A selection on another day would be out of sight, so each day starts with its first option selected.
  function selectDate(date) {
    if (date !== selectedDate) onChange(offersSoonest && date === dates[0] ? null : slotsByDate[date][0]);
  }

  return (
    <>
      <HorizontalScroller>
        {dates.map((date) => (
          <Chip
            key={date}
            label={formatDay(slotsByDate[date][0].start)}
            selected={date === shownDate}
            onPress={() => selectDate(date)}
          />
        ))}
      </HorizontalScroller>
      <HorizontalScroller key={shownDate}>
        {offersSoonest && shownDate === dates[0] && (
          <SlotTile
            title={t("checkout.soonest")}
            caption={t("shop.estimate", { minutes: outlet.deliveryEstimateMin })}
            selected={!value}
            onPress={() => onChange(null)}
          />
        )}
        {slotsByDate[shownDate]?.map((slot) => (
          <SlotTile
            key={slot.start}
            title={formatTimeRange(slot.start, slot.end)}
            caption={formatDay(slot.start)}
            selected={slot.start === value?.start}
            onPress={() => onChange(slot)}
          />
        ))}
      </HorizontalScroller>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: "center",
    gap: 0,
    minHeight: TILE_HEIGHT,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
});
