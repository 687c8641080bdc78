import ReportsScreen from "./ReportsScreen";

export const reportScreens = { Reports: ReportsScreen };
