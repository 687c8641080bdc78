import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import SectionHeader from "../../../components/SectionHeader";
import { useCustomerCounts } from "../../../hooks/useCustomers";
import { useWaitingInviteCount } from "../../../hooks/useMembers";
import { useOutlets } from "../../../hooks/useOutlets";
import { usePermission, useStore } from "../../../state/store";

export default function BusinessLinks() {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const context = useStore().mode;
  const canViewReports = usePermission("view_reports");
  const canViewCustomers = usePermission("manage_orders");
  const isAdmin = usePermission("manage_store");
  const { data: outlets } = useOutlets();
  const { data: customers } = useCustomerCounts({}, { enabled: canViewCustomers });
  const inviteCount = useWaitingInviteCount();
  const outletDetails = [
    outlets && t("more.outletCount", { context, count: outlets.length }),
    inviteCount > 0 && t("more.inviteCount", { count: inviteCount }),
  ];

  if (!canViewReports && !canViewCustomers) return null;

  return (
    <>
      <SectionHeader title={t("more.business")} />
      <RowGroup>
        {canViewReports && (
          <ListRow
            icon="stats-chart-outline"
            title={t("more.reports")}
            subtitle={t("more.reportsHint")}
            onPress={() => navigation.navigate("Reports")}
          />
        )}
        {canViewCustomers && (
          <ListRow
            icon="people-outline"
            title={t("more.customers")}
            subtitle={customers ? t("more.customerCount", { count: customers.customerCount }) : t("more.customersHint")}
            onPress={() => navigation.navigate("Customers")}
          />
        )}
        {isAdmin && (
          <ListRow
            icon="business-outline"
            title={t("outlets.title", { context })}
            subtitle={outletDetails.filter(Boolean).join(" · ")}
            onPress={() => navigation.navigate("Outlets")}
          />
        )}
      </RowGroup>
    </>
  );
}
