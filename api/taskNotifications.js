import { t } from "i18next";

import { useDutyStore } from "../state/duty";
import { isTaskActive } from "../utils/tasks";

function getWithdrawalKey(taskState) {
  if (!taskState) return "reassigned";
  if (!taskState.cancelled) return null;
  return taskState.returnRequired ? "cancelledAfterPickup" : "cancelled";
}

function listChanges(previousTasks, taskStates) {
  const findTask = (tasks, { id }) => tasks.find((task) => task.id === id);
  const newTasks = taskStates.filter((task) => isTaskActive(task) && !findTask(previousTasks, task));
  return [
    ...newTasks.map((task) => ({ task, key: "assigned" })),
    ...previousTasks.map((task) => ({ task, key: getWithdrawalKey(findTask(taskStates, task)) })),
  ].filter(({ key }) => key);
}

/**
 * Sounds one notification for each task that is new or withdrawn since the previous status of the store.
 *
 * @param {import("./schema").AgentStatus} status
 */
export async function notifyTaskChanges(notifier, storeId, { checkedAt, taskStates }) {
  const { snapshotsByStoreId } = useDutyStore.getState();
  const previousSnapshot = snapshotsByStoreId[storeId];
  if (previousSnapshot && Date.parse(previousSnapshot.checkedAt) >= Date.parse(checkedAt)) return;

  const snapshot = { checkedAt, activeTasks: taskStates.filter(isTaskActive) };
  useDutyStore.setState({ snapshotsByStoreId: { ...snapshotsByStoreId, [storeId]: snapshot } });
  if (!previousSnapshot) return;

  for (const { task, key } of listChanges(previousSnapshot.activeTasks, taskStates)) {
    const options = { ns: "staff", number: task.orderNumber, returnObjects: true };
    await notifier.showNotification(t(`agent.notifications.${key}`, options));
  }
}
