import { differenceInMinutes } from "date-fns/differenceInMinutes";

const MINUTES_PER_DAY = 24 * 60;

/** Formats the time from `start` to `end` for staff, as "12 min", "3 h" or "2 days". It is never below "1 min". */
export function formatElapsedTime(t, start, end) {
  const minutes = Math.max(1, differenceInMinutes(end, start));
  if (minutes < 60) return t("common.minutes", { minutes });
  if (minutes < MINUTES_PER_DAY) return t("time.hours", { hours: Math.floor(minutes / 60) });
  return t("time.days", { count: Math.floor(minutes / MINUTES_PER_DAY) });
}

/** Formats a past `instant` for staff, as "just now" or "12 min ago". */
export function formatTimeAgo(t, instant, currentTime) {
  if (differenceInMinutes(currentTime, instant) < 1) return t("time.justNow");
  return t("time.ago", { duration: formatElapsedTime(t, instant, currentTime) });
}
