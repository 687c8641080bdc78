import { I18nManager } from "react-native";

const RIGHT_TO_LEFT_MARK = "\u200f";
const FIRST_STRONG_ISOLATE = "\u2068";
const POP_DIRECTIONAL_ISOLATE = "\u2069";
const LATIN_CURRENCY_SYMBOL_PATTERN = /[A-Z]+[^\s\d]?/;

function wrapInIsolate(text) {
  return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/**
 * In a right-to-left layout, stops `text` and the text around it from reordering each other.
 * The mark keeps a sentence right to left when it starts with a Latin name.
 */
export function isolateText(text) {
  return I18nManager.isRTL ? RIGHT_TO_LEFT_MARK + wrapInIsolate(text) : text;
}

/** Also isolates a symbol such as "US$", which would otherwise show as "$US". */
export function isolateAmount(text) {
  return I18nManager.isRTL ? isolateText(text.replace(LATIN_CURRENCY_SYMBOL_PATTERN, wrapInIsolate)) : text;
}
