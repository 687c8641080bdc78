import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import AddressSheet from "../../../components/AddressSheet";
import CountBadge from "../../../components/CountBadge";
import ListRow from "../../../components/ListRow";
import OfflineBanner from "../../../components/OfflineBanner";
import QueryFallback from "../../../components/QueryFallback";
import RowGroup from "../../../components/RowGroup";
import RowsSkeleton from "../../../components/RowsSkeleton";
import SwitchRow from "../../../components/SwitchRow";
import { useSelectedAddress } from "../../../hooks/useAddresses";
import { useUnreadInboxCount } from "../../../hooks/useInbox";
import { useProfile, useUpdateProfile } from "../../../hooks/useProfile";

export default function CustomerSections() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useProfile();
  const updateProfile = useUpdateProfile();
  const address = useSelectedAddress();
  const unreadCount = useUnreadInboxCount();
  const [isAddressSheetOpen, setIsAddressSheetOpen] = useState(false);

  if (!query.data) return <QueryFallback query={query} skeleton={<RowsSkeleton count={4} />} />;

  const { marketingOptIn } = query.data;
  return (
    <>
      <OfflineBanner query={query} />
      <RowGroup>
        <ListRow
          icon="location-outline"
          title={t("shop.addresses")}
          subtitle={address?.line ?? t("checkout.addAddress")}
          onPress={() => (address ? setIsAddressSheetOpen(true) : navigation.navigate("AddressEditor"))}
        />
        <ListRow
          icon="notifications-outline"
          title={t("inbox.title")}
          trailing={unreadCount > 0 ? <CountBadge count={unreadCount} /> : undefined}
          onPress={() => navigation.navigate("Inbox")}
        />
        <ListRow
          icon="repeat-outline"
          title={t("subscription.title")}
          onPress={() => navigation.navigate("Subscriptions")}
        />
        <SwitchRow
          icon="mail-outline"
          title={t("checkout.marketingOptIn")}
          value={updateProfile.isPending ? updateProfile.variables.marketingOptIn : marketingOptIn}
          disabled={updateProfile.isPending}
          onChange={(value) => updateProfile.mutate({ marketingOptIn: value })}
        />
      </RowGroup>
      <AddressSheet visible={isAddressSheetOpen} onClose={() => setIsAddressSheetOpen(false)} />
    </>
  );
}
