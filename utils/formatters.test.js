import { t } from "i18next";
import { I18nManager } from "react-native";

import { createFormatters } from "./formatters";
import { languages } from "./languages";

const INSTANT = "2020-03-17T15:45:00Z";

function buildFormatters(language) {
  return createFormatters({ t, language, store: { currency: "USD", currencyExponent: 2 }, timeZone: "UTC" });
}

afterEach(() => {
  I18nManager.isRTL = false;
});

it.each(languages)("formats money and times with the digits 0-9 in $englishName", ({ code }) => {
  const { formatMoney, formatTime } = buildFormatters(code);

  expect(formatMoney(1250)).toMatch(/12[.,]50/);
  expect(formatTime(INSTANT)).toMatch(/(15|3)[:.]45/);
});

it("uses a numeric date and a 24-hour time for a language that Intl lacks", () => {
  expect(buildFormatters("qaa").formatDayAndTime(INSTANT)).toBe("17/03/2020 15:45");
});

it("keeps a Latin currency symbol in one piece in a right-to-left layout", () => {
  I18nManager.isRTL = true;

  expect(buildFormatters("ar").formatMoney(1250)).toContain("\u2068US$\u2069");
});
