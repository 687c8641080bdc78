import AlertsScreen from "./AlertsScreen";
import ChatInboxScreen from "./ChatInboxScreen";
import CustomerChatScreen from "./CustomerChatScreen";
import StaffChatScreen from "./StaffChatScreen";

export const staffChatScreens = { Alerts: AlertsScreen, Chat: StaffChatScreen, ChatInbox: ChatInboxScreen };

export const customerChatScreens = { Chat: CustomerChatScreen };
