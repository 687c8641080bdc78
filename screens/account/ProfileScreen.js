import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "../../components/Button";
import Card from "../../components/Card";
import FormTextField from "../../components/form/FormTextField";
import ProfileCard from "../../components/ProfileCard";
import QueryScreen from "../../components/QueryScreen";
import Screen from "../../components/Screen";
import { useAccount, useUpdateAccount } from "../../hooks/useAccount";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";

function ProfileForm({ user }) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({ defaultValues: { name: user.name, phone: user.phone } });
  const typedName = useWatch({ control, name: "name" });
  const closeScreen = useDiscardGuard(formState.isDirty);
  const updateAccount = useUpdateAccount();
  const submitForm = handleSubmit((values) => updateAccount.mutate(values, { onSuccess: closeScreen }));

  return (
    <Screen
      title={t("account.profile")}
      footer={<Button label={t("common.save")} loading={updateAccount.isPending} onPress={submitForm} />}
    >
      <ProfileCard user={{ ...user, name: typedName.trim() }} />
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t("common.name")}
          required
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormTextField control={control} name="phone" type="phone" label={t("common.phone")} />
      </Card>
    </Screen>
  );
}

export default function ProfileScreen() {
  const query = useAccount();
  return query.data ? <ProfileForm user={query.data.user} /> : <QueryScreen query={query} />;
}
