import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { catchDeviceErrors } from "./deviceErrors";

const DIRECTIONS_URL = Platform.select({
  ios: "https://maps.apple.com/?daddr=",
  default: "https://www.google.com/maps/dir/?api=1&destination=",
});

/** Opens the phone's maps app. An approximate pin marks only a locality's centre, so its address text is used. */
export const openDirections = catchDeviceErrors(({ lat, lon, address, approximate }) =>
  openURL(DIRECTIONS_URL + encodeURIComponent(approximate ? address : `${lat},${lon}`)),
);
