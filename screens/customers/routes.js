import CustomerScreen from "./CustomerScreen";
import CustomersScreen from "./CustomersScreen";
import RatingsScreen from "./RatingsScreen";

export const customerScreens = { Customers: CustomersScreen, Customer: CustomerScreen, Ratings: RatingsScreen };
