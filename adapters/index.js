import { crashReporter } from "./crashReporter";
import DateTimePicker from "./DateTimePicker";
import { files } from "./files";
import MapView from "./MapView";
import { printer } from "./printer";
import { shareLink } from "./share";
import { tokenStorage } from "./tokenStorage";

/** The device services whose libraries run only on a phone. Screens get them from `useAdapters()`. */
export const nativeAdapters = { crashReporter, DateTimePicker, files, MapView, printer, shareLink, tokenStorage };
