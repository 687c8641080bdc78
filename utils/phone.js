import { openURL } from "expo-linking";

import { normalizeDigits } from "./numbers";

export function callPhone(phone) {
  return openURL(`tel:${normalizeDigits(phone).replace(/[^\d+]/g, "")}`);
}
