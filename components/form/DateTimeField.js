import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useState } from "react";

import PickerField from "./PickerField";
import { useFormatters } from "../../hooks/useFormatters";
import { useAdapters } from "../../state/adapters";

const VALUE_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** A field for a `yyyy-MM-dd` value in `date` mode, or an `HH:mm` value in `time` mode. */
export default function DateTimeField({ mode, label, value, onChange, ...props }) {
  const { DateTimePicker } = useAdapters();
  const { formatCalendarDate, formatTimeOfDay } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = mode === "date" ? formatCalendarDate : formatTimeOfDay;

  return (
    <>
      <PickerField
        label={label}
        valueText={value && formatValue(value)}
        icon={mode === "date" ? "calendar-outline" : "time-outline"}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <DateTimePicker
        visible={isOpen}
        title={label}
        mode={mode}
        value={value ? parse(value, VALUE_PATTERNS[mode], new Date()) : new Date()}
        onSelect={(date) => {
          setIsOpen(false);
          onChange(format(date, VALUE_PATTERNS[mode]));
        }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
