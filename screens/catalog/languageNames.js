import { getLanguage } from "../../utils/languages";

export function listEnglishNames(codes) {
  return codes.map((code) => getLanguage(code).englishName).join(", ");
}

/** Returns `names` with an empty string for each of `langs` that it lacks, as a form's default values need. */
export function fillMissingNames(names, langs) {
  return { ...Object.fromEntries(langs.map((lang) => [lang, ""])), ...names };
}
