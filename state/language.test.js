import { renderHook } from "@testing-library/react-native";
import { getLocales } from "expo-localization";

import { selectLanguage, useStoreLanguage } from "./language";
import { buildStore } from "../test/builders";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));

const store = buildStore({ defaultLang: "de", langs: ["de", "hi", "zh-Hans", "zh-Hant"] });

it.each([
  ["the phone's language", { languageCode: "hi" }, undefined, "hi"],
  ["the phone's script", { languageCode: "zh", languageScriptCode: "Hant" }, undefined, "zh-Hant"],
  ["Traditional Chinese in Taiwan", { languageCode: "zh", languageTag: "zh-TW" }, undefined, "zh-Hant"],
  ["the default when the phone's language is not enabled", { languageCode: "fr" }, undefined, "de"],
  ["the customer's choice over the phone's language", { languageCode: "hi" }, "de", "de"],
  ["the phone's language when the choice was disabled", { languageCode: "hi" }, "ar", "hi"],
])("uses %s", (description, locale, selectedLanguage, expectedLanguage) => {
  getLocales.mockReturnValue([locale]);
  selectLanguage(store.slug, selectedLanguage);

  const { result } = renderHook(() => useStoreLanguage(store));

  expect(result.current).toBe(expectedLanguage);
});
