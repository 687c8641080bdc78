import { getLocales } from "expo-localization";

import { createPersistedStore } from "./persistence";
import { loadLanguage, STAFF_LANGUAGE } from "../locales/i18n";

// Tags and codes that phones report for a language which has another code here.
const LANGUAGE_ALIASES = {
  in: "id",
  iw: "he",
  no: "nb",
  tl: "fil",
  "zh-HK": "zh-Hant",
  "zh-MO": "zh-Hant",
  "zh-TW": "zh-Hant",
};

/** The language on screen. It is saved, so that the next start loads only that one. */
export const useCurrentLanguageStore = createPersistedStore("currentLanguage", { language: STAFF_LANGUAGE });

const useLanguagesBySlug = createPersistedStore("language", {});

/** Returns the first of the phone's preferred languages that is among `langs`. */
function findDeviceLanguage(langs) {
  return getLocales()
    .flatMap(({ languageCode, languageScriptCode, languageTag }) => [
      languageTag,
      `${languageCode}-${languageScriptCode}`,
      LANGUAGE_ALIASES[languageTag] ?? LANGUAGE_ALIASES[languageCode] ?? languageCode,
      langs.find((lang) => lang.startsWith(`${languageCode}-`)),
    ])
    .find((lang) => langs.includes(lang));
}

/** Returns the customer's choice for `store` while it is enabled, else the phone's language, else the default. */
export function useStoreLanguage({ slug, langs, defaultLang }) {
  const selectedLanguage = useLanguagesBySlug((languages) => languages[slug]);
  return langs.includes(selectedLanguage) ? selectedLanguage : (findDeviceLanguage(langs) ?? defaultLang);
}

export function selectLanguage(slug, language) {
  useLanguagesBySlug.setState({ [slug]: language });
}

export function useCurrentLanguage() {
  return useCurrentLanguageStore((state) => state.language);
}

export function applyLanguage(language) {
  loadLanguage(language);
  useCurrentLanguageStore.setState({ language });
}
