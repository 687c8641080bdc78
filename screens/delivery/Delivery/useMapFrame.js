import { useState } from "react";

import { calculateDistanceKm } from "../../../utils/distance";

const ALL_OUTLETS = "all";

/** Narrows the map's content to one outlet, its tasks, and the agents who are on them or within its delivery area. */
function selectOutletContent(outlet, { tasks, agents }) {
  const outletTasks = tasks.filter((task) => task.outletId === outlet.id);
  const isRelevant = (agent) =>
    outletTasks.some((task) => task.agentId === agent.id) ||
    calculateDistanceKm(agent.position, outlet) <= outlet.deliveryRadiusKm;
  return { outlets: [outlet], tasks: outletTasks, agents: agents.filter(isRelevant) };
}

/**
 * Decides what the map frames: one outlet at first, since the pins of several would overlap.
 * The frame follows pins that appear and disappear, until the user pans the map.
 */
export function useMapFrame(content) {
  const [request, setRequest] = useState({ outletId: null, count: 0 });
  const [frozenFitKey, setFrozenFitKey] = useState(null);

  const outlet =
    content.outlets.find(({ id }) => id === request.outletId) ??
    content.outlets.find(({ id }) => content.tasks.some((task) => task.outletId === id)) ??
    content.outlets[0];
  const { outlets, tasks, agents } =
    outlet && request.outletId !== ALL_OUTLETS ? selectOutletContent(outlet, content) : content;
  const fitKey = frozenFitKey ?? [request.count, ...[...outlets, ...tasks, ...agents].map(({ id }) => id)].join();

  function frameOutlet(outletId) {
    setRequest({ outletId, count: request.count + 1 });
    setFrozenFitKey(null);
  }

  return {
    frameOutlet,
    frameEverything: () => frameOutlet(ALL_OUTLETS),
    mapProps: {
      fitKey,
      framedPoints: [...outlets, ...tasks.map((task) => task.customer), ...agents.map((agent) => agent.position)],
      onPan: () => setFrozenFitKey(fitKey),
    },
  };
}
