import { View } from "react-native";

import Text from "./Text";

/** A figure under its label. */
export default function Statistic({ label, value, color, style }) {
  return (
    <View accessible style={style}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="heading" color={color}>
        {value}
      </Text>
    </View>
  );
}
