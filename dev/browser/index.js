import DateTimePicker from "./DateTimePicker";
import { files } from "./files";
import { installFontScale } from "./fontScale";
import { installLayoutDirection, reloadInDirection } from "./layoutDirection";
import { locationTracker } from "./locationTracker";
import MapView from "./MapView";
import { notifier } from "./notifier";
import { installPreviewControls } from "./previewControls";
import { printer } from "./printer";
import { installShims } from "./shims";

const TOKEN_KEY = "awning.token";

const tokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => (token ? localStorage.setItem(TOKEN_KEY, token) : localStorage.removeItem(TOKEN_KEY)),
};

async function shareLink({ url, message }) {
  return window.prompt(`A phone opens its share sheet here.\n\n${message}`, url) !== null;
}

/** Prepares the page for the preview, and returns stand-ins for the adapters that need a phone. */
export function prepareBrowser() {
  installShims();
  installLayoutDirection();
  installFontScale();
  installPreviewControls();
  return {
    crashReporter: { recordError: console.error },
    DateTimePicker,
    files,
    locationTracker,
    MapView,
    notifier,
    printer,
    reloadInDirection,
    shareLink,
    tokenStorage,
  };
}
