import { useDeferredValue } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Card from "../../../components/Card";
import FieldRow from "../../../components/form/FieldRow";
import FormNumberField from "../../../components/form/FormNumberField";
import FormTextField from "../../../components/form/FormTextField";
import RowGroup from "../../../components/RowGroup";
import SectionHeader from "../../../components/SectionHeader";
import SwitchRow from "../../../components/SwitchRow";

function SaleFields({ control }) {
  const { t } = useTranslation("staff");

  return (
    <>
      <FieldRow>
        <FormTextField
          control={control}
          name="packSize"
          label={t("itemEditor.packSize")}
          placeholder={t("itemEditor.packSizeExample")}
        />
        <FormTextField
          control={control}
          name="sku"
          label={t("itemEditor.sku")}
          placeholder={t("itemEditor.optional")}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={64}
        />
      </FieldRow>
      <FormNumberField
        control={control}
        name="taxRateBps"
        label={t("itemEditor.taxRate")}
        hint={t("itemEditor.taxRateHint")}
        suffix="%"
        exponent={2}
        max={10_000}
      />
    </>
  );
}

function VisibilitySwitch({ control }) {
  const { t } = useTranslation("staff");
  const { value: isActive, onChange: setIsActive } = useController({ control, name: "active" }).field;

  return (
    <RowGroup>
      <SwitchRow
        icon={isActive ? "eye-outline" : "eye-off-outline"}
        title={t("itemEditor.visible")}
        subtitle={t(isActive ? "itemEditor.visibleHint" : "itemEditor.hiddenHint")}
        value={isActive}
        onChange={setIsActive}
      />
    </RowGroup>
  );
}

export default function DetailsCard({ control }) {
  const { t } = useTranslation("staff");
  // What follows the description starts below the window's edge, so it mounts after the first frame.
  const isFirstFrame = useDeferredValue(false, true);

  return (
    <>
      <Card>
        <SectionHeader title={t("itemEditor.details")} />
        <FormTextField
          control={control}
          name="description"
          label={t("itemEditor.description")}
          multiline
          maxLength={5000}
        />
        {!isFirstFrame && <SaleFields control={control} />}
      </Card>
      {!isFirstFrame && <VisibilitySwitch control={control} />}
    </>
  );
}
