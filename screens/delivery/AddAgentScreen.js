import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import Button from "../../components/Button";
import FormSelectField from "../../components/form/FormSelectField";
import FormTextField from "../../components/form/FormTextField";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useMemberAction } from "../../hooks/useMembers";
import { useOutlets } from "../../hooks/useOutlets";
import { useSelectedOutletId } from "../../state/outlet";
import { useStore } from "../../state/store";

const EMAIL_ERROR_CODES = ["member_exists", "recipient_refused"];

export default function AddAgentScreen() {
  const { t } = useTranslation("staff");
  const context = useStore().fulfillmentType;
  const { data: outlets = [] } = useOutlets();
  const getErrorMessage = useErrorMessage();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { name: "", email: "", phone: "", outletId: useSelectedOutletId() ?? null },
  });
  const closeScreen = useDiscardGuard(formState.isDirty);
  const invite = useMemberAction("inviteMember", { inlineErrorCodes: EMAIL_ERROR_CODES });

  function sendInvite(values) {
    invite.mutate(
      { ...values, role: "agent" },
      {
        onSuccess: ({ email }) => {
          toast.success(t("agents.inviteSent", { email }));
          closeScreen();
        },
        onError: (error) => {
          if (EMAIL_ERROR_CODES.includes(error.code)) setError("email", { message: getErrorMessage(error) });
        },
      },
    );
  }

  return (
    <Screen
      title={t("agents.add", { context })}
      footer={<Button label={t("agents.sendInvite")} loading={invite.isPending} onPress={handleSubmit(sendInvite)} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("common.name")}
        required
        maxLength={120}
        autoCapitalize="words"
      />
      <FormTextField control={control} name="email" type="email" label={t("auth.email")} required autoComplete="off" />
      <FormTextField control={control} name="phone" type="phone" label={t("common.phone")} autoComplete="off" />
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
      <Notice tone="primary" icon="mail-outline" message={t("agents.inviteHint")} />
    </Screen>
  );
}
