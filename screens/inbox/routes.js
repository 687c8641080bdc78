import InboxScreen from "./InboxScreen";

export const inboxScreens = { Inbox: InboxScreen };
