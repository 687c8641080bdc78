import { setStringAsync } from "expo-clipboard";
import { toast } from "sonner-native";

export async function copyToClipboard(text, successMessage) {
  await setStringAsync(text);
  toast.success(successMessage);
}
