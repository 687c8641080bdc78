import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { PaletteContext } from "../../state/store";
import { palettes } from "../../theme";

/** Fills its parent with the gradient of the palette `name`, or a grey one when `muted`. */
export default function PaletteGradient({ name, muted, children }) {
  const palette = palettes[muted ? "charcoal" : name];
  return (
    <LinearGradient
      colors={muted ? [palette.neutral, palette.textMuted] : [palette.primaryDeep, palette.primary]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      <PaletteContext value={palette}>{children}</PaletteContext>
    </LinearGradient>
  );
}
