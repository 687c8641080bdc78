import { useTranslation } from "react-i18next";

import Card from "../../../components/Card";
import FieldRow from "../../../components/form/FieldRow";
import FormNumberField from "../../../components/form/FormNumberField";
import { useStore } from "../../../state/store";

const MINUTES_PER_DAY = 24 * 60;

export default function SlotFields({ control }) {
  const { t } = useTranslation("staff");
  const { fulfillmentType } = useStore();
  const minuteProps = { control, required: true, suffix: t("outlets.minuteUnit") };

  return (
    <Card>
      <FieldRow>
        <FormNumberField
          name="preparationMin"
          label={t("outlets.preparation")}
          max={7 * MINUTES_PER_DAY}
          {...minuteProps}
        />
        <FormNumberField
          name="slotLengthMin"
          label={t("outlets.slotLength")}
          min={10}
          max={MINUTES_PER_DAY}
          {...minuteProps}
        />
      </FieldRow>
      <FormNumberField
        control={control}
        name="slotCapacity"
        label={t("outlets.capacity")}
        placeholder={t("outlets.noLimit")}
        min={1}
        max={10_000}
      />
      {fulfillmentType === "round_trip" && (
        <FormNumberField
          control={control}
          name="turnaroundHours"
          label={t("outlets.turnaround")}
          hint={t("outlets.turnaroundHint")}
          suffix={t("outlets.hourUnit")}
          min={1}
          max={30 * 24}
          required
        />
      )}
    </Card>
  );
}
