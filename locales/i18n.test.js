import { t } from "i18next";

import { loadLanguage } from "./i18n";

it.each([
  ["ar", 2, "صنفان"],
  ["ar", 11, "11 صنفًا"],
  ["de", 1, "1 Artikel"],
])("selects the plural form of %s for %i", async (language, count, expectedText) => {
  await loadLanguage(language);

  expect(t("common.itemCount", { count })).toBe(expectedText);
});
