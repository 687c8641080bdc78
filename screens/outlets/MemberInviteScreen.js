import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import MemberAccessFields from "./MemberAccessFields";
import { listDefaultPermissions } from "./permissions";
import Card from "../../components/Card";
import FormScreen from "../../components/form/FormScreen";
import FormTextField from "../../components/form/FormTextField";
import IntroCard from "../../components/IntroCard";
import { useMemberAction } from "../../hooks/useMembers";
import { useOutlets } from "../../hooks/useOutlets";
import { useStore } from "../../state/store";

export default function MemberInviteScreen({ route }) {
  const { t } = useTranslation("staff");
  const store = useStore();
  const { data: outlets } = useOutlets();
  const inviteMember = useMemberAction("inviteMember");
  const onlyOutletId = outlets?.length === 1 ? outlets[0].id : null;
  const form = useForm({
    defaultValues: {
      email: "",
      name: "",
      role: "manager",
      outletId: route.params?.outletId ?? onlyOutletId,
      perms: listDefaultPermissions(store),
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={t("team.invite")}
      submitLabel={t("team.sendInvite")}
      successMessage={t("team.inviteSent")}
      form={form}
      mutation={inviteMember}
    >
      <IntroCard illustration="mail" title={t("agents.inviteTitle")} message={t("team.emailHint")} />
      <Card>
        <FormTextField
          control={control}
          name="email"
          type="email"
          label={t("auth.email")}
          autoComplete="off"
          required
        />
        <FormTextField control={control} name="name" label={t("team.optionalName")} autoCapitalize="words" />
      </Card>
      <MemberAccessFields control={control} roles={["manager", "agent", "admin"]} />
    </FormScreen>
  );
}
