import { useTranslation } from "react-i18next";

import { useCurrentTime } from "./useCurrentTime";
import { formatTimeAgo } from "../utils/elapsedTime";

/** Returns a function from an agent to a line such as "On duty · seen 2 min ago". */
export function useAgentStatusText() {
  const { t } = useTranslation("staff");
  const currentTime = useCurrentTime();

  return ({ status, onDuty, permissionGranted, position }) => {
    if (status === "invited") return t("agents.invited");
    if (!onDuty) return t(permissionGranted ? "agents.offDuty" : "agents.locationOff");
    if (!position) return t("agents.awaitingPosition");
    return t("agents.lastSeen", { age: formatTimeAgo(t, position.at, currentTime) });
  };
}
