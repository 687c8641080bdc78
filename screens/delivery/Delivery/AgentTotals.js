import { useTranslation } from "react-i18next";

import IntroCard from "../../../components/IntroCard";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStore } from "../../../state/store";

export default function AgentTotals({ agents }) {
  const { t } = useTranslation("staff");
  const { fulfillmentType } = useStore();
  const { formatMoney } = useFormatters();
  const onDutyCount = agents.filter((agent) => agent.onDuty).length;
  const sumField = (name) => agents.reduce((total, agent) => total + agent[name], 0);
  const details = [
    t("agents.taskCount", { count: sumField("activeTaskCount") }),
    t("agents.cashAmount", { amount: formatMoney(sumField("cashInHandMinor")) }),
  ];

  return (
    <IntroCard
      illustration={fulfillmentType === "visit" ? "team" : "delivery"}
      title={t("agents.onDutySummary", { onDutyCount, agentCount: agents.length })}
      message={details.join(" · ")}
    />
  );
}
