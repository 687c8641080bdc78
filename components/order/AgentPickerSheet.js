import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAgents, useAssignAgent } from "../../hooks/useAgents";
import { useAgentStatusText } from "../../hooks/useAgentStatusText";
import { useFormatters } from "../../hooks/useFormatters";
import { getDisplayName } from "../../utils/displayName";
import { calculateDistanceKm } from "../../utils/distance";
import Avatar from "../Avatar";
import Badge from "../Badge";
import EmptyState from "../EmptyState";
import ListRow from "../ListRow";
import QueryFallback from "../QueryFallback";
import RowsSkeleton from "../RowsSkeleton";
import Sheet from "../Sheet";
import Spinner from "../Spinner";

/** Returns the active agents with their `distanceKm`, nearest first. Those without a position come last. */
function rankAgents(agents, pickupPoint) {
  return agents
    .filter((agent) => agent.status === "active")
    .map((agent) => ({
      ...agent,
      distanceKm: agent.position && pickupPoint ? calculateDistanceKm(agent.position, pickupPoint) : null,
    }))
    .sort((first, second) => (first.distanceKm ?? Number.MAX_VALUE) - (second.distanceKm ?? Number.MAX_VALUE));
}

function AgentChoices({ task, outletId, pickupPoint, onClose }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const getStatusText = useAgentStatusText();
  const query = useAgents(outletId);
  const assignment = useAssignAgent();

  function openAgentEditor() {
    onClose();
    navigation.navigate("AddAgent");
  }

  function renderTrailing(agent) {
    if (assignment.isPending && assignment.variables.agentId === agent.id) {
      return <Spinner />;
    }
    if (agent.id === task.agentId) return <Badge tone="info" label={t("delivery.status.assigned")} />;
    if (agent.activeTaskCount === 0)
      return <Badge tone={agent.onDuty ? "success" : "neutral"} label={t("agents.free")} />;
    return <Badge label={t("agents.taskCount", { count: agent.activeTaskCount })} />;
  }

  if (!query.data) return <QueryFallback query={query} skeleton={<RowsSkeleton count={2} />} />;

  const agents = rankAgents(query.data, pickupPoint);
  if (agents.length === 0) {
    return (
      <EmptyState
        illustration="team"
        title={t("agents.emptyTitle")}
        message={t("agents.pickerEmptyMessage")}
        actionLabel={t("agents.add")}
        actionIcon="add"
        onAction={openAgentEditor}
      />
    );
  }

  return (
    <View>
      {agents.map((agent) => (
        <ListRow
          key={agent.id}
          leading={<Avatar name={getDisplayName(agent)} />}
          title={getDisplayName(agent)}
          subtitle={[agent.distanceKm !== null && formatDistance(agent.distanceKm), getStatusText(agent)]
            .filter(Boolean)
            .join(" · ")}
          trailing={renderTrailing(agent)}
          disabled={assignment.isPending}
          onPress={() => assignment.mutate({ orderId: task.orderId, agentId: agent.id }, { onSuccess: onClose })}
        />
      ))}
    </View>
  );
}

/** Assigns `task` to one of the agents of `outletId`, who are listed by their distance to `pickupPoint`. */
export default function AgentPickerSheet({ visible, onClose, ...props }) {
  const { t } = useTranslation("staff");
  return (
    <Sheet visible={visible} title={t("delivery.chooseAgent")} onClose={onClose}>
      <AgentChoices onClose={onClose} {...props} />
    </Sheet>
  );
}
