import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import PickerField from "./PickerField";
import SelectSheet from "../SelectSheet";

export default function FormSelectField({ control, name, label, options, required, ...props }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name, rules: { required: required && t("common.required") } });

  return (
    <>
      <PickerField
        label={label}
        valueText={options.find((option) => option.value === field.value)?.label}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <SelectSheet
        visible={isOpen}
        title={label}
        options={options}
        value={field.value}
        onSelect={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
