import { useState } from "react";
import { useTranslation } from "react-i18next";

import AccountHeader from "./CustomerAccount/AccountHeader";
import CustomerSections from "./CustomerAccount/CustomerSections";
import LeaveStoreRow from "./CustomerAccount/LeaveStoreRow";
import LanguageSheet from "./LanguageSheet";
import SignInPrompt from "./SignInPrompt";
import Button from "../../components/Button";
import ListRow from "../../components/ListRow";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import { confirmSignOut, useAccount, useSignOut } from "../../hooks/useAccount";
import { useStoreLanguage } from "../../state/language";
import { useIsSignedIn } from "../../state/session";
import { useStore } from "../../state/store";
import { getBrandedSlug } from "../../utils/brandedApp";
import { getLanguage } from "../../utils/languages";

export default function CustomerAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useStore();
  const language = useStoreLanguage(store);
  const isSignedIn = useIsSignedIn();
  const isStaff = useAccount().data?.memberships.length > 0;
  const signOut = useSignOut();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  async function requestSignOut() {
    if (await confirmSignOut(t)) signOut.mutate();
  }

  return (
    <Screen avoidsKeyboard={false} header={<AccountHeader />}>
      {isSignedIn ? <CustomerSections /> : <SignInPrompt illustration={store.businessType} />}
      <RowGroup>
        {store.langs.length > 1 && (
          <ListRow
            icon="language-outline"
            title={t("shop.language")}
            subtitle={getLanguage(language).nativeName}
            onPress={() => setIsLanguageSheetOpen(true)}
          />
        )}
        {isSignedIn && (
          <ListRow
            icon="settings-outline"
            title={t("shop.manageAccount")}
            onPress={() => navigation.navigate("Account")}
          />
        )}
        {(isStaff || !getBrandedSlug()) && <LeaveStoreRow />}
      </RowGroup>
      {isSignedIn && (
        <Button
          variant="mutedLink"
          icon="log-out-outline"
          label={t("auth.signOut")}
          loading={signOut.isPending}
          onPress={requestSignOut}
        />
      )}
      <LanguageSheet visible={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
    </Screen>
  );
}
