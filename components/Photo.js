import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { resolveServerUrl } from "../api/client";
import { usePalette, useStore } from "../state/store";
import { illustrations, layout, radii } from "../theme";

/**
 * An uploaded photo, or the business type's illustration on a tint when `url` is empty.
 * It loads the upload's 400-pixel variant unless `large` is set. Size it with `size` or `style`.
 */
export default function Photo({ url, size, large, businessType, contentFit = "cover", style }) {
  const palette = usePalette();
  const store = useStore();
  const variantUrl = large ? url : url?.replace(/^(\/uploads\/\w+)\.webp$/, "$1-small.webp");

  return (
    <View
      aria-hidden
      style={[styles.frame, layout.center, { width: size, height: size, backgroundColor: palette.primaryTint }, style]}
    >
      <Image
        source={
          url ? { uri: resolveServerUrl(variantUrl) } : illustrations[businessType ?? store?.businessType ?? "other"]
        }
        recyclingKey={url}
        contentFit={url ? contentFit : "contain"}
        accessibilityLabel=""
        style={url ? StyleSheet.absoluteFill : styles.illustration}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: radii.tile },
  illustration: { width: "60%", height: "60%" },
});
