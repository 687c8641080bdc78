import { getLocales } from "expo-localization";

import { createPersistedStore } from "./persistence";

const useLanguagesBySlug = createPersistedStore("language", {});

/** Returns the first of the phone's preferred languages that is among `langs`. */
function findDeviceLanguage(langs) {
  return getLocales()
    .flatMap(({ languageCode, languageScriptCode, languageTag }) => [
      languageTag,
      `${languageCode}-${languageScriptCode}`,
      languageCode,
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
