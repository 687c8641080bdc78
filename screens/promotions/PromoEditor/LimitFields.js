import { useTranslation } from "react-i18next";

import Card from "../../../components/Card";
import FieldRow from "../../../components/form/FieldRow";
import FormMoneyField from "../../../components/form/FormMoneyField";
import FormNumberField from "../../../components/form/FormNumberField";
import FormSwitchField from "../../../components/form/FormSwitchField";
import OptionalDateField from "../OptionalDateField";

const MAX_USE_COUNT = 10 ** 9;

export default function LimitFields({ control }) {
  const { t } = useTranslation("staff");
  const validateEnd = (endsAt, { startsAt }) =>
    !endsAt || !startsAt || endsAt >= startsAt || t("promos.endsBeforeStart");

  return (
    <>
      <Card>
        <FieldRow>
          <FormMoneyField
            control={control}
            name="minOrderMinor"
            label={t("promos.minOrder")}
            placeholder={t("promos.none")}
          />
          <FormNumberField
            control={control}
            name="maxUses"
            label={t("promos.maxUses")}
            placeholder={t("promos.unlimited")}
            min={1}
            max={MAX_USE_COUNT}
          />
        </FieldRow>
        <FormSwitchField
          control={control}
          name="oncePerCustomer"
          title={t("promos.oncePerCustomer")}
          subtitle={t("promos.oncePerCustomerHint")}
          unpadded
        />
      </Card>
      <Card>
        <OptionalDateField
          control={control}
          name="startsAt"
          label={t("promos.startsAt")}
          placeholder={t("promos.startsNow")}
        />
        <OptionalDateField
          control={control}
          name="endsAt"
          label={t("promos.endsAt")}
          placeholder={t("promos.noEnd")}
          validate={validateEnd}
        />
      </Card>
    </>
  );
}
