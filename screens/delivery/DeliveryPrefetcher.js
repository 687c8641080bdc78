import { useAgents, useUnresolvedTasks } from "../../hooks/useAgents";
import { useSelectedOutletId } from "../../state/outlet";

/** Loads what the Delivery tab opens with. */
export default function DeliveryPrefetcher() {
  const outletId = useSelectedOutletId();
  useUnresolvedTasks(outletId);
  useAgents(outletId);
  return null;
}
