import { maybeCompleteAuthSession } from "expo-web-browser";
import { BackHandler, TextInput } from "react-native";

import { usePendingRouteStore } from "../../state/workspace";

const PHONE_FRAME_CSS = `
  @media (min-width: 600px) {
    body { background: #dcd8e2; }
    #root { position: relative; width: 390px; margin: auto; overflow: clip; box-shadow: 0 0 40px rgb(31 21 40 / 20%); }
  }`;
// A phone keeps a covered screen laid out. Under `display: none`, its list measures rows as 0 high and renders extra ones.
const COVERED_SCREEN_CSS = `
  [aria-hidden="true"][style*="display: none"] { display: flex !important; content-visibility: hidden; }`;
// A phone detaches an inactive tab. A browser would paint it, and restyle all of it for its changed `pointer-events`.
const INACTIVE_TAB_CSS = `
  [style*="z-index: -1"] > [aria-hidden="true"] { content-visibility: hidden; pointer-events: auto !important; }`;

// On a phone, text in a row shrinks only with `flexShrink`, and then even below the width of its longest word.
const TEXT_LAYOUT_CSS = `
  :where([dir="auto"]) { flex-shrink: 0; min-width: 0; }`;

/** Fills the gaps between react-native-web and a phone that the app's libraries run into. */
export function installShims() {
  // react-native-web logs an error for the first and lacks the second, which the bottom sheet's input calls.
  BackHandler.addEventListener = () => ({ remove: () => {} });
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();

  // Browsers refuse to play sound before the first click, and expo-audio does not catch that rejection.
  const playMedia = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function playIfAllowed() {
    return playMedia.call(this).catch((error) => console.info(`Sound was not played: ${error.message}`));
  };

  // In a browser, a sign-in page returns to a second copy of the app in a popup, which must hand over its result.
  maybeCompleteAuthSession();

  // NetInfo listens only for the connection's change event, which Chromium does not always fire with these two.
  for (const type of ["online", "offline"]) {
    window.addEventListener(type, () => navigator.connection?.dispatchEvent(new Event("change")));
  }

  // A phone opens a link once. The address bar would open it again on every reload.
  usePendingRouteStore.subscribe(() => window.history.replaceState(null, "", "/"));

  document.head.append(
    Object.assign(document.createElement("style"), {
      textContent: PHONE_FRAME_CSS + COVERED_SCREEN_CSS + INACTIVE_TAB_CSS + TEXT_LAYOUT_CSS,
    }),
  );
}
