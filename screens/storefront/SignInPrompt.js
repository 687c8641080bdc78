import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import EmptyState from "../../components/EmptyState";

export default function SignInPrompt({ illustration }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={illustration}
      title={t("shop.signInTitle")}
      message={t("shop.signInMessage")}
      actionLabel={t("auth.signIn")}
      onAction={() => navigation.navigate("SignIn")}
    />
  );
}
