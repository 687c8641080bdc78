import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListRow from "../../../components/ListRow";
import { useAccount } from "../../../hooks/useAccount";
import { useStore } from "../../../state/store";
import { closeWorkspace, openStaffWorkspace } from "../../../state/workspace";

/** Takes staff to their dashboard, a customer to the store search, and a signed-out visitor to the welcome screen. */
export default function LeaveStoreRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storeId = useStore().id;
  const memberships = useAccount().data?.memberships;

  function leaveStore() {
    if (memberships?.length === 0) navigation.navigate("FindStore");
    else if (memberships?.some(({ store }) => store.id === storeId)) openStaffWorkspace(storeId);
    else closeWorkspace();
  }

  return <ListRow icon="storefront-outline" title={t("shop.leaveStore")} onPress={leaveStore} />;
}
