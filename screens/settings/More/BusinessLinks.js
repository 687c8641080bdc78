import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import SectionHeader from "../../../components/SectionHeader";
import { useWaitingInviteCount } from "../../../hooks/useMembers";
import { useOutlets } from "../../../hooks/useOutlets";
import { usePermission, useStore } from "../../../state/store";

export default function BusinessLinks() {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const context = useStore().mode;
  const isAdmin = usePermission("manage_store");
  const { data: outlets } = useOutlets();
  const inviteCount = useWaitingInviteCount();
  const outletFacts = [
    outlets && t("more.outletCount", { context, count: outlets.length }),
    inviteCount > 0 && t("more.inviteCount", { count: inviteCount }),
  ];

  return (
    <>
      <SectionHeader title={t("more.business")} />
      <RowGroup>
        <ListRow
          icon="stats-chart-outline"
          title={t("more.reports")}
          subtitle={t("more.reportsHint")}
          onPress={() => navigation.navigate("Reports")}
        />
        {isAdmin && (
          <ListRow
            icon="people-outline"
            title={t("more.customers")}
            subtitle={t("more.customersHint")}
            onPress={() => navigation.navigate("Customers")}
          />
        )}
        {isAdmin && (
          <ListRow
            icon="business-outline"
            title={t("outlets.title", { context })}
            subtitle={outletFacts.filter(Boolean).join(" · ")}
            onPress={() => navigation.navigate("Outlets")}
          />
        )}
      </RowGroup>
    </>
  );
}
