import { useTranslation } from "react-i18next";

import Avatar from "../../../components/Avatar";
import CallButton from "../../../components/CallButton";
import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import { useFormatters } from "../../../hooks/useFormatters";

const LIVE_POSITION_AGE_MS = 60_000;

/** The agent of the order's active task. It renders nothing when there is none. */
export default function AgentCard({ order, tracking, currentTime }) {
  const { t } = useTranslation();
  const { formatDistance, formatTime } = useFormatters(order.timeZone);
  const { status, agentName, agentPhone } = order.task ?? {};

  if (!agentName || !["assigned", "picked"].includes(status)) return null;

  const positionDetails = tracking?.agent && [
    t("tracking.distance", { distance: formatDistance(tracking.distanceKm) }),
    currentTime - Date.parse(tracking.agent.at) > LIVE_POSITION_AGE_MS &&
      t("tracking.updatedAt", { time: formatTime(tracking.agent.at) }),
  ];

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={agentName} />}
        title={agentName}
        subtitle={positionDetails?.filter(Boolean).join(" · ")}
        trailing={<CallButton phone={agentPhone} />}
      />
    </RowGroup>
  );
}
