import { useState } from "react";
import { useTranslation } from "react-i18next";

import CashCard from "./TaskDetail/CashCard";
import DestinationCard from "./TaskDetail/DestinationCard";
import ItemsCard from "./TaskDetail/ItemsCard";
import ProofPicker from "./TaskDetail/ProofPicker";
import TaskOutcome from "./TaskDetail/TaskOutcome";
import Button from "../../components/Button";
import Notice from "../../components/Notice";
import OfflineBanner from "../../components/OfflineBanner";
import QueryScreen from "../../components/QueryScreen";
import ReasonSheet from "../../components/ReasonSheet";
import Screen from "../../components/Screen";
import { SkeletonPicture, SkeletonRows } from "../../components/SkeletonShapes";
import { useAgentOverview, useTaskSteps } from "../../hooks/useAgentTasks";
import { useFormatters } from "../../hooks/useFormatters";
import { useIsOnline } from "../../hooks/useIsOnline";
import { isBeingPrepared } from "../../utils/tasks";

function ActiveTask({ task, query }) {
  const { t } = useTranslation("staff");
  const isOnline = useIsOnline();
  const { formatSlot, formatTime } = useFormatters(task.timeZone);
  const { pickUp, deliver, fail } = useTaskSteps(task.id);
  const [photo, setPhoto] = useState(null);
  const [isFailSheetOpen, setIsFailSheetOpen] = useState(false);
  const context = task.kind;
  const isPicked = task.status === "picked";
  const progress = isPicked
    ? t("agent.pickedAt", { time: formatTime(task.pickedAt), context })
    : t("delivery.status.assigned");
  const deadline = task.slotStart
    ? formatSlot(task.slotStart, task.dueAt)
    : t("agent.dueBy", { time: formatTime(task.dueAt) });

  return (
    <Screen
      avoidsKeyboard={false}
      title={t(isPicked ? "agent.stop.dropoff" : "agent.stop.pickup", { number: task.orderNumber, context })}
      subtitle={`${progress} · ${deadline}`}
      footer={
        <Button
          label={t(isPicked ? "agent.steps.deliver" : "agent.steps.pickUp", { context })}
          disabled={isPicked ? !photo : !task.actions.includes("pickup")}
          dimmed={!isOnline}
          loading={pickUp.isPending || deliver.isPending}
          onPress={() => (isPicked ? deliver.mutate(photo) : pickUp.mutate())}
        />
      }
    >
      <OfflineBanner query={query} />
      {isBeingPrepared(task) && <Notice tone="info" icon="time-outline" message={t("agent.notReady")} />}
      <DestinationCard task={task} position={query.data.position} />
      {task.kind === "delivery" && <CashCard amountMinor={task.cashDueMinor} dueNow={isPicked} />}
      <ItemsCard key={task.status} task={task} initiallyExpanded={!isPicked} />
      {isPicked && <ProofPicker photo={photo} context={context} onChange={setPhoto} />}
      {task.actions.includes("fail") && (
        <Button
          variant="dangerLink"
          label={t("agent.steps.fail", { context })}
          onPress={() => setIsFailSheetOpen(true)}
        />
      )}
      <ReasonSheet
        visible={isFailSheetOpen}
        {...t("agent.failSheet", { returnObjects: true })}
        loading={fail.isPending}
        onSubmit={fail.mutate}
        onClose={() => setIsFailSheetOpen(false)}
      />
    </Screen>
  );
}

export default function TaskDetailScreen({ route }) {
  const { t } = useTranslation("staff");
  const query = useAgentOverview();
  const hasTaskId = ({ id }) => id === route.params.taskId;
  const task = query.data?.tasks.find(hasTaskId);

  if (task) return <ActiveTask task={task} query={query} />;
  if (!query.data) {
    return (
      <QueryScreen query={query} title={t("agent.taskTitle")}>
        <SkeletonRows count={2} />
        <SkeletonPicture height={88} />
        <SkeletonRows count={1} />
      </QueryScreen>
    );
  }
  return (
    <Screen avoidsKeyboard={false}>
      <TaskOutcome taskState={query.data.taskStates.find(hasTaskId)} />
    </Screen>
  );
}
