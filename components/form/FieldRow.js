import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";

/** Lays out fields side by side, aligned at the top so that an error under one does not move the other. */
export default function FieldRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
});
