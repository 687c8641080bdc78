import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Avatar from "../../../components/Avatar";
import IconButton from "../../../components/IconButton";
import { useProfile } from "../../../hooks/useProfile";
import { useIsSignedIn } from "../../../state/session";
import TabHeader from "../TabHeader";

export default function AccountHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const { data: profile } = useProfile();

  if (!isSignedIn || !profile) return <TabHeader title={t("account.title")} />;
  return (
    <TabHeader
      leading={<Avatar name={profile.name} fill="surface" />}
      title={profile.name || t("account.title")}
      subtitle={profile.email}
      action={
        <IconButton
          icon="create-outline"
          variant="onPrimary"
          label={t("account.profile")}
          onPress={() => navigation.navigate("Profile")}
        />
      }
    />
  );
}
