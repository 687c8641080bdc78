import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import MemberCard from "./Member/MemberCard";
import RemoveMemberButton from "./Member/RemoveMemberButton";
import MemberAccessFields from "./MemberAccessFields";
import { listDefaultPermissions } from "./permissions";
import FormScreen from "../../components/form/FormScreen";
import QueryScreen from "../../components/QueryScreen";
import { SkeletonFields, SkeletonHeading, SkeletonPicture, SkeletonRows } from "../../components/SkeletonShapes";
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
  const { t } = useTranslation("staff");
  const query = useMember(route.params.memberId);

  if (query.data) return <MemberForm member={query.data} />;
  return (
    <QueryScreen query={query} title={t("team.member")}>
      <SkeletonRows count={1} />
      <SkeletonHeading />
      <SkeletonPicture height={94} />
      <SkeletonFields count={1} />
      <SkeletonHeading />
      <SkeletonRows count={2} />
    </QueryScreen>
  );
}
