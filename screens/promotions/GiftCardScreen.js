import { useTranslation } from "react-i18next";

import CodeActions from "./CodeActions";
import GiftCardFace from "./GiftCardFace";
import GiftCardStatusBadge from "./GiftCardStatusBadge";
import RedemptionList from "./RedemptionList";
import Button from "../../components/Button";
import IconButton from "../../components/IconButton";
import ListRow from "../../components/ListRow";
import QueryScreen from "../../components/QueryScreen";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import { SkeletonHeading, SkeletonPicture, SkeletonRows } from "../../components/SkeletonShapes";
import { useFormatters } from "../../hooks/useFormatters";
import { useEndGiftCard, useGiftCard, useGiftCardRedemptions } from "../../hooks/useGiftCards";
import { showAlertSheet } from "../../state/alertSheet";
import { useStore } from "../../state/store";

function EndButton({ giftCard }) {
  const { t } = useTranslation("staff");
  const { formatMoney } = useFormatters();
  const endGiftCard = useEndGiftCard(giftCard.id);

  async function confirmEnd() {
    const isConfirmed = await showAlertSheet({
      title: t("giftCards.endTitle"),
      message: t("giftCards.endMessage", { amount: formatMoney(giftCard.balanceMinor) }),
      confirmLabel: t("giftCards.end"),
      destructive: true,
    });
    if (isConfirmed) endGiftCard.mutate();
  }

  return (
    <Button
      small
      variant="dangerOutline"
      label={t("giftCards.end")}
      loading={endGiftCard.isPending}
      onPress={confirmEnd}
    />
  );
}

function GiftCardDetail({ giftCard, onEdit }) {
  const { t } = useTranslation("staff");
  const storeName = useStore().name;
  const { formatMoney, formatCalendarDate, formatDay } = useFormatters();
  const redemptionsQuery = useGiftCardRedemptions(giftCard.id);
  const { code, status, expiresAt } = giftCard;
  const validity = expiresAt
    ? t("giftCards.validUntil", { date: formatCalendarDate(expiresAt) })
    : t("giftCards.noExpiry");
  const message = t("giftCards.shareMessage", {
    code,
    storeName,
    validity,
    amount: formatMoney(giftCard.balanceMinor),
  });
  const footersByStatus = {
    active: <CodeActions code={code} message={message} />,
    expired: <Button label={t("giftCards.extend")} onPress={onEdit} />,
  };

  return (
    <Screen
      title={t("giftCards.detailTitle")}
      scrollable={false}
      action={<IconButton icon="create-outline" label={t("giftCards.edit")} onPress={onEdit} />}
      footer={footersByStatus[status]}
    >
      <RedemptionList query={redemptionsQuery}>
        <GiftCardFace giftCard={giftCard} />
        <RowGroup>
          <ListRow
            title={validity}
            subtitle={t("giftCards.issued", { day: formatDay(giftCard.createdAt) })}
            trailing={<GiftCardStatusBadge status={status} />}
          />
        </RowGroup>
        {status === "active" && <EndButton giftCard={giftCard} />}
      </RedemptionList>
    </Screen>
  );
}

export default function GiftCardScreen({ navigation, route }) {
  const { t } = useTranslation("staff");
  const { giftCardId } = route.params;
  const query = useGiftCard(giftCardId);

  if (!query.data) {
    return (
      <QueryScreen query={query} title={t("giftCards.detailTitle")}>
        <SkeletonPicture height={200} />
        <SkeletonRows count={1} />
        <SkeletonHeading />
        <SkeletonRows count={2} />
      </QueryScreen>
    );
  }
  return <GiftCardDetail giftCard={query.data} onEdit={() => navigation.navigate("GiftCardEditor", { giftCardId })} />;
}
