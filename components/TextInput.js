import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { use } from "react";
import { I18nManager, TextInput as NativeTextInput, StyleSheet } from "react-native";

import { IsInSheetContext } from "./Sheet";
import { useTypography } from "../hooks/useTypography";
import { usePalette } from "../state/store";
import { colors } from "../theme";

/** An unframed input. Inside a sheet it lifts the sheet above the keyboard. */
export default function TextInput({ style, ...props }) {
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput;
  // No line height: on iOS it pushes the text of a single-line input off centre.
  const { fontFamily, fontSize } = useTypography().input;
  // React Native mirrors the alignment of a text, but not of an input.
  const textAlign = I18nManager.isRTL ? "right" : undefined;
  return (
    <Input
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      cursorColor={usePalette().primary}
      style={[styles.input, { fontFamily, fontSize, textAlign }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    padding: 0,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
