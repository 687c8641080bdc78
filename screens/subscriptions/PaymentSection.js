import { useTranslation } from "react-i18next";

import Notice from "../../components/Notice";
import PaymentMethodPicker from "../../components/PaymentMethodPicker";
import SectionHeader from "../../components/SectionHeader";

export default function PaymentSection({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("checkout.payment")} />
      <PaymentMethodPicker value={value} onChange={onChange} />
      {value && <Notice tone="primary" icon="repeat" message={t(`subscription.renewalHint_${value}`)} />}
    </>
  );
}
