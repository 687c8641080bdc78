import { useTranslation } from "react-i18next";

import ChoiceRow from "./ChoiceRow";
import Icon from "./Icon";
import RowGroup from "./RowGroup";
import { useStore } from "../state/store";

const METHODS = {
  card: { icon: "card-outline", labelKey: "order.card" },
  cash: { icon: "cash-outline", labelKey: "checkout.cashOnDelivery" },
};

/** One radio row for each payment method that the open store offers. */
export default function PaymentMethodPicker({ value, onChange }) {
  const { t } = useTranslation();
  const { paymentMethods } = useStore();

  return (
    <RowGroup>
      {paymentMethods.map((method) => (
        <ChoiceRow
          key={method}
          leading={<Icon name={METHODS[method].icon} />}
          title={t(METHODS[method].labelKey)}
          selected={method === value}
          onPress={() => onChange(method)}
        />
      ))}
    </RowGroup>
  );
}
