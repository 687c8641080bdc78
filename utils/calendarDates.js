import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

/** Returns the `yyyy-MM-dd` value of a local `Date`. */
export function formatIsoDate(date) {
  return formatISO(date, { representation: "date" });
}

export function addCalendarDays(isoDate, dayCount) {
  return formatIsoDate(addDays(parseISO(isoDate), dayCount));
}
