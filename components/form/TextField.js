import { useState } from "react";
import { StyleSheet } from "react-native";

import FieldFrame from "./FieldFrame";
import { spacing } from "../../theme";
import Text from "../Text";
import TextInput from "../TextInput";

export default function TextField({ label, hint, error, prefix, suffix, onBlur, style, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const renderAffix = (affix) =>
    affix ? (
      <Text variant="input" color="textMuted">
        {affix}
      </Text>
    ) : null;

  return (
    <FieldFrame label={label} hint={hint} error={error} focused={isFocused} style={style}>
      {renderAffix(prefix)}
      <TextInput
        aria-label={label}
        maxLength={120}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={inputProps.multiline && styles.multiline}
        {...inputProps}
      />
      {renderAffix(suffix)}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: "top" },
});
