import { createPersistedStore } from "./persistence";

export const INITIAL_DUTY_STATE = {
  /** The store that this phone reports its location to, or null while it is not tracking. */
  trackedStoreId: null,
  /** The latest `{checkedAt, activeTasks}` of each store, from which new and withdrawn tasks are detected. */
  snapshotsByStoreId: {},
  /** The failed tasks whose goods the agent has confirmed as brought back. */
  returnedTaskIds: [],
};

const MAX_RETURNED_TASK_COUNT = 50;

/** An agent's state on this phone. It is persisted, because background tasks can start without the app. */
export const useDutyStore = createPersistedStore("duty", INITIAL_DUTY_STATE);

export function markTaskReturned(taskId) {
  useDutyStore.setState(({ returnedTaskIds }) => ({
    returnedTaskIds: [taskId, ...returnedTaskIds].slice(0, MAX_RETURNED_TASK_COUNT),
  }));
}
