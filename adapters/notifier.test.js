import * as Notifications from "expo-notifications";

import { notifier } from "./notifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: "high" },
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

it("creates a high-importance channel", async () => {
  await notifier.requestPermission("Tasks");

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith("tasks", {
    name: "Tasks",
    importance: "high",
  });
});

it("asks for permission", async () => {
  await notifier.requestPermission("Tasks");

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
});

it("shows a notification at once, with sound", async () => {
  await notifier.showNotification({ title: "New task", body: "Order #1001" });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: "New task", body: "Order #1001", sound: true },
    trigger: { channelId: "tasks" },
  });
});
