import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { usePalette } from "../state/store";
import { colors, radii } from "../theme";

const THUMB_TRAVEL = 20;

/** Draws a switch. Its parent handles the press and has the switch role. */
export default function SwitchTrack({ value }) {
  const palette = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({ marginStart: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }));

  return (
    <View style={[styles.track, { backgroundColor: value ? palette.primary : palette.inputBorder }]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.full },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: colors.surface },
});
