import { invalidateOperations, queryClient } from "../../../api/queryClient";
import { useLiveEvent } from "../../../hooks/useLiveEvents";

function updateCachedItems(operationId, updateItems) {
  queryClient.setQueriesData(
    { queryKey: [operationId] },
    (page) => page && { ...page, items: updateItems(page.items) },
  );
}

/** Adds `points` to a trail in capture order. An upload can repeat points, or deliver them late. */
function mergePoints(trailPoints, points) {
  const pointsByTime = new Map([...trailPoints, ...points].map((point) => [Date.parse(point.at), point]));
  return [...pointsByTime].sort(([firstTime], [secondTime]) => firstTime - secondTime).map(([, point]) => point);
}

function applyAgentLocation({ agentId, points, lat, lon, at }) {
  updateCachedItems("listAgents", (agents) =>
    agents.map((agent) => (agent.id === agentId && agent.onDuty ? { ...agent, position: { lat, lon, at } } : agent)),
  );
  updateCachedItems("listAgentTrails", (trails) => {
    const trailPoints = trails.find((trail) => trail.agentId === agentId)?.points ?? [];
    return [
      ...trails.filter((trail) => trail.agentId !== agentId),
      { agentId, points: mergePoints(trailPoints, points) },
    ];
  });
}

function applyTaskEta({ id, etaMin }) {
  const updatePage = (page) => ({
    ...page,
    items: page.items.map((task) => (task.id === id ? { ...task, etaMin } : task)),
  });
  queryClient.setQueriesData(
    { queryKey: ["listTasks"] },
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
}

/** Keeps the Delivery tab live. Positions and ETAs change every few seconds, so they update the cache in place. */
export function useDeliveryEvents(agents) {
  useLiveEvent("agent.location", (location) => {
    applyAgentLocation(location);
    // The first position of a duty can overtake the refetch that the start of that duty caused.
    const isFirstPosition = agents?.some((agent) => agent.id === location.agentId && !agent.position);
    if (isFirstPosition) invalidateOperations(["listAgents"]);
  });
  useLiveEvent("task.updated", applyTaskEta);
  useLiveEvent("agent.updated", () => invalidateOperations(["listAgents"]));
  useLiveEvent("order.updated", (order) => order.task && invalidateOperations(["listTasks", "listAgents"]));
}
