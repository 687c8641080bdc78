import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import Sheet from "../../../components/Sheet";
import Text from "../../../components/Text";
import { useAgentAction } from "../../../hooks/useAgents";
import { useAgentStatusText } from "../../../hooks/useAgentStatusText";
import { useFormatters } from "../../../hooks/useFormatters";
import { useMemberAction } from "../../../hooks/useMembers";
import { showAlertSheet } from "../../../state/alertSheet";
import { useMembership, useStore } from "../../../state/store";
import { getDisplayName } from "../../../utils/displayName";
import { callPhone } from "../../../utils/phone";

export default function AgentSheet({ agent, visible, onClose }) {
  const { t } = useTranslation("staff");
  const { formatMoney } = useFormatters();
  const store = useStore();
  const membership = useMembership();
  const getStatusText = useAgentStatusText();
  const handover = useAgentAction("confirmCashHandover");
  const invite = useMemberAction("resendInvite");
  const removal = useMemberAction("removeMember");
  const name = getDisplayName(agent);
  const amount = formatMoney(agent.cashInHandMinor);
  const canManageMember = membership.role === "admin" || membership.outletId === agent.outletId;
  const canTakeCash = canManageMember || store.mode === "single";

  async function confirmHandover() {
    onClose();
    const alert = t("agents.handoverAlert", { name, amount, returnObjects: true });
    if (!(await showAlertSheet({ ...alert, illustration: "cash" }))) return;
    handover.mutate(
      { agentId: agent.id, amountMinor: agent.cashInHandMinor },
      { onSuccess: () => toast.success(t("agents.handoverConfirmed", { amount })) },
    );
  }

  function resendInvite() {
    onClose();
    invite.mutate({ memberId: agent.id }, { onSuccess: () => toast.success(t("agents.inviteSent")) });
  }

  async function removeAgent() {
    onClose();
    const alert = t("agents.removeAlert", { name, returnObjects: true });
    if (await showAlertSheet({ ...alert, destructive: true })) removal.mutate({ memberId: agent.id });
  }

  return (
    <Sheet visible={visible} title={name} onClose={onClose}>
      <Text color="textMuted" align="center">
        {`${getStatusText(agent)}\n${agent.email}`}
      </Text>
      <RowGroup>
        {agent.phone ? (
          <ListRow
            icon="call-outline"
            title={t("common.call")}
            subtitle={agent.phone}
            onPress={() => callPhone(agent.phone)}
          />
        ) : null}
        {canTakeCash && agent.cashInHandMinor > 0 && (
          <ListRow
            icon="cash-outline"
            tone="warning"
            title={t("agents.confirmHandover")}
            subtitle={t("agents.cashAmount", { amount })}
            onPress={confirmHandover}
          />
        )}
        {canManageMember && agent.status === "invited" && (
          <ListRow icon="mail-outline" title={t("agents.resendInvite")} onPress={resendInvite} />
        )}
        {canManageMember && (
          <ListRow icon="person-remove-outline" tone="danger" title={t("agents.remove")} onPress={removeAgent} />
        )}
      </RowGroup>
    </Sheet>
  );
}
