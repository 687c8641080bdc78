import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AgentPickerSheet from "./AgentPickerSheet";
import DispatchCard from "./DispatchCard";
import ProofPhoto from "./ProofPhoto";
import { useFormatters } from "../../hooks/useFormatters";
import { useOutlets } from "../../hooks/useOutlets";
import { layout } from "../../theme";
import { isHeadingToCustomer } from "../../utils/tasks";
import Avatar from "../Avatar";
import CallButton from "../CallButton";
import Card from "../Card";
import IconButton from "../IconButton";
import ListRow from "../ListRow";

function AssignedAgentCard({ order, task, pickupPoint }) {
  const { t } = useTranslation("staff");
  const { formatDayAndTime } = useFormatters(order.timeZone);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const agentName = task.agentName || t("agents.unnamed");
  const subtitleParts = [
    t(`delivery.progress.${task.status}`, { context: task.kind }),
    task.completedAt && formatDayAndTime(task.completedAt),
  ];

  return (
    <Card>
      <ListRow
        leading={<Avatar name={agentName} />}
        title={agentName}
        subtitle={subtitleParts.filter(Boolean).join(" · ")}
        trailing={
          <View style={layout.tightRow}>
            <CallButton phone={task.agentPhone} label={t("agents.call", { name: agentName })} />
            {order.staffActions.includes("assign") && (
              <IconButton
                variant="tint"
                icon="swap-horizontal"
                label={t("delivery.reassign")}
                onPress={() => setIsPickerOpen(true)}
              />
            )}
          </View>
        }
        unpadded
      />
      {task.proofPhotoUrl && (
        <ProofPhoto url={task.proofPhotoUrl} label={t("agent.proof.title", { context: task.kind })} />
      )}
      <AgentPickerSheet
        visible={isPickerOpen}
        task={task}
        outletId={order.outletId}
        pickupPoint={pickupPoint}
        onClose={() => setIsPickerOpen(false)}
      />
    </Card>
  );
}

/** The agent of an order's current task, with the controls to assign, dispatch or reassign it. */
export default function AgentAssignment({ order }) {
  const { t } = useTranslation("staff");
  const { data: outlets } = useOutlets();

  if (!order.task) return null;

  const task = { ...order.task, fulfillmentType: order.fulfillmentType };
  const pickupPoint = isHeadingToCustomer(task)
    ? { lat: order.addressLat, lon: order.addressLon }
    : outlets?.find((outlet) => outlet.id === order.outletId);

  if (task.agentId) return <AssignedAgentCard order={order} task={task} pickupPoint={pickupPoint} />;
  if (!order.staffActions.includes("assign")) return null;
  return (
    <DispatchCard
      task={task}
      outletId={order.outletId}
      pickupPoint={pickupPoint}
      urgent={order.status !== "accepted"}
      title={t("delivery.noAgentYet", { context: task.kind })}
      subtitle={t("delivery.noAgentHint")}
    />
  );
}
