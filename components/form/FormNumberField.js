import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import TextField from "./TextField";
import { formatScaledInteger, parseScaledInteger } from "../../utils/numbers";

function parseText(text, exponent) {
  return text.trim() ? (parseScaledInteger(text, exponent) ?? NaN) : null;
}

/**
 * A react-hook-form field whose value is the typed number times 10 to the `exponent`, or null when it is empty.
 * With `exponent={2}` a typed percentage gives basis points. `min` and `max` are in the same scaled unit.
 */
export default function FormNumberField({ control, name, exponent = 0, min = 0, max, required, ...props }) {
  const { t } = useTranslation("staff");
  const [typedText, setTypedText] = useState("");
  const formatValue = (number) => (Number.isFinite(number) ? formatScaledInteger(number, exponent) : "");

  function validateNumber(number) {
    if (number === null || number === undefined) return !required || t("common.required");
    if (Number.isNaN(number)) return t("forms.invalidNumber", { example: formatValue(1250 * 10 ** exponent) });
    if (number < min) return t("forms.tooLow", { min: formatValue(min) });
    return max === undefined || number <= max || t("forms.tooHigh", { max: formatValue(max) });
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateNumber } });
  const isTypedTextCurrent = Object.is(parseText(typedText, exponent), value ?? null);

  return (
    <TextField
      ref={ref}
      value={isTypedTextCurrent ? typedText : formatValue(value)}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseText(text, exponent));
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
      inputMode={exponent > 0 ? "decimal" : "numeric"}
      maxLength={18}
      {...props}
    />
  );
}
