import { useTranslation } from "react-i18next";

import WorkspaceList from "./Account/WorkspaceList";
import ListRow from "../../components/ListRow";
import OfflineBanner from "../../components/OfflineBanner";
import ProfileCard from "../../components/ProfileCard";
import QueryFallback from "../../components/QueryFallback";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { confirmSignOut, useAccount, useSignOut } from "../../hooks/useAccount";
import { openStoreSetup } from "../../state/workspace";
import { getBrandedSlug } from "../../utils/brandedApp";

export default function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useAccount();
  const signOut = useSignOut();

  /** Leaves this screen first, since the workspace that `openWorkspace` selects may be the current one. */
  function switchWorkspace(openWorkspace) {
    if (navigation.canGoBack()) navigation.goBack();
    openWorkspace();
  }

  async function requestSignOut() {
    if (await confirmSignOut(t)) signOut.mutate();
  }

  return (
    <Screen avoidsKeyboard={false} title={t("account.title")}>
      <OfflineBanner query={query} />
      {query.data ? (
        <>
          <ProfileCard user={query.data.user} onPress={() => navigation.navigate("Profile")} />
          <WorkspaceList account={query.data} onSwitch={switchWorkspace} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<Skeleton cardHeights={[94, 140]} />} />
      )}
      {!getBrandedSlug() && (
        <RowGroup>
          <ListRow
            icon="search-outline"
            title={t("account.findStore")}
            onPress={() => navigation.navigate("FindStore")}
          />
          <ListRow
            icon="storefront-outline"
            title={t("account.openStore")}
            onPress={() => switchWorkspace(openStoreSetup)}
          />
        </RowGroup>
      )}
      <RowGroup>
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title={t("auth.signOut")}
          disabled={signOut.isPending}
          onPress={requestSignOut}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t("account.delete")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </RowGroup>
    </Screen>
  );
}
