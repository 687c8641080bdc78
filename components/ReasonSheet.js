import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "./Button";
import Chip from "./Chip";
import FormTextField from "./form/FormTextField";
import Sheet from "./Sheet";
import Text from "./Text";
import { layout } from "../theme";

function ReasonForm({ message, suggestions, confirmLabel, loading, onSubmit }) {
  const { t } = useTranslation("staff");
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { reason: "" } });
  const currentReason = useWatch({ control, name: "reason" });

  return (
    <>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      <View style={layout.wrappingRow}>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            selected={suggestion === currentReason}
            onPress={() => setValue("reason", suggestion, { shouldValidate: true })}
          />
        ))}
      </View>
      <FormTextField control={control} name="reason" label={t("forms.reason")} required maxLength={500} />
      <Button
        label={confirmLabel}
        variant="danger"
        loading={loading}
        onPress={handleSubmit(({ reason }) => onSubmit(reason))}
      />
    </>
  );
}

/** Confirms a destructive action that needs a reason, typed or picked from `suggestions`. */
export default function ReasonSheet({ visible, title, onClose, ...formProps }) {
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <ReasonForm {...formProps} />
    </Sheet>
  );
}
