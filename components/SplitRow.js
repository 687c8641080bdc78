import { StyleSheet, View } from "react-native";

import { useHasLargeText } from "../hooks/useHasLargeText";
import { spacing } from "../theme";

/** `children` with `trailing` beside them, or below them if it would leave them too narrow. */
export default function SplitRow({ trailing, style, children }) {
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.row, style]}>
      <View style={[styles.main, hasLargeText && styles.wideMain]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.md, rowGap: spacing.xs },
  main: { flexGrow: 1, flexBasis: "45%" },
  wideMain: { flexBasis: "68%" },
});
