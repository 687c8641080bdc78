import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import ListRow from "./ListRow";
import { usePalette } from "../state/store";
import { colors, radii } from "../theme";

const THUMB_TRAVEL = 20;

/** A `ListRow` that toggles `value` when pressed anywhere. */
export default function SwitchRow({ value, onChange, ...props }) {
  const palette = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({ marginStart: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }));

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: value ? palette.primary : palette.inputBorder }]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.full },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: colors.surface },
});
