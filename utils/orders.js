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
