import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import Divider from "./Divider";
import Text from "./Text";
import { layout } from "../theme";

/** Figures side by side. Each of `metrics` is `{label, value, color}`; a `value` that has not loaded shows a dash. */
export default function MetricRow({ metrics }) {
  return (
    <View style={layout.tightRow}>
      {metrics.map(({ label, value = "–", color }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider vertical />}
          <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.metric}>
            <Text variant="title" color={color} align="center">
              {value}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              {label}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1, flexShrink: 1 },
});
