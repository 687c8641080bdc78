import { I18nManager } from "react-native";

const FIRST_STRONG_ISOLATE = "\u2068";
const RIGHT_TO_LEFT_ISOLATE = "\u2067";
const POP_DIRECTIONAL_ISOLATE = "\u2069";
const LATIN_CURRENCY_SYMBOL_PATTERN = /[A-Z]+[^\s\d]?/;

/** In a right-to-left layout, stops `text` and the text around it from reordering each other. */
export function isolateText(text) {
  return I18nManager.isRTL ? FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE : text;
}

/** Also isolates a symbol such as "US$", which would otherwise show as "$US". */
export function isolateAmount(text) {
  return isolateText(text.replace(LATIN_CURRENCY_SYMBOL_PATTERN, isolateText));
}

/** Joins two isolated values so that `start` comes first in the layout's reading order. */
export function joinRange(start, end) {
  const range = `${start}–${end}`;
  return I18nManager.isRTL ? RIGHT_TO_LEFT_ISOLATE + range + POP_DIRECTIONAL_ISOLATE : range;
}
