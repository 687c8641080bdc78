import { t } from "i18next";
import PolyfilledPluralRules from "intl-pluralrules/plural-rules";
import { I18nManager } from "react-native";

import { applyVariant, loadLanguage } from "./i18n";
import languageList from "../server/awning/core/data/languages.json";

const SAMPLE_COUNTS = [0, 1, 2, 3, 5, 11, 21, 100, 1_000_000];

const languagesWithRules = languageList.filter(({ code }) => PolyfilledPluralRules.supportedLocalesOf(code).length > 0);

afterEach(() => {
  I18nManager.isRTL = false;
});

it.each(languageList)("shows every item count in $english_name from its own file", ({ code }) => {
  const { common } = require(`../server/awning/locales/${code}.json`);

  loadLanguage(code);

  const templates = SAMPLE_COUNTS.map((count) => t("common.itemCount", { count, skipInterpolation: true }));
  expect(Object.values(common)).toEqual(expect.arrayContaining(templates));
});

it.each(languagesWithRules)("has the polyfill's plural categories for $english_name", (language) => {
  const { pluralCategories } = new PolyfilledPluralRules(language.code).resolvedOptions();

  expect(pluralCategories.sort()).toEqual(language.plural_categories);
});

it.each([
  [2, "صنفان"],
  [3, "3 أصناف"],
  [11, "11 صنفًا"],
])("selects the Arabic plural form for %i", (count, expectedText) => {
  loadLanguage("ar");

  expect(t("common.itemCount", { count })).toBe(expectedText);
});

it("keeps the variant in a language that is selected after it", () => {
  applyVariant("visit");

  loadLanguage("ru");

  expect(t("common.itemCount", { count: 5 })).toBe("5 услуг");
});

it("applies the variant to a nested staff string", () => {
  loadLanguage("en");

  applyVariant("visit");

  expect(t("refunds.causes.staff_request", { ns: "staff" })).toBe("After the visit");
});

it.each([
  ["delivery", "Catalog"],
  ["visit", "Services"],
  ["round_trip", "Services"],
])("applies the service variant by fulfillment type %s", (fulfillmentType, expectedText) => {
  loadLanguage("en");

  applyVariant(fulfillmentType);

  expect(t("tabs.catalog", { ns: "staff" })).toBe(expectedText);
});

it("inserts a value unchanged in a left-to-right layout", () => {
  loadLanguage("en");

  expect(t("shop.searchIn", { storeName: "<Fern> & Fig $&" })).toBe("Search <Fern> & Fig $&");
});

it("isolates a value in a right-to-left layout", () => {
  I18nManager.isRTL = true;
  loadLanguage("ar");

  expect(t("checkout.applied", { code: "10-OFF" })).toBe("تم تطبيق \u200f\u206810-OFF\u2069");
});
