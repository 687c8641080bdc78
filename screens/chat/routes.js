export const staffChatScreens = {};

export const customerChatScreens = {};
