import { useApiMutation, useApiPages, useApiQuery } from "./useApi";
import { buildImageForm } from "./useImageUpload";
import { api } from "../api/client";
import { invalidateOperations } from "../api/queryClient";
import { useAdapters } from "../state/adapters";
import { useStore } from "../state/store";
import { playSuccessHaptic } from "../utils/haptics";
import { ENDED_TASK_STATUSES } from "../utils/tasks";

/** A branch is often named after its area, so it is shown with the store's name, as in "Corner Shop Islington". */
function addStoreName(outlet, store) {
  const isSelfExplanatory = store.mode === "multi" || outlet.name.includes(store.name);
  return isSelfExplanatory ? outlet : { ...outlet, name: `${store.name} ${outlet.name}` };
}

export function useAgentOverview(options) {
  const store = useStore();
  const select = (overview) => ({
    ...overview,
    tasks: overview.tasks.map((task) => ({ ...task, outlet: addStoreName(task.outlet, store) })),
  });
  return useApiQuery("getAgentOverview", { storeId: store.id }, { persist: true, select, ...options });
}

export function refreshAgentOverview() {
  return invalidateOperations(["getAgentOverview"]);
}

export function useTaskHistory() {
  return useApiPages("listTasks", { storeId: useStore().id, status: ENDED_TASK_STATUSES }, { persist: true });
}

function useTaskStep(request) {
  return useApiMutation({
    request,
    invalidates: ["listTasks"],
    onSuccess: () => {
      playSuccessHaptic();
      return refreshAgentOverview();
    },
  });
}

/** Returns the mutations with which an agent moves a task. `deliver` takes the picked photo, and `fail` a reason. */
export function useTaskSteps(taskId) {
  const { files } = useAdapters();
  const params = { storeId: useStore().id, id: taskId };
  return {
    pickUp: useTaskStep(() => api.pickUpTask(params)),
    deliver: useTaskStep(async (photo) => api.deliverTask(params, await buildImageForm(photo, files))),
    fail: useTaskStep((reason) => api.failTask(params, { reason })),
  };
}
