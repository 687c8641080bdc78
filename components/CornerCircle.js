import { StyleSheet, View } from "react-native";

import { usePalette } from "../state/store";
import { radii } from "../theme";

export default function CornerCircle({ onGradient }) {
  return <View style={[styles.circle, { backgroundColor: usePalette().accent, opacity: onGradient ? 0.18 : 0.35 }]} />;
}

const styles = StyleSheet.create({
  circle: {
    position: "absolute",
    top: -130,
    end: -90,
    width: 260,
    height: 260,
    borderRadius: radii.full,
    pointerEvents: "none",
  },
});
