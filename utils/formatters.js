import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { getLocales } from "expo-localization";

import { isolateAmount, isolateText } from "./bidi";
import { localizeName } from "./languages";

// Formats numbers and times for a language that the phone's `Intl` lacks. It has a 24-hour clock.
const FALLBACK_LOCALE = "en-GB";
const RELATIVE_DAY_KEYS = { "-1": "common.yesterday", 0: "common.today", 1: "common.tomorrow" };

// Resolving a locale and constructing a formatter are slow native calls on a phone.
const localesByLanguage = new Map();
const intlFormatters = new Map();

function createIntlFormatter(type, locale, options) {
  try {
    // Digits are 0-9 in every language, as they are in order numbers, codes and the server's emails.
    return new Intl[type](locale, { numberingSystem: "latn", ...options });
  } catch (error) {
    if (!options?.timeZone) throw error;
    // An old phone lacks recent zone names, such as Europe/Kyiv. Its own zone is the best guess for a local store.
    return createIntlFormatter(type, locale, { ...options, timeZone: undefined });
  }
}

function getIntlFormatter(type, locale, options) {
  const key = JSON.stringify([type, locale, options]);
  if (!intlFormatters.has(key)) intlFormatters.set(key, createIntlFormatter(type, locale, options));
  return intlFormatters.get(key);
}

/** `Intl` answers in the fallback locale if it lacks `locale`, and with "M01" if it has only part of its data. */
function hasMonthNames(locale) {
  const formatter = getIntlFormatter("DateTimeFormat", [locale, FALLBACK_LOCALE], { month: "long", timeZone: "UTC" });
  return !["January", "M01"].includes(formatter.format(new Date(0)));
}

function resolveLocale(language) {
  // The phone's regional variant of the language decides details such as the 24-hour clock.
  const regionalLocale = getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;
  const hasLocaleData = language === "en" || hasMonthNames(regionalLocale);
  return { locale: hasLocaleData ? regionalLocale : FALLBACK_LOCALE, hasLocaleData };
}

/** Returns the calendar date of `instant` in `timeZone`, as `yyyy-MM-dd`. */
export function getLocalDate(instant, timeZone) {
  const options = { timeZone, year: "numeric", month: "2-digit", day: "2-digit" };
  const [month, day, year] = getIntlFormatter("DateTimeFormat", "en-US", options).format(new Date(instant)).split("/");
  return `${year}-${month}-${day}`;
}

export function createFormatters({ t, language, store, timeZone }) {
  if (!localesByLanguage.has(language)) localesByLanguage.set(language, resolveLocale(language));
  const { locale, hasLocaleData } = localesByLanguage.get(language);

  const formatNumber = (value, options) => getIntlFormatter("NumberFormat", locale, options).format(value);
  const formatInstant = (instant, options) =>
    getIntlFormatter("DateTimeFormat", locale, { timeZone, ...options }).format(new Date(instant));
  const formatTime = (instant) => isolateText(formatInstant(instant, { hour: "numeric", minute: "2-digit" }));
  const formatTimeRange = (start, end) => `${formatTime(start)}–${formatTime(end)}`;

  function formatMoney(amountMinor) {
    const amount = formatNumber(amountMinor / 10 ** store.currencyExponent, {
      style: "currency",
      currency: store.currency,
      minimumFractionDigits: store.currencyExponent,
      maximumFractionDigits: store.currencyExponent,
    });
    return isolateAmount(amount);
  }

  /** "Today", "Tomorrow", "Yesterday" or "Fri 8 Jan", with the year if it is not the current one. */
  function formatDay(instant) {
    const [date, today] = [instant, Date.now()].map((value) => parseISO(getLocalDate(value, timeZone)));
    const relativeDayKey = RELATIVE_DAY_KEYS[differenceInCalendarDays(date, today)];
    if (relativeDayKey) return t(relativeDayKey);
    if (!hasLocaleData) return formatInstant(instant, { day: "2-digit", month: "2-digit", year: "numeric" });
    const year = date.getFullYear() === today.getFullYear() ? undefined : "numeric";
    return formatInstant(instant, { weekday: "short", day: "numeric", month: "short", year });
  }

  return {
    formatNumber,
    formatMoney,
    formatInstant,
    formatTime,
    formatTimeRange,
    formatDay,
    formatMonth: (instant) => formatInstant(instant, { month: hasLocaleData ? "short" : "2-digit" }),
    formatDayAndTime: (instant) => `${formatDay(instant)} ${formatTime(instant)}`,
    formatSlot: (start, end) => `${formatDay(start)} ${formatTimeRange(start, end)}`,
    /** Formats a `yyyy-MM-dd` value. */
    formatCalendarDate: (date) =>
      formatInstant(date, { timeZone: "UTC", day: "numeric", month: "short", year: "numeric" }),
    /** Formats an `HH:mm` value. */
    formatTimeOfDay: (time) =>
      formatInstant(`2000-01-01T${time}:00Z`, { timeZone: "UTC", hour: "numeric", minute: "2-digit" }),
    /** Picks the current language from the `names` of an item, an option or a category. */
    formatName: (names) => localizeName(names, language, store.defaultLang),
    formatDistance: (distanceKm) =>
      t("common.kilometres", { distance: formatNumber(distanceKm, { maximumFractionDigits: 1 }) }),
    getCurrencySymbol: () =>
      getIntlFormatter("NumberFormat", "en", { style: "currency", currency: store.currency })
        .format(0)
        .replace(/[\d.\s]/g, ""),
  };
}
