import { useTranslation } from "react-i18next";

import AgentHeader from "./Tasks/AgentHeader";
import DutyCard from "./Tasks/DutyCard";
import LaterStops from "./Tasks/LaterStops";
import NextStopCard from "./Tasks/NextStopCard";
import ReturnNotices from "./Tasks/ReturnNotices";
import EmptyState from "../../components/EmptyState";
import OfflineBanner from "../../components/OfflineBanner";
import QueryFallback from "../../components/QueryFallback";
import Screen from "../../components/Screen";
import SectionHeader from "../../components/SectionHeader";
import Skeleton from "../../components/Skeleton";
import { SkeletonHeading, SkeletonPicture, SkeletonRows } from "../../components/SkeletonShapes";
import { useAgentOverview } from "../../hooks/useAgentTasks";
import { useDutySwitch } from "../../hooks/useDuty";

/** Returns the route's stops, each with its `task` and the `contact` to go to. */
function listStops({ stops, tasks }) {
  return stops.map((stop) => {
    const task = tasks.find(({ id }) => id === stop.taskId);
    return { ...stop, task, contact: stop.atCustomer ? task.customer : task.outlet };
  });
}

function Route({ overview, onStartDuty }) {
  const { t } = useTranslation("staff");
  const stops = listStops(overview);

  if (stops.length > 0) {
    return (
      <>
        <SectionHeader title={t("agent.nextStop")} />
        <NextStopCard stop={stops[0]} position={overview.position} />
        {stops.length > 1 && <LaterStops stops={stops} />}
      </>
    );
  }
  if (overview.onDuty) {
    return <EmptyState illustration="bell" title={t("agent.waitingTitle")} message={t("agent.waitingMessage")} />;
  }
  return (
    <EmptyState
      illustration="delivery"
      title={t("agent.offDutyTitle")}
      message={t("agent.offDutyMessage")}
      actionLabel={t("agent.goOnDuty")}
      onAction={onStartDuty}
    />
  );
}

export default function TasksScreen() {
  const query = useAgentOverview();
  const dutySwitch = useDutySwitch();
  const overview = query.data;

  if (!overview) {
    return (
      <Screen avoidsKeyboard={false} header={<AgentHeader />}>
        <QueryFallback
          query={query}
          skeleton={
            <Skeleton>
              <SkeletonRows count={1} />
              <SkeletonHeading />
              <SkeletonPicture height={280} />
              <SkeletonHeading />
              <SkeletonRows count={2} />
            </Skeleton>
          }
        />
      </Screen>
    );
  }

  return (
    <Screen
      avoidsKeyboard={false}
      header={<AgentHeader overview={overview} card={<DutyCard overview={overview} {...dutySwitch} />} />}
    >
      <OfflineBanner query={query} />
      <ReturnNotices taskStates={overview.taskStates} />
      <Route overview={overview} onStartDuty={() => dutySwitch.setDuty(true)} />
    </Screen>
  );
}
