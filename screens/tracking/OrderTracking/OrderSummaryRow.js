import { useState } from "react";
import { useTranslation } from "react-i18next";

import OrderSummary from "./OrderSummary";
import Button from "../../../components/Button";
import ListRow from "../../../components/ListRow";
import Photo from "../../../components/Photo";
import RowGroup from "../../../components/RowGroup";
import Sheet from "../../../components/Sheet";
import { useFormatters } from "../../../hooks/useFormatters";
import { sizes } from "../../../theme";

/** A row that opens the order's lines and totals in a sheet. */
export default function OrderSummaryRow({ order }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t("order.title", { number: order.number });
  const payment = t(order.paymentState === "paid" ? "order.paid" : `order.${order.paymentMethod}`);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Photo url={order.photoUrls[0]} size={sizes.touchTarget} />}
          title={`${title} · ${formatMoney(order.totalMinor)}`}
          subtitle={`${t("common.itemCount", { count: order.itemCount })} · ${payment}`}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <Sheet visible={isSheetOpen} title={title} onClose={closeSheet}>
        <OrderSummary order={order} />
        <Button variant="tint" label={t("common.done")} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
