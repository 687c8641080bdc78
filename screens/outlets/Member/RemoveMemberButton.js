import { useTranslation } from "react-i18next";

import DeleteButton from "../../../components/DeleteButton";
import { useMemberAction } from "../../../hooks/useMembers";
import { useMembership } from "../../../state/store";
import { getDisplayName } from "../../../utils/displayName";

function getActionName(member, currentMemberId) {
  if (member.status === "invited") return "revoke";
  return member.id === currentMemberId ? "leave" : "remove";
}

export default function RemoveMemberButton({ member, onRemoved }) {
  const { t } = useTranslation("staff");
  const actionName = getActionName(member, useMembership().id);
  const removeMember = useMemberAction("removeMember");
  const name = getDisplayName(member);

  return (
    <DeleteButton
      label={t(`team.${actionName}`)}
      question={t(`team.${actionName}Title`, { name })}
      message={t(`team.${actionName}Message`, { name })}
      confirmLabel={t(`team.${actionName}Confirm`)}
      disabled={removeMember.isPending}
      onConfirm={() => removeMember.mutate({ memberId: member.id }, { onSuccess: onRemoved })}
    />
  );
}
