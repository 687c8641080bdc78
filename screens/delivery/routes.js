import AddAgentScreen from "./AddAgentScreen";

export const deliveryScreens = { AddAgent: AddAgentScreen };
