import { useCurrentLanguage } from "../state/language";
import { getTypography } from "../theme";

/** Returns the text styles for the current language, and for `text` if it is a string in another script. */
export function useTypography(text) {
  return getTypography(useCurrentLanguage(), typeof text === "string" ? text : "");
}
