import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Avatar from "../../components/Avatar";
import EmptyState from "../../components/EmptyState";
import ListRow from "../../components/ListRow";
import PagedList from "../../components/PagedList";
import RowGroup from "../../components/RowGroup";
import SectionHeader from "../../components/SectionHeader";
import Text from "../../components/Text";
import { useFormatters } from "../../hooks/useFormatters";

function RedemptionRow({ redemption }) {
  const navigation = useNavigation();
  const { formatDay, formatMoney } = useFormatters();

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={redemption.customerName} />}
        title={redemption.customerName}
        subtitle={`#${redemption.number} · ${formatDay(redemption.createdAt)}`}
        trailing={<Text variant="label">{formatMoney(-redemption.amountMinor)}</Text>}
        onPress={() => navigation.navigate("OrderDetail", { orderId: redemption.id })}
      />
    </RowGroup>
  );
}

/** `children`, followed by the orders that used a promo or a gift card. */
export default function RedemptionList({ query, children }) {
  const { t } = useTranslation("staff");

  return (
    <PagedList
      query={query}
      header={
        <>
          {children}
          {query.data?.length > 0 && <SectionHeader title={t("codes.orders")} />}
        </>
      }
      empty={<EmptyState illustration="orders" title={t("codes.noOrdersTitle")} message={t("codes.noOrdersMessage")} />}
      renderItem={({ item }) => <RedemptionRow redemption={item} />}
    />
  );
}
