import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import Photo from "../../../components/Photo";
import { colors, layout, radii, spacing } from "../../../theme";

export const PHOTO_ASPECT_RATIO = 1.08;

/** An item's photos, edge to edge and one page each. */
export default function ItemPhotos({ photos }) {
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);

  if (photos.length <= 1) return <Photo large url={photos[0]} style={styles.photo} />;

  return (
    <View onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)} style={styles.photo}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))}
      >
        {photos.map((url, index) => (
          <Photo key={index} large url={url} style={[styles.photo, { width: pageWidth }]} />
        ))}
      </ScrollView>
      <View style={[layout.tightRow, styles.dots]}>
        {photos.map((url, index) => (
          <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: 0 },
  dots: {
    position: "absolute",
    bottom: radii.sheet + spacing.md,
    alignSelf: "center",
    padding: 6,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
  dot: { width: 6, height: 6, borderRadius: radii.full, backgroundColor: colors.inputBorder },
  currentDot: { backgroundColor: colors.text },
});
