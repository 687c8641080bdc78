export const ENDED_TASK_STATUSES = ["delivered", "failed"];
// Dispatch ignores a position of this age.
const STALE_POSITION_AGE_MS = 5 * 60 * 1000;

export function isTaskActive(task) {
  return task.status === "assigned" || task.status === "picked";
}

export function isTaskLate(task, currentTime) {
  return Date.parse(task.dueAt) < currentTime;
}

export function isBeingPrepared(task) {
  return task.kind === "delivery" && task.orderStatus === "accepted";
}

/** Returns whether the next stop of an open task is the customer's address rather than the outlet. */
export function isHeadingToCustomer(task) {
  if (task.fulfillmentType === "visit") return true;
  return task.kind === "collection" ? task.status !== "picked" : task.status === "picked";
}

export function isPositionStale(position, currentTime) {
  return currentTime - Date.parse(position.at) >= STALE_POSITION_AGE_MS;
}
