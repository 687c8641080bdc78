import { useTranslation } from "react-i18next";

import BusinessLinks from "./More/BusinessLinks";
import SettingsLinks from "./More/SettingsLinks";
import TakingOrders from "./More/TakingOrders";
import ListRow from "../../components/ListRow";
import OfflineBanner from "../../components/OfflineBanner";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import SectionHeader from "../../components/SectionHeader";
import StaffHeader from "../../components/StaffHeader";
import { useAccount } from "../../hooks/useAccount";
import { useMembership } from "../../state/store";
import { openStorefront } from "../../state/workspace";

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation("staff");
  const { store, permissions } = useMembership();
  const accountQuery = useAccount();

  return (
    <Screen avoidsKeyboard={false} header={<StaffHeader />}>
      <OfflineBanner query={accountQuery} />
      {permissions.includes("manage_orders") && <TakingOrders />}
      <BusinessLinks />
      {permissions.includes("manage_store") && <SettingsLinks />}
      <SectionHeader title={t("more.you")} />
      <RowGroup>
        <ListRow
          icon="bag-handle-outline"
          title={t("more.viewStore")}
          subtitle={t("more.viewStoreHint")}
          onPress={() => openStorefront(store.slug)}
        />
        <ListRow
          icon="person-outline"
          title={t("account.title")}
          subtitle={accountQuery.data?.user.email}
          onPress={() => navigation.navigate("Account")}
        />
      </RowGroup>
    </Screen>
  );
}
