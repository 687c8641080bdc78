import { View } from "react-native";

import Icon from "./Icon";
import Text from "./Text";
import { usePalette } from "../state/store";
import { layout, radii, sizes } from "../theme";

export function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase()).join("");
}

export default function Avatar({ name, size = sizes.touchTarget, fill = "primaryTint" }) {
  const circleStyle = { width: size, height: size, borderRadius: radii.full, backgroundColor: usePalette()[fill] };
  return (
    <View aria-hidden style={[layout.center, circleStyle]}>
      {name ? (
        <Text variant={size > sizes.control ? "title" : "label"} color="primaryDark" maxFontSizeMultiplier={1.2}>
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="primaryDark" />
      )}
    </View>
  );
}
