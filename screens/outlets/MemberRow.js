import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Avatar from "../../components/Avatar";
import Badge from "../../components/Badge";
import ListRow from "../../components/ListRow";
import { useOutlet } from "../../hooks/useOutlets";
import { useMembership } from "../../state/store";
import { getDisplayName } from "../../utils/displayName";

export default function MemberRow({ member }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const isCurrentUser = useMembership().id === member.id;
  const { data: outlet } = useOutlet(member.outletId);
  const name = getDisplayName(member);
  const details = [t(`team.roles.${member.role}`), member.outletId ? outlet?.name : t("team.wholeStore")];

  function renderBadge() {
    if (member.status === "invited") return <Badge tone="warning" label={t("team.invited")} />;
    return isCurrentUser ? <Badge tone="primary" label={t("team.you")} /> : undefined;
  }

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={details.filter(Boolean).join(" · ")}
      trailing={renderBadge()}
      onPress={() => navigation.navigate("Member", { memberId: member.id })}
    />
  );
}
