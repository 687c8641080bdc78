import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import Card from "./Card";
import { usePalette } from "../state/store";
import { layout, radii, sizes, spacing } from "../theme";

const MIN_TALL_CARD_HEIGHT = 116;

export function SkeletonBlock({ width, height = 14, style }) {
  return <View style={[{ width, height, borderRadius: radii.tile, backgroundColor: usePalette().border }, style]} />;
}

export function SkeletonRow() {
  return (
    <View style={layout.row}>
      <SkeletonBlock width={sizes.touchTarget} height={sizes.touchTarget} />
      <View style={styles.lines}>
        <SkeletonBlock width="55%" />
        <SkeletonBlock width="85%" />
      </View>
    </View>
  );
}

/** A pulsing placeholder: `children` made of `SkeletonBlock`s, or else one card for each of `cardHeights`. */
export default function Skeleton({ cardHeights = [74, 74, 74, 74], children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t("common.loading")} style={[layout.stack, pulseStyle]}>
      {children ??
        cardHeights.map((height, index) => (
          <Card key={index} style={{ height }}>
            <SkeletonRow />
            {height >= MIN_TALL_CARD_HEIGHT && <SkeletonBlock height="auto" style={styles.body} />}
          </Card>
        ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, opacity: 0.5 },
  lines: { flex: 1, gap: spacing.sm },
});
