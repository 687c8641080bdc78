import SwitchRow from "./SwitchRow";
import { useOutletAction, useOutletStatus } from "../hooks/useOutlets";

/** A switch that is on while `outlet` takes orders. */
export default function OutletPauseSwitch({ outlet, title }) {
  const { tone, description } = useOutletStatus(outlet);
  const setPaused = useOutletAction("setOutletPaused");
  const isPaused = setPaused.isPending ? setPaused.variables.paused : outlet.paused;

  return (
    <SwitchRow
      icon="storefront-outline"
      tone={tone}
      title={title}
      subtitle={description}
      value={!isPaused}
      disabled={setPaused.isPending}
      onChange={(isTakingOrders) => setPaused.mutate({ outletId: outlet.id, paused: !isTakingOrders })}
    />
  );
}
