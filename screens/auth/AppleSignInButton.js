import { useTranslation } from "react-i18next";

import { useSignInCompletion } from "./useSignInCompletion";
import Button from "../../components/Button";
import { useAppleSignIn, useIsAppleSignInAvailable } from "../../hooks/useAppleSignIn";

export default function AppleSignInButton() {
  const { t } = useTranslation();
  const isAvailable = useIsAppleSignInAvailable();
  const signIn = useAppleSignIn();
  const completeSignIn = useSignInCompletion();

  if (!isAvailable) return null;

  return (
    <Button
      variant="dark"
      icon="logo-apple"
      label={t("auth.continueWithApple")}
      loading={signIn.isPending}
      onPress={() => signIn.mutate(undefined, { onSuccess: (session) => session && completeSignIn() })}
    />
  );
}
