import { Text as NativeText } from "react-native";

import { usePalette } from "../state/store";
import { typography } from "../theme";

/** `variant` is a key of `typography`, and `color` is a palette token. */
export default function Text({ variant = "body", color = "text", align, style, ...props }) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: palette[color], textAlign: align }, style]}
      {...props}
    />
  );
}
