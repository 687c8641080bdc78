import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../theme";

const MIN_FIELD_WIDTH = 128;

/** Lays out fields side by side, or stacked if the screen or the text size leaves them too narrow. */
export default function FieldRow({ style, children }) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (field) => (
        <View style={[styles.cell, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
