import languageList from "../server/awning/core/data/languages.json";

export const languages = languageList.map((language) => ({
  code: language.code,
  englishName: language.english_name,
  nativeName: language.native_name,
  isRightToLeft: language.direction === "rtl",
}));

export function getLanguage(code) {
  return languages.find((language) => language.code === code);
}

/** Returns the name in `language`, else in `defaultLanguage`, else in any language. */
export function localizeName(names, language, defaultLanguage) {
  return names[language] || names[defaultLanguage] || Object.values(names)[0];
}
