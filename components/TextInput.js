import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { use } from "react";
import { TextInput as NativeTextInput, StyleSheet } from "react-native";

import { IsInSheetContext } from "./Sheet";
import { usePalette } from "../state/store";
import { colors, typography } from "../theme";

/** An unframed input. Inside a sheet it lifts the sheet above the keyboard. */
export default function TextInput({ style, ...props }) {
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput;
  return (
    <Input
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      cursorColor={usePalette().primary}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // No line height: on iOS it pushes the text of a single-line input off centre.
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    padding: 0,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
