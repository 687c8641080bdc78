import { Text as NativeText } from "react-native";

import { useTypography } from "../hooks/useTypography";
import { usePalette } from "../state/store";

// Large styles grow less than body text, as they do in the system's own type scales.
const MAX_FONT_SCALES = { display: 1.3, metric: 1.4, title: 1.5, heading: 1.6, button: 1.75 };

/** `variant` is a key of `typography`, and `color` is a palette token. A right-to-left layout mirrors `align`. */
export default function Text({ variant = "body", color = "text", align = "left", style, ...props }) {
  const palette = usePalette();
  const typography = useTypography(props.children);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[typography[variant], { color: palette[color], textAlign: align }, style]}
      {...props}
    />
  );
}
