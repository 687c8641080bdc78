import { toast } from "sonner-native";

export const notifier = {
  requestPermission: async () => {},
  showNotification: async ({ title }) => toast.info(title),
};
