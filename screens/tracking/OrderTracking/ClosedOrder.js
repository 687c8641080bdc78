import { useTranslation } from "react-i18next";

import OrderOutcome from "./OrderOutcome";
import OrderSummary from "./OrderSummary";
import RatingCard from "./RatingCard";
import RefundNotice from "./RefundNotice";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import OfflineBanner from "../../../components/OfflineBanner";
import HelpButton from "../../../components/order/HelpButton";
import ProofPhoto from "../../../components/order/ProofPhoto";
import Screen from "../../../components/Screen";
import SectionHeader from "../../../components/SectionHeader";
import { useFormatters } from "../../../hooks/useFormatters";
import { useReorder } from "../../../hooks/useReorder";

/** A delivered, rejected or cancelled order. */
export default function ClosedOrder({ order, query }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters(order.timeZone);
  const reorder = useReorder();
  const isDelivered = order.status === "delivered";
  const photoLabel = t("tracking.photo");

  return (
    <Screen
      title={t("order.title", { number: order.number })}
      subtitle={formatDayAndTime(order.createdAt)}
      action={<HelpButton compact orderId={order.id} />}
      footer={
        <Button
          icon="repeat"
          label={t("shop.orderAgain")}
          loading={reorder.isPending}
          onPress={() => reorder.mutate(order.id)}
        />
      }
    >
      <OfflineBanner query={query} />
      <OrderOutcome order={order} />
      <RefundNotice order={order} />
      {isDelivered && <RatingCard orderId={order.id} />}
      {isDelivered && order.task?.proofPhotoUrl && (
        <Card>
          <SectionHeader title={photoLabel} />
          <ProofPhoto url={order.task.proofPhotoUrl} label={photoLabel} />
        </Card>
      )}
      <Card>
        <OrderSummary order={order} />
      </Card>
    </Screen>
  );
}
