import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import CornerCircle from "./CornerCircle";
import { usePalette } from "../state/store";

/** Fills its parent with the brand gradient. */
export default function BrandGradient({ style }) {
  const { primaryDeep, primaryDark, primary } = usePalette();
  return (
    <LinearGradient
      colors={[primaryDeep, primaryDark, primary]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, styles.gradient, style]}
    >
      <CornerCircle onGradient />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { overflow: "hidden" },
});
