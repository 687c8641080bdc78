import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import GiftCardFace from "./GiftCardFace";
import OptionalDateField from "./OptionalDateField";
import Card from "../../components/Card";
import FormMoneyField from "../../components/form/FormMoneyField";
import FormScreen from "../../components/form/FormScreen";
import FormTextField from "../../components/form/FormTextField";
import QueryScreen from "../../components/QueryScreen";
import { SkeletonFields, SkeletonPicture } from "../../components/SkeletonShapes";
import { useGiftCard, useSaveGiftCard } from "../../hooks/useGiftCards";
import { useStore } from "../../state/store";
import { getLocalDate } from "../../utils/formatters";

function buildFormValues(giftCard) {
  if (!giftCard) return { balanceMinor: null, recipientName: "", expiresAt: null };
  return { recipientName: giftCard.recipientName, expiresAt: giftCard.expiresAt };
}

function GiftCardPreview({ control, giftCard }) {
  const { balanceMinor, recipientName } = useWatch({ control });
  return <GiftCardFace giftCard={{ balanceMinor: balanceMinor || 0, ...giftCard, recipientName }} />;
}

function GiftCardForm({ giftCard, ...screenProps }) {
  const { t } = useTranslation("staff");
  const { timeZone } = useStore();
  const form = useForm({ defaultValues: buildFormValues(giftCard) });
  const { control } = form;
  const saveGiftCard = useSaveGiftCard(giftCard?.id);

  // An unchanged expiry is left out, because a refund may have extended it since the form opened.
  const buildBody = ({ expiresAt, ...values }) =>
    expiresAt === form.formState.defaultValues.expiresAt ? values : { ...values, expiresAt };

  function validateExpiry(expiresAt) {
    if (!expiresAt || expiresAt === giftCard?.expiresAt) return true;
    return expiresAt >= getLocalDate(new Date(), timeZone) || t("giftCards.expiryInPast");
  }

  return (
    <FormScreen form={form} mutation={saveGiftCard} buildVariables={buildBody} {...screenProps}>
      <GiftCardPreview control={control} giftCard={giftCard} />
      <Card>
        {!giftCard && (
          <FormMoneyField control={control} name="balanceMinor" label={t("giftCards.amount")} min={1} required />
        )}
        <FormTextField control={control} name="recipientName" label={t("giftCards.recipient")} autoCapitalize="words" />
        <OptionalDateField
          control={control}
          name="expiresAt"
          label={t("giftCards.expiresAt")}
          placeholder={t("giftCards.noExpiry")}
          validate={validateExpiry}
        />
      </Card>
    </FormScreen>
  );
}

export default function GiftCardEditorScreen({ navigation, route }) {
  const { t } = useTranslation("staff");
  const giftCardId = route.params?.giftCardId;
  const query = useGiftCard(giftCardId);

  if (!giftCardId) {
    return (
      <GiftCardForm
        title={t("giftCards.new")}
        submitLabel={t("giftCards.create")}
        successMessage={t("giftCards.created")}
        onSaved={({ id }) => navigation.navigate("GiftCard", { giftCardId: id })}
      />
    );
  }

  if (query.data) return <GiftCardForm title={t("giftCards.edit")} giftCard={query.data} />;
  return (
    <QueryScreen query={query} title={t("giftCards.edit")}>
      <SkeletonPicture height={200} />
      <SkeletonFields count={2} />
    </QueryScreen>
  );
}
