import { addDays, formatISO, parseISO } from "date-fns";

/** Returns the `yyyy-MM-dd` value of a local `Date`. */
export function formatIsoDate(date) {
  return formatISO(date, { representation: "date" });
}

export function addCalendarDays(isoDate, dayCount) {
  return formatIsoDate(addDays(parseISO(isoDate), dayCount));
}
