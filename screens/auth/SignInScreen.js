import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import AppleSignInButton from "./AppleSignInButton";
import SignInFrame from "./SignInFrame";
import Button from "../../components/Button";
import FormTextField from "../../components/form/FormTextField";
import { useSendSignInCode } from "../../hooks/useAccount";
import { useStore } from "../../state/store";

/** In a storefront, `route.params.nextRoute` is the `{name, params}` to open after signing in. */
export default function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { email: route.params?.email ?? "" } });
  const sendCode = useSendSignInCode();
  // Elsewhere, the previous screen has already offered Apple.
  const isInStorefront = useStore() !== null;

  const submitForm = handleSubmit((values) => {
    const email = values.email.trim();
    sendCode.mutate(email, { onSuccess: () => navigation.navigate("SignInCode", { ...route.params, email }) });
  });

  return (
    <SignInFrame
      illustration="mail"
      title={t("auth.emailTitle")}
      message={t("auth.emailHint")}
      field={
        <FormTextField
          control={control}
          name="email"
          type="email"
          label={t("auth.email")}
          required
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
      }
      footer={<Button label={t("auth.sendCode")} loading={sendCode.isPending} onPress={submitForm} />}
    >
      {isInStorefront && <AppleSignInButton />}
    </SignInFrame>
  );
}
