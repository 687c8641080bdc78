import { t } from "i18next";
import { toast } from "sonner-native";

/** Wraps `action`, which opens a picker, the share sheet or another app, so that a rejection shows a toast. */
export function catchDeviceErrors(action) {
  return async (...actionArguments) => {
    try {
      return await action(...actionArguments);
    } catch {
      toast.error(t("errors.unknown"), { id: "unknown" });
    }
  };
}
