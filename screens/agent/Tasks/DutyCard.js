import { useTranslation } from "react-i18next";

import RowGroup from "../../../components/RowGroup";
import SwitchRow from "../../../components/SwitchRow";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { showAlertSheet } from "../../../state/alertSheet";
import { shadows } from "../../../theme";
import { isPositionStale } from "../../../utils/tasks";

function getAppearance({ onDuty, position }, isOnline, currentTime) {
  if (!onDuty) return { icon: "moon-outline", tone: "neutral", hintKey: "offHint" };
  if (!isOnline) return { icon: "cloud-offline-outline", tone: "warning", hintKey: "queueing" };
  if (!position || isPositionStale(position, currentTime)) {
    return { icon: "locate-outline", tone: "warning", hintKey: "locating" };
  }
  return { icon: "radio-outline", tone: "success", hintKey: "sharing" };
}

export default function DutyCard({ overview, setDuty, isPending }) {
  const { t } = useTranslation("staff");
  const { icon, tone, hintKey } = getAppearance(overview, useIsOnline(), useCurrentTime());

  async function changeDuty(onDuty) {
    const needsConfirmation = !onDuty && overview.tasks.length > 0;
    if (needsConfirmation && !(await showAlertSheet(t("agent.duty.endAlert", { returnObjects: true })))) return;
    setDuty(onDuty);
  }

  return (
    <RowGroup style={shadows.raised}>
      <SwitchRow
        icon={icon}
        tone={tone}
        title={t(overview.onDuty ? "agent.duty.on" : "agent.duty.off")}
        subtitle={t(`agent.duty.${hintKey}`)}
        value={overview.onDuty}
        disabled={isPending}
        onChange={changeDuty}
      />
    </RowGroup>
  );
}
