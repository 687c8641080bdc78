import { useTranslation } from "react-i18next";

import CodeActions from "./CodeActions";
import PromoTicket, { isPromoUsable } from "./PromoTicket";
import RedemptionList from "./RedemptionList";
import { useDiscountFormatter } from "./useDiscountFormatter";
import Button from "../../components/Button";
import Card from "../../components/Card";
import IconButton from "../../components/IconButton";
import MetricRow from "../../components/MetricRow";
import QueryScreen from "../../components/QueryScreen";
import Screen from "../../components/Screen";
import { SkeletonHeading, SkeletonMetrics, SkeletonPicture, SkeletonRows } from "../../components/SkeletonShapes";
import { useFormatters } from "../../hooks/useFormatters";
import { usePromo, usePromoAction, usePromoRedemptions } from "../../hooks/usePromos";
import { showAlertSheet } from "../../state/alertSheet";
import { useStore } from "../../state/store";

function EndButton({ promo }) {
  const { t } = useTranslation("staff");
  const endPromo = usePromoAction("endPromo", promo.id);

  async function confirmEnd() {
    const isConfirmed = await showAlertSheet({
      title: t("promos.endTitle", { code: promo.code }),
      message: t("promos.endMessage"),
      confirmLabel: t("promos.end"),
      destructive: true,
    });
    if (isConfirmed) endPromo.mutate();
  }

  return (
    <Button small variant="dangerOutline" label={t("promos.end")} loading={endPromo.isPending} onPress={confirmEnd} />
  );
}

function PromoFooter({ promo, onEdit }) {
  const { t } = useTranslation("staff");
  const storeName = useStore().name;
  const { formatMoney } = useFormatters();
  const formatDiscount = useDiscountFormatter();
  const restartPromo = usePromoAction("restartPromo", promo.id);
  const { code, minOrderMinor } = promo;

  if (!promo.active) {
    return (
      <Button label={t("promos.restart")} loading={restartPromo.isPending} onPress={() => restartPromo.mutate()} />
    );
  }
  if (!isPromoUsable(promo)) return <Button label={t("promos.extend")} onPress={onEdit} />;

  const values = { code, storeName, discount: formatDiscount(promo), minOrder: formatMoney(minOrderMinor) };
  const messageKey = minOrderMinor > 0 ? "promos.shareMessageWithMinimum" : "promos.shareMessage";
  return <CodeActions code={code} message={t(messageKey, values)} />;
}

export default function PromoScreen({ navigation, route }) {
  const { t } = useTranslation("staff");
  const { formatMoney, formatNumber } = useFormatters();
  const { promoId } = route.params;
  const query = usePromo(promoId);
  const redemptionsQuery = usePromoRedemptions(promoId);
  const promo = query.data;
  const openEditor = () => navigation.navigate("PromoEditor", { promoId });

  if (!promo) {
    return (
      <QueryScreen query={query} title={t("promos.detailTitle")}>
        <SkeletonPicture height={112} />
        <SkeletonMetrics count={3} />
        <SkeletonHeading />
        <SkeletonRows count={3} />
      </QueryScreen>
    );
  }

  return (
    <Screen
      title={t("promos.detailTitle")}
      scrollable={false}
      action={<IconButton icon="create-outline" label={t("promos.edit")} onPress={openEditor} />}
      footer={<PromoFooter promo={promo} onEdit={openEditor} />}
    >
      <RedemptionList query={redemptionsQuery}>
        <PromoTicket promo={promo} />
        <Card>
          <MetricRow
            metrics={[
              { label: t("promos.uses"), value: formatNumber(promo.used) },
              { label: t("promos.sales"), value: formatMoney(promo.orderTotalMinor) },
              { label: t("promos.discounts"), value: formatMoney(promo.discountTotalMinor) },
            ]}
          />
        </Card>
        {isPromoUsable(promo) && <EndButton promo={promo} />}
      </RedemptionList>
    </Screen>
  );
}
