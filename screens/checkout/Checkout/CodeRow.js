import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "../../../components/Button";
import FieldFrame, { FieldMessage } from "../../../components/form/FieldFrame";
import Icon from "../../../components/Icon";
import IconButton from "../../../components/IconButton";
import ListRow from "../../../components/ListRow";
import TextInput from "../../../components/TextInput";
import { CODE_ERROR_CODES, useValidateCode } from "../../../hooks/useCheckout";
import { useErrorMessage } from "../../../hooks/useErrorMessage";
import { spacing } from "../../../theme";

const FIELDS = {
  promoCode: { icon: "pricetag", addKey: "checkout.addPromo", labelKey: "checkout.promoCode" },
  giftCardCode: { icon: "gift", addKey: "checkout.addGiftCard", labelKey: "checkout.giftCardCode" },
};

/** Returns the message for `error` if it refuses the code in `fieldName`. */
function useRefusalMessage(fieldName, error) {
  const getErrorMessage = useErrorMessage();
  return CODE_ERROR_CODES[fieldName].includes(error?.code) ? getErrorMessage(error) : undefined;
}

function CodeInput({ fieldName, quoteBody, onAccepted }) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState("");
  const validateCode = useValidateCode(quoteBody, fieldName);
  const code = typedText.trim().toUpperCase();
  const refusalMessage = useRefusalMessage(fieldName, validateCode.variables === code ? validateCode.error : null);
  const label = t(FIELDS[fieldName].labelKey);

  function submitCode() {
    if (code) validateCode.mutate(code, { onSuccess: () => onAccepted(code) });
  }

  return (
    <FieldFrame label={label} error={refusalMessage} style={styles.field}>
      <TextInput
        aria-label={label}
        value={typedText}
        onChangeText={setTypedText}
        onSubmitEditing={submitCode}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={64}
      />
      <Button
        variant="link"
        label={t("checkout.apply")}
        disabled={!code}
        loading={validateCode.isPending}
        onPress={submitCode}
      />
    </FieldFrame>
  );
}

/** Enters, shows and removes the code `quoteBody[fieldName]`. `quoteError` may refuse a code that was valid before. */
export default function CodeRow({ fieldName, quoteBody, quoteError, onChange }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const refusalMessage = useRefusalMessage(fieldName, quoteError);
  const { icon, addKey, labelKey } = FIELDS[fieldName];
  const code = quoteBody[fieldName];

  function acceptCode(acceptedCode) {
    setIsEditing(false);
    onChange(acceptedCode);
  }

  if (isEditing) return <CodeInput fieldName={fieldName} quoteBody={quoteBody} onAccepted={acceptCode} />;
  if (!code) {
    return <ListRow leading={<Icon name={`${icon}-outline`} />} title={t(addKey)} onPress={() => setIsEditing(true)} />;
  }
  return (
    <View style={refusalMessage && styles.refusedRow}>
      <ListRow
        leading={<Icon name={icon} color={refusalMessage ? "danger" : "primary"} />}
        title={refusalMessage ? code : t("checkout.applied", { code })}
        trailing={
          <IconButton
            icon="close-circle"
            variant="plain"
            label={`${t("common.remove")}: ${t(labelKey)}`}
            onPress={() => onChange(null)}
            style={styles.removeButton}
          />
        }
      />
      <FieldMessage error={refusalMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.md },
  refusedRow: { paddingBottom: spacing.md },
  removeButton: { marginVertical: -11, marginEnd: -11 },
});
