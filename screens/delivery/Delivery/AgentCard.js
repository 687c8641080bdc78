import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Avatar from "../../../components/Avatar";
import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import Statistic from "../../../components/Statistic";
import SwitchTrack from "../../../components/SwitchTrack";
import Touchable from "../../../components/Touchable";
import { useAgentAction } from "../../../hooks/useAgents";
import { useAgentStatusText } from "../../../hooks/useAgentStatusText";
import { useFormatters } from "../../../hooks/useFormatters";
import { colors, layout, radii, spacing, tones } from "../../../theme";
import { getDisplayName } from "../../../utils/displayName";

function Metric({ tone, ...props }) {
  const { text, fill } = tones[tone];
  return <Statistic {...props} color={text} style={[styles.metric, { backgroundColor: colors[fill] }]} />;
}

function DutyAvatar({ name, onDuty }) {
  return (
    <View>
      <Avatar name={name} />
      <View style={[styles.dutyDot, { backgroundColor: onDuty ? colors.success : colors.inputBorder }]} />
    </View>
  );
}

export default function AgentCard({ agent, onOpen }) {
  const { t } = useTranslation("staff");
  const { formatMoney } = useFormatters();
  const getStatusText = useAgentStatusText();
  const dutyChange = useAgentAction("setAgentDuty");
  const name = getDisplayName(agent);
  const rowProps = {
    leading: <DutyAvatar name={name} onDuty={agent.onDuty} />,
    title: name,
    subtitle: getStatusText(agent),
    onPress: onOpen,
  };

  if (agent.status === "invited") {
    return (
      <RowGroup>
        <ListRow {...rowProps} />
      </RowGroup>
    );
  }

  return (
    <Card>
      <View style={layout.row}>
        <ListRow unpadded {...rowProps} trailing={false} style={layout.fill} />
        <Touchable
          role="switch"
          aria-label={t("agents.dutySwitch", { name })}
          aria-checked={agent.onDuty}
          disabled={dutyChange.isPending}
          hitSlop={spacing.sm}
          onPress={() => dutyChange.mutate({ agentId: agent.id, onDuty: !agent.onDuty })}
        >
          <SwitchTrack value={agent.onDuty} />
        </Touchable>
      </View>
      <Touchable onPress={onOpen} style={layout.tightRow}>
        <View style={[layout.wrappingRow, layout.fill]}>
          <Metric
            label={t("agents.activeTasks")}
            value={agent.activeTaskCount}
            tone={agent.activeTaskCount > 0 ? "primary" : "neutral"}
          />
          <Metric
            label={t("agents.cashInHand")}
            value={formatMoney(agent.cashInHandMinor)}
            tone={agent.cashInHandMinor > 0 ? "warning" : "neutral"}
          />
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1, minWidth: "45%", paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.tile },
  dutyDot: {
    position: "absolute",
    end: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
  },
});
