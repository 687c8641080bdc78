import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { useTypography } from "../../hooks/useTypography";
import { usePalette } from "../../state/store";
import { layout, radii, spacing } from "../../theme";
import Icon from "../Icon";
import Text from "../Text";

const STEP_ICONS = {
  placed: "receipt-outline",
  accepted: "thumbs-up-outline",
  ready: "bag-check-outline",
  out_for_delivery: "bicycle-outline",
  delivered: "home-outline",
};
const STEPS = Object.keys(STEP_ICONS);
const MARKER_SIZE = 30;

/** Only a segment that fills while it is on screen is animated, because an animated view is slow to mount. */
function RailSegment({ visible, filled }) {
  const palette = usePalette();
  const [wasFilled] = useState(filled);
  const fillStyle = { backgroundColor: palette.primary };

  if (!visible) return <View style={styles.segment} />;
  if (filled && wasFilled) return <View style={[styles.segment, fillStyle]} />;
  return (
    <View style={[styles.segment, { backgroundColor: palette.border }]}>
      {filled && <Animated.View entering={FadeIn} style={[layout.fill, fillStyle]} />}
    </View>
  );
}

/**
 * The five-step rail of an order that was not rejected or cancelled.
 * If the five labels do not fit on one line, only the current step has a label.
 */
export default function OrderProgress({ status }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const currentIndex = STEPS.indexOf(status);
  const { lineHeight } = useTypography().caption;
  const [isCompact, setIsCompact] = useState(false);

  function detectWrapping({ nativeEvent }) {
    if (Math.round(nativeEvent.layout.height / lineHeight) > 1) setIsCompact(true);
  }

  return (
    <View accessible role="img" aria-label={t(`order.${status}`)} style={styles.rail}>
      {STEPS.map((step, index) => {
        const isReached = index <= currentIndex;
        return (
          <View key={step} style={styles.step}>
            <View style={styles.track}>
              <RailSegment visible={index > 0} filled={isReached} />
              <View
                style={[
                  styles.marker,
                  layout.center,
                  { backgroundColor: isReached ? palette.primary : palette.neutralTint },
                ]}
              >
                <Icon
                  name={index < currentIndex ? "checkmark" : STEP_ICONS[step]}
                  size={16}
                  color={isReached ? "onPrimary" : "textMuted"}
                />
              </View>
              <RailSegment visible={index < STEPS.length - 1} filled={index < currentIndex} />
            </View>
            {(!isCompact || index === currentIndex) && (
              <Text
                onLayout={detectWrapping}
                variant={index === currentIndex ? "captionStrong" : "caption"}
                color={index === currentIndex ? "text" : "textMuted"}
                align="center"
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {t(`order.${step}`)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { flexDirection: "row", marginHorizontal: -spacing.sm },
  step: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  track: { flexDirection: "row", alignItems: "center" },
  segment: { flex: 1, height: 3 },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radii.full },
  label: { paddingHorizontal: 1, letterSpacing: -0.2 },
});
