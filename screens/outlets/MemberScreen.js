import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import MemberCard from "./Member/MemberCard";
import RemoveMemberButton from "./Member/RemoveMemberButton";
import MemberAccessFields from "./MemberAccessFields";
import { listDefaultPermissions } from "./permissions";
import FormScreen from "../../components/form/FormScreen";
import QueryScreen from "../../components/QueryScreen";
import { useMember, useMemberAction } from "../../hooks/useMembers";
import { useStore } from "../../state/store";

function MemberForm({ member }) {
  const { t } = useTranslation("staff");
  const store = useStore();
  const updateMember = useMemberAction("updateMember");
  const { role, outletId } = member;
  const perms = role === "manager" ? member.perms : listDefaultPermissions(store);
  const form = useForm({ values: { role, outletId, perms } });

  return (
    <FormScreen
      title={t("team.member")}
      renderAction={(closeScreen) => <RemoveMemberButton member={member} onRemoved={closeScreen} />}
      form={form}
      mutation={updateMember}
      buildVariables={(values) => ({ ...values, memberId: member.id })}
    >
      <MemberCard member={member} />
      <MemberAccessFields control={form.control} roles={role === "agent" ? ["agent"] : ["manager", "admin"]} />
    </FormScreen>
  );
}

export default function MemberScreen({ route }) {
  const query = useMember(route.params.memberId);
  return query.data ? <MemberForm member={query.data} /> : <QueryScreen query={query} />;
}
