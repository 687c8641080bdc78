import { useTranslation } from "react-i18next";

import IconButton from "../../../components/IconButton";
import { useMemberAction } from "../../../hooks/useMembers";
import { showAlertSheet } from "../../../state/alertSheet";
import { useMembership } from "../../../state/store";

function getActionName(member, currentMemberId) {
  if (member.status === "invited") return "revoke";
  return member.id === currentMemberId ? "leave" : "remove";
}

export default function RemoveMemberButton({ member, onRemoved }) {
  const { t } = useTranslation("staff");
  const actionName = getActionName(member, useMembership().id);
  const removeMember = useMemberAction("removeMember");

  async function confirmRemoval() {
    const name = member.name || member.email;
    const isConfirmed = await showAlertSheet({
      title: t(`team.${actionName}Title`, { name }),
      message: t(`team.${actionName}Message`, { name }),
      confirmLabel: t(`team.${actionName}Confirm`),
      destructive: true,
    });
    if (isConfirmed) removeMember.mutate({ memberId: member.id }, { onSuccess: onRemoved });
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t(`team.${actionName}`)}
      disabled={removeMember.isPending}
      onPress={confirmRemoval}
    />
  );
}
