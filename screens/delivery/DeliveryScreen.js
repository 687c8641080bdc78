import { useState } from "react";

import AgentList from "./Delivery/AgentList";
import AgentSheet from "./Delivery/AgentSheet";
import DeliveryMap from "./Delivery/DeliveryMap";
import { useDeliveryEvents } from "./Delivery/useDeliveryEvents";
import ViewChips from "./Delivery/ViewChips";
import { useAgents } from "../../hooks/useAgents";
import { useSelectedOutletId } from "../../state/outlet";

export default function DeliveryScreen() {
  const [viewName, setViewName] = useState("map");
  const [agentSheet, setAgentSheet] = useState({ agentId: null, visible: false });
  const agentsQuery = useAgents(useSelectedOutletId());
  const ActiveView = viewName === "map" ? DeliveryMap : AgentList;
  const selectedAgent = agentsQuery.data?.find((agent) => agent.id === agentSheet.agentId);
  useDeliveryEvents(agentsQuery.data);

  return (
    <>
      <ActiveView
        agentsQuery={agentsQuery}
        chips={<ViewChips viewName={viewName} agentCount={agentsQuery.data?.length} onChange={setViewName} />}
        onOpenAgent={(agentId) => setAgentSheet({ agentId, visible: true })}
      />
      {selectedAgent && (
        <AgentSheet
          agent={selectedAgent}
          visible={agentSheet.visible}
          onClose={() => setAgentSheet({ ...agentSheet, visible: false })}
        />
      )}
    </>
  );
}
