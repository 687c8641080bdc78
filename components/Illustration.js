import { Image } from "expo-image";

import { illustrations } from "../theme";

export default function Illustration({ name, size = 96, style }) {
  return (
    <Image
      source={illustrations[name]}
      accessibilityLabel=""
      aria-hidden
      style={[{ width: size, height: size }, style]}
    />
  );
}
