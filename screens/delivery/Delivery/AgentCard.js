import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Avatar from "../../../components/Avatar";
import Icon from "../../../components/Icon";
import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import SwitchRow from "../../../components/SwitchRow";
import Text from "../../../components/Text";
import Touchable from "../../../components/Touchable";
import { useAgentAction } from "../../../hooks/useAgents";
import { useAgentStatusText } from "../../../hooks/useAgentStatusText";
import { useFormatters } from "../../../hooks/useFormatters";
import { layout, spacing } from "../../../theme";
import { getAgentName } from "../../../utils/tasks";

function Metric({ label, value, color }) {
  return (
    <View style={layout.fill}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="heading" color={color}>
        {value}
      </Text>
    </View>
  );
}

export default function AgentCard({ agent, onOpen }) {
  const { t } = useTranslation("staff");
  const { formatMoney } = useFormatters();
  const getStatusText = useAgentStatusText();
  const dutyChange = useAgentAction("setAgentDuty");
  const name = getAgentName(agent);
  const rowProps = { leading: <Avatar name={name} />, title: name, subtitle: getStatusText(agent) };

  if (agent.status === "invited") {
    return (
      <RowGroup>
        <ListRow {...rowProps} onPress={onOpen} />
      </RowGroup>
    );
  }

  return (
    <RowGroup>
      <SwitchRow
        {...rowProps}
        value={agent.onDuty}
        disabled={dutyChange.isPending}
        onChange={(onDuty) => dutyChange.mutate({ agentId: agent.id, onDuty })}
      />
      <Touchable onPress={onOpen} style={[layout.row, styles.metrics]}>
        <Metric label={t("agents.activeTasks")} value={agent.activeTaskCount} />
        <Metric
          label={t("agents.cashInHand")}
          value={formatMoney(agent.cashInHandMinor)}
          color={agent.cashInHandMinor > 0 ? "warning" : "text"}
        />
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Touchable>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  metrics: { paddingVertical: spacing.md },
});
