import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import RefundRow from "./RefundRow";
import { useOrderRefunds } from "../../hooks/useRefunds";
import Card from "../Card";
import Divider from "../Divider";
import SectionHeader from "../SectionHeader";

/** The refunds of an order, for staff. It renders nothing for an order that has none. */
export default function OrderRefunds({ order }) {
  const { t } = useTranslation("staff");
  const { data: refunds = [] } = useOrderRefunds(order.id);

  if (refunds.length === 0) return null;

  return (
    <Card>
      <SectionHeader title={t("refunds.title")} />
      {refunds.map((refund, index) => (
        <Fragment key={refund.id}>
          {index > 0 && <Divider />}
          <RefundRow refund={refund} />
        </Fragment>
      ))}
    </Card>
  );
}
