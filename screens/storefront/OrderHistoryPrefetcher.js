import { useCustomerOrders } from "../../hooks/useCustomerOrders";

/** Loads what the customer's Orders tab opens with. */
export default function OrderHistoryPrefetcher() {
  useCustomerOrders();
  return null;
}
