import { StyleSheet } from "react-native";

export const spacing = { xs: 4, sm: 8, md: 12, card: 14, lg: 16, xl: 24, xxl: 32 };

export const radii = { tile: 14, input: 16, card: 20, sheet: 26, full: 999 };

export const sizes = { control: 52, touchTarget: 44, chip: 38 };

export const shadows = StyleSheet.create({
  card: { boxShadow: "0 2px 8px rgba(92, 0, 153, 0.04)" },
  raised: { boxShadow: "0 6px 18px rgba(92, 0, 153, 0.12)" },
  floating: { boxShadow: "0 8px 24px rgba(31, 21, 40, 0.22)" },
});

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  center: { alignItems: "center", justifyContent: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  tightRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  wrappingRow: { flexDirection: "row", alignItems: "center", flexWrap: "wrap", gap: spacing.sm },
  spreadRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: spacing.md },
  stack: { gap: spacing.md },
});
