import { Pressable, StyleSheet } from "react-native";

/** A `Pressable` with press feedback, and the button role by default. */
export default function Touchable({ style, ...props }) {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.985 }] },
});
