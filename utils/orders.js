export const OPEN_STATUSES = ["placed", "accepted", "ready", "out_for_delivery"];
export const ENDED_STATUSES = ["rejected", "cancelled"];

export function isAwaitingPayment(order) {
  return order.paymentMethod === "card" && order.paymentState === "pending";
}

export function isAwaitingAnswer(order) {
  return order.status === "placed" && !isAwaitingPayment(order);
}

export function isOrderLate(order, currentTime) {
  return (
    OPEN_STATUSES.includes(order.status) && !isAwaitingPayment(order) && Date.parse(order.promisedAt) < currentTime
  );
}

/** Returns whether the customer of a round trip has handed over their items. */
export function isCollected({ status, task }) {
  if (status === "placed") return false;
  return task.kind === "delivery" || ["picked", "delivered"].includes(task.status);
}

/** Returns the route that opens once the customer has placed an order. */
export function buildOrderRoute({ id: orderId, customerActions }) {
  return customerActions.includes("pay")
    ? { name: "Payment", params: { orderId, startImmediately: true } }
    : { name: "OrderTracking", params: { orderId } };
}
