import * as Notifications from "expo-notifications";

const CHANNEL_ID = "tasks";
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

/** Local notifications. Nothing here uses a push service. */
export const notifier = {
  async requestPermission(channelName) {
    // Android shows its permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
  },

  async showNotification({ title, body }) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },
};
