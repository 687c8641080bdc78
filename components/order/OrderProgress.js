import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { useHasLargeText } from "../../hooks/useHasLargeText";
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

function StepMarker({ index, currentIndex }) {
  const palette = usePalette();
  const isReached = index <= currentIndex;

  return (
    <View style={styles.track}>
      <RailSegment visible={index > 0} filled={isReached} />
      <View
        style={[styles.marker, layout.center, { backgroundColor: isReached ? palette.primary : palette.neutralTint }]}
      >
        <Icon
          name={index < currentIndex ? "checkmark" : STEP_ICONS[STEPS[index]]}
          size={16}
          color={isReached ? "onPrimary" : "textMuted"}
        />
      </View>
      <RailSegment visible={index < STEPS.length - 1} filled={index < currentIndex} />
    </View>
  );
}

/** One label that may be wider than its step. The spacers move it under the step at `index`. */
function CompactLabel({ index, label }) {
  return (
    <View style={styles.compactLabel}>
      <View style={{ flex: index }} />
      <Text variant="label" align="center" style={styles.compactText}>
        {label}
      </Text>
      <View style={{ flex: STEPS.length - 1 - index }} />
    </View>
  );
}

/**
 * The five-step rail of an order that was not rejected or cancelled.
 * If the five labels do not fit on one line, only the current step has a label.
 */
export default function OrderProgress({ status }) {
  const { t } = useTranslation();
  const currentIndex = STEPS.indexOf(status);
  const { lineHeight } = useTypography().caption;
  const { width } = useWindowDimensions();
  const [overflowWidth, setOverflowWidth] = useState(0);
  const isCompact = useHasLargeText() || width <= overflowWidth;

  function detectWrapping({ nativeEvent }) {
    if (Math.round(nativeEvent.layout.height / lineHeight) > 1) setOverflowWidth(width);
  }

  return (
    <View accessible role="img" aria-label={t(`order.${status}`)}>
      <View style={styles.rail}>
        {STEPS.map((step, index) => (
          <View key={step} style={styles.step}>
            <StepMarker index={index} currentIndex={currentIndex} />
            {!isCompact && (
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
        ))}
      </View>
      {isCompact && <CompactLabel index={currentIndex} label={t(`order.${status}`)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { flexDirection: "row", marginHorizontal: -spacing.sm },
  step: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  track: { flexDirection: "row", alignItems: "center" },
  segment: { flex: 1, height: 3 },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radii.full },
  label: { paddingHorizontal: spacing.xs },
  compactLabel: { flexDirection: "row", marginTop: 6 },
  compactText: { flexShrink: 1 },
});
