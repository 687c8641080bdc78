import { useTranslation } from "react-i18next";

import QuoteErrorNotice from "./QuoteErrorNotice";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useFormatters } from "../../hooks/useFormatters";
import Button from "../Button";
import Notice from "../Notice";

/** The button that places the order, under the reason why it cannot be placed, if there is one. */
export default function CheckoutFooter({ query, label, paymentMethod, isComplete, isPlacing, onSubmit }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const quote = query.isError ? undefined : query.data;
  const blocker = quote?.blocker;
  const paysByCard = quote?.amountDueMinor > 0 && paymentMethod === "card";
  const amount = quote && formatMoney(quote.amountDueMinor);
  const placeLabel = [label ?? t("checkout.placeOrder"), amount].filter(Boolean).join(" · ");

  return (
    <>
      <QuoteErrorNotice query={query} />
      {blocker && <Notice tone="danger" message={getErrorMessage(blocker)} />}
      <Button
        label={paysByCard ? t("checkout.pay", { amount }) : placeLabel}
        icon={paysByCard ? "lock-closed" : undefined}
        disabled={!quote || !isComplete || Boolean(blocker)}
        loading={isPlacing || (query.isPlaceholderData && !query.isPaused)}
        onPress={onSubmit}
      />
    </>
  );
}
