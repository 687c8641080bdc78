import { Text as NativeText } from "react-native";

import { useTypography } from "../hooks/useTypography";
import { usePalette } from "../state/store";

/** `variant` is a key of `typography`, and `color` is a palette token. A right-to-left layout mirrors `align`. */
export default function Text({ variant = "body", color = "text", align = "left", style, ...props }) {
  const palette = usePalette();
  const typography = useTypography(props.children);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: palette[color], textAlign: align }, style]}
      {...props}
    />
  );
}
