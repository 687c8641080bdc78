import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "../theme";

/** Buttons side by side, or stacked if their labels do not fit. The last takes the spare width, unless `balanced`. */
export default function ButtonRow({ balanced, style, children }) {
  const buttons = Children.toArray(children);

  return (
    <View style={[layout.wrappingRow, style]}>
      {buttons.map((button) => (
        <View key={button.key} style={[styles.cell, !balanced && button === buttons.at(-1) && styles.mainCell]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1 },
  mainCell: { flexGrow: 100 },
});
