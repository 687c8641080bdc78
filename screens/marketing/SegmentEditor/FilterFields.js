import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Card from "../../../components/Card";
import FieldRow from "../../../components/form/FieldRow";
import FormMoneyField from "../../../components/form/FormMoneyField";
import FormNumberField from "../../../components/form/FormNumberField";
import FormSelectField from "../../../components/form/FormSelectField";
import ListRow from "../../../components/ListRow";
import { useFilterOptions } from "../useSegmentFilters";

const MAX_ORDER_COUNT = 100_000;
const MAX_DAY_COUNT = 3650;

/** The pair of filters `min{quantity}` and `max{quantity}`. */
function RangeFields({ control, quantity, icon, Field = FormNumberField, min = 0, ...fieldProps }) {
  const { t } = useTranslation("staff");
  const lowerBound = useWatch({ control, name: `filters.min${quantity}` });
  const title = t(`segments.ranges.${quantity}`);
  const renderField = (bound, minValue) => (
    <Field
      control={control}
      name={`filters.${bound}${quantity}`}
      label={t(`segments.${bound}`)}
      aria-label={`${title}: ${t(`segments.${bound}`)}`}
      placeholder={t("segments.any")}
      min={minValue}
      {...fieldProps}
    />
  );

  return (
    <Card>
      <ListRow icon={icon} title={title} unpadded />
      <FieldRow>
        {renderField("min", min)}
        {renderField("max", lowerBound || min)}
      </FieldRow>
    </Card>
  );
}

export default function FilterFields({ control }) {
  const { t } = useTranslation("staff");
  const filterOptions = useFilterOptions();

  return (
    <>
      <RangeFields control={control} quantity="OrderCount" icon="receipt-outline" max={MAX_ORDER_COUNT} />
      <RangeFields control={control} quantity="SpendMinor" icon="wallet-outline" Field={FormMoneyField} />
      <RangeFields control={control} quantity="DaysSinceOrder" icon="calendar-outline" min={1} max={MAX_DAY_COUNT} />
      <Card>
        <ListRow icon="funnel-outline" title={t("segments.otherFilters")} unpadded />
        {Object.entries(filterOptions).map(([filterName, options]) => (
          <FormSelectField
            key={filterName}
            control={control}
            name={`filters.${filterName}`}
            label={t(`segments.choices.${filterName}`)}
            placeholder={t("segments.unavailable")}
            options={[{ value: null, label: t("segments.any") }, ...options]}
          />
        ))}
      </Card>
    </>
  );
}
