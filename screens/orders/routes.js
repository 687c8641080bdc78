import EditOrderLinesScreen from "./EditOrderLinesScreen";
import OrderDetailScreen from "./OrderDetailScreen";
import ScheduleScreen from "./ScheduleScreen";

export const orderScreens = {
  OrderDetail: OrderDetailScreen,
  EditOrderLines: EditOrderLinesScreen,
  Schedule: ScheduleScreen,
};
