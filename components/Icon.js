import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { I18nManager, StyleSheet } from "react-native";

import { usePalette } from "../state/store";

const DIRECTIONAL_NAME_PATTERN = /\b(back|forward|undo|send|log-out|bicycle)\b/;

function Icon({ name, size = 22, color = "text" }) {
  const isMirrored = I18nManager.isRTL && DIRECTIONAL_NAME_PATTERN.test(name);
  return (
    <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden style={isMirrored && styles.mirrored} />
  );
}

export default memo(Icon);

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
