import { I18nManager } from "react-native";

import { useCurrentLanguageStore } from "../../state/language";

const DIRECTION_KEY = "awning.layoutDirection";
// A phone swaps left and right, in text alignment and in the positions of FlashList's cells.
const LIST_CELL = '[style^="flex-direction: column; position: absolute"]';
const MIRRORING_CSS = `
  [style*="text-align: left"] { text-align: right !important; }
  ${LIST_CELL}, :has(> ${LIST_CELL}) { scale: -1 1; }`;

/** Starts the page in the saved direction, as a phone does. react-native-web's `I18nManager` does nothing. */
export function installLayoutDirection() {
  const isRTL = localStorage.getItem(DIRECTION_KEY) === "rtl";
  Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });
  // The browser chooses between Chinese, Japanese and Korean glyphs by the page's language.
  useCurrentLanguageStore.subscribe(({ language }) => document.documentElement.setAttribute("lang", language));
  if (isRTL) document.head.append(Object.assign(document.createElement("style"), { textContent: MIRRORING_CSS }));
}

export async function reloadInDirection(isRightToLeft) {
  localStorage.setItem(DIRECTION_KEY, isRightToLeft ? "rtl" : "ltr");
  window.location.reload();
}
