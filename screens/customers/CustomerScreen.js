import { useTranslation } from "react-i18next";

import CustomerNoteRow from "./Customer/CustomerNoteRow";
import CustomerOrderRow from "./Customer/CustomerOrderRow";
import CustomerProfileCard from "./Customer/CustomerProfileCard";
import RatingsRow from "./RatingsRow";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import PagedList from "../../components/PagedList";
import QueryScreen from "../../components/QueryScreen";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import SectionHeader from "../../components/SectionHeader";
import { SkeletonHeading, SkeletonMetrics, SkeletonRows } from "../../components/SkeletonShapes";
import { useCustomer } from "../../hooks/useCustomers";
import { useOrders } from "../../hooks/useOrders";
import { usePermission } from "../../state/store";
import { callPhone } from "../../utils/phone";

export default function CustomerScreen({ route }) {
  const { t } = useTranslation("staff");
  const { customerId } = route.params;
  const query = useCustomer(customerId);
  const ordersQuery = useOrders({ customerId, outletId: undefined });
  const canEditNote = usePermission("manage_store");
  const customer = query.data;

  if (!customer) {
    return (
      <QueryScreen query={query} title={t("customers.profileTitle")}>
        <SkeletonRows count={1} />
        <SkeletonMetrics count={3} />
        <SkeletonRows count={2} />
        <SkeletonHeading />
        <SkeletonRows count={3} />
      </QueryScreen>
    );
  }

  return (
    <Screen
      title={t("customers.profileTitle")}
      scrollable={false}
      action={
        customer.phone ? (
          <IconButton icon="call-outline" label={t("common.call")} onPress={() => callPhone(customer.phone)} />
        ) : null
      }
    >
      <PagedList
        query={ordersQuery}
        header={
          <>
            <CustomerProfileCard customer={customer} />
            <RowGroup>
              {canEditNote && <CustomerNoteRow customer={customer} />}
              <RatingsRow customerId={customerId} />
            </RowGroup>
            <SectionHeader title={t("customers.orderHistory")} />
          </>
        }
        renderItem={({ item }) => <CustomerOrderRow order={item} />}
        empty={<EmptyState illustration="orders" title={t("customers.orderSummary", { count: 0 })} />}
      />
    </Screen>
  );
}
