import { useTranslation } from "react-i18next";

import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import RefundRow from "../../components/order/RefundRow";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import SectionHeader from "../../components/SectionHeader";
import Skeleton from "../../components/Skeleton";
import { useFailedRefunds } from "../../hooks/useRefunds";

export default function FailedRefundsScreen() {
  const { t } = useTranslation("staff");
  const query = useFailedRefunds();

  return (
    <Screen title={t("refunds.failedTitle")} scrollable={false}>
      <PagedList
        query={query}
        renderItem={({ item: refund }) => (
          <Card>
            <SectionHeader title={t("order.title", { number: refund.orderNumber })} />
            <RefundRow refund={refund} />
          </Card>
        )}
        skeleton={<Skeleton cardHeights={[220, 220]} />}
        empty={
          <EmptyState
            illustration="success"
            title={t("refunds.noFailedTitle")}
            message={t("refunds.noFailedMessage")}
          />
        }
      />
    </Screen>
  );
}
