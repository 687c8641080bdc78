import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import Divider from "./Divider";
import Text from "./Text";
import { useHasLargeText } from "../hooks/useHasLargeText";
import { layout, spacing } from "../theme";

const MAX_CHARACTERS_PER_ROW = 22;

function Metric({ label, value = "–", color, style }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={style}>
      <Text variant="title" color={color}>
        {value}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {label}
      </Text>
    </View>
  );
}

/**
 * Figures side by side, or one to a line if they would not fit. Each of `metrics` is `{label, value, color}`;
 * a `value` that has not loaded shows a dash.
 */
export default function MetricRow({ metrics }) {
  const characterCount = metrics.map(({ value }) => value).join("").length;
  const isStacked = useHasLargeText() || characterCount > MAX_CHARACTERS_PER_ROW;

  return (
    <View style={isStacked ? styles.stack : layout.tightRow}>
      {metrics.map((metric, index) => (
        <Fragment key={metric.label}>
          {index > 0 && <Divider vertical={!isStacked} />}
          <Metric {...metric} style={isStacked ? styles.line : styles.column} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1, alignItems: "center" },
  line: {
    flexDirection: "row-reverse",
    flexWrap: "wrap-reverse",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
