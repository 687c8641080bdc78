import { useState } from "react";
import { useTranslation } from "react-i18next";

import DashboardMetrics from "./Orders/DashboardMetrics";
import GettingStarted from "./Orders/GettingStarted";
import LateOrderNotice from "./Orders/LateOrderNotice";
import OrderCard from "./Orders/OrderCard";
import OrderFilters, { ORDER_FILTERS } from "./Orders/OrderFilters";
import OrderListSkeleton from "./Orders/OrderListSkeleton";
import RejectOrderSheet from "./RejectOrderSheet";
import EmptyState from "../../components/EmptyState";
import NoResults from "../../components/NoResults";
import OfflineBanner from "../../components/OfflineBanner";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import StaffHeader from "../../components/StaffHeader";
import { useDashboard, useOrders, usePrefetchOrder } from "../../hooks/useOrders";
import { useSearchText } from "../../hooks/useSearchText";

// The same element on every render, so that a change to the list does not re-render the header.
const HEADER = <StaffHeader card={<DashboardMetrics />} />;

export default function OrdersScreen() {
  const { t } = useTranslation("staff");
  const [filterName, setFilterName] = useState("open");
  const { typedText, setTypedText, searchText } = useSearchText();
  const [orderToReject, setOrderToReject] = useState(null);
  const dashboardQuery = useDashboard();
  const dashboard = dashboardQuery.data;
  const query = useOrders(searchText ? { q: searchText } : ORDER_FILTERS[filterName]);
  const prefetchOrder = usePrefetchOrder();

  if (dashboard && !dashboard.hasOrders) {
    return (
      <Screen header={HEADER}>
        <OfflineBanner query={dashboardQuery} />
        <GettingStarted dashboard={dashboard} />
      </Screen>
    );
  }

  return (
    <Screen header={HEADER} scrollable={false}>
      <PagedList
        query={query}
        header={
          <>
            <OrderFilters
              dashboard={dashboard}
              filterName={filterName}
              onFilterChange={setFilterName}
              searchText={typedText}
              onSearchTextChange={setTypedText}
            />
            {dashboard?.mostOverdueOrder && <LateOrderNotice order={dashboard.mostOverdueOrder} />}
          </>
        }
        renderItem={({ item }) => <OrderCard order={item} onReject={setOrderToReject} />}
        onItemVisible={prefetchOrder}
        skeleton={<OrderListSkeleton />}
        empty={
          searchText ? (
            <NoResults />
          ) : (
            <EmptyState
              illustration="orders"
              title={t("orders.emptyFilterTitle")}
              message={t("orders.emptyFilterMessage")}
              actionLabel={t("orders.showAll")}
              onAction={filterName === "all" ? undefined : () => setFilterName("all")}
            />
          )
        }
      />
      <RejectOrderSheet order={orderToReject} onClose={() => setOrderToReject(null)} />
    </Screen>
  );
}
