import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import TextField from "./TextField";
import { isValidEmail, isValidPhone } from "../../utils/validation";

const TYPES = {
  text: { isValid: () => true },
  email: {
    isValid: isValidEmail,
    errorKey: "common.invalidEmail",
    inputProps: {
      inputMode: "email",
      autoComplete: "email",
      autoCapitalize: "none",
      autoCorrect: false,
      maxLength: 254,
    },
  },
  phone: {
    isValid: isValidPhone,
    errorKey: "common.invalidPhone",
    inputProps: { inputMode: "tel", autoComplete: "tel", maxLength: 32 },
  },
};

/** A react-hook-form text field. `validate` gets non-empty text, and returns true or an error message. */
export default function FormTextField({ control, name, type = "text", required, validate, ...props }) {
  const { t } = useTranslation();
  const { isValid, errorKey, inputProps } = TYPES[type];

  function validateText(text, formValues) {
    if (!text?.trim()) return !required || t("common.required");
    if (!isValid(text)) return t(errorKey);
    return validate?.(text, formValues) ?? true;
  }

  return (
    <Controller
      control={control}
      name={name}
      rules={{ validate: validateText }}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value ?? ""}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...inputProps}
          {...props}
        />
      )}
    />
  );
}
