import { openURL } from "expo-linking";
import { toast } from "sonner-native";

import { normalizeDigits } from "./numbers";

/** Opens the dialler, or shows `phone` on a device that has none, such as a tablet. */
export function callPhone(phone) {
  return openURL(`tel:${normalizeDigits(phone).replace(/[^\d+]/g, "")}`).catch(() => toast.info(phone));
}
