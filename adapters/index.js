import { crashReporter } from "./crashReporter";
import DateTimePicker from "./DateTimePicker";
import { files } from "./files";
import { reloadInDirection } from "./layoutDirection";
import { locationTracker } from "./locationTracker";
import MapView from "./MapView";
import { notifier } from "./notifier";
import { printer } from "./printer";
import { shareLink } from "./share";
import { tokenStorage } from "./tokenStorage";

/** The device services whose libraries run only on a phone. Screens get them from `useAdapters()`. */
export const nativeAdapters = {
  crashReporter,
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
