import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Card from "../../components/Card";
import FormScreen from "../../components/form/FormScreen";
import FormSelectField from "../../components/form/FormSelectField";
import FormTextField from "../../components/form/FormTextField";
import IntroCard from "../../components/IntroCard";
import { useMemberAction } from "../../hooks/useMembers";
import { useOutlets } from "../../hooks/useOutlets";
import { useSelectedOutletId } from "../../state/outlet";
import { useStore } from "../../state/store";

export default function AddAgentScreen() {
  const { t } = useTranslation("staff");
  const { fulfillmentType } = useStore();
  const { data: outlets = [] } = useOutlets();
  const outletId = useSelectedOutletId() ?? null;
  const form = useForm({ defaultValues: { role: "agent", name: "", email: "", phone: "", outletId } });
  const invite = useMemberAction("inviteMember");
  const { control } = form;

  return (
    <FormScreen
      title={t("agents.add")}
      form={form}
      mutation={invite}
      submitLabel={t("agents.sendInvite")}
      successMessage={t("agents.inviteSent")}
    >
      <IntroCard
        illustration={fulfillmentType === "visit" ? "team" : "delivery"}
        title={t("agents.inviteTitle")}
        message={t("agents.inviteHint")}
      />
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t("common.name")}
          required
          maxLength={120}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="email"
          type="email"
          label={t("auth.email")}
          required
          autoComplete="off"
        />
        <FormTextField
          control={control}
          name="phone"
          type="phone"
          label={t("common.phone")}
          hint={t("agents.phoneHint")}
          autoComplete="off"
        />
        {outlets.length > 1 && (
          <FormSelectField
            control={control}
            name="outletId"
            label={t("agents.worksFor")}
            options={[
              { value: null, label: t("header.allOutlets") },
              ...outlets.map((outlet) => ({ value: outlet.id, label: outlet.name })),
            ]}
          />
        )}
      </Card>
    </FormScreen>
  );
}
