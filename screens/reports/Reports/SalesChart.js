import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStore } from "../../../state/store";
import { colors, layout, spacing, typography } from "../../../theme";

const CHART_HEIGHT = 136;
const BAR_WIDTH_RATIO = 0.8;
const MAX_LABEL_COUNT = 7;
const LABEL_WIDTH = 44;
const SCALE_STEPS = [1, 2, 3, 4, 6, 8, 10];
const AXIS_LABEL_FORMATS = {
  hour: { hour: "numeric" },
  weekday: { weekday: "short" },
  day: { day: "numeric" },
  month: { month: "short" },
};
const CAPTION_FORMATS = {
  hour: { hour: "numeric", minute: "2-digit" },
  day: { weekday: "short", day: "numeric", month: "short" },
  month: { month: "long", year: "numeric" },
};

/** Rounds `value` up to a number whose half is also a round number. */
function calculateAxisMaximum(value) {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(value, 1)));
  return SCALE_STEPS.find((step) => step * magnitude >= value) * magnitude;
}

// Hermes on iOS has no compact notation in Intl.NumberFormat.
function abbreviateNumber(value) {
  if (value >= 1e6) return `${value / 1e6}M`;
  return value >= 1e3 ? `${value / 1e3}k` : String(value);
}

/** A bar per bucket. The pressed bar, or else the latest with sales, is highlighted and captioned. */
export default function SalesChart({ buckets, unit }) {
  const { currencyExponent } = useStore();
  const { formatInstant, formatMoney, getCurrencySymbol } = useFormatters();
  const [plotWidth, setPlotWidth] = useState(0);
  const [pressedIndex, setPressedIndex] = useState(null);

  const selectedBucket = buckets[pressedIndex] ?? buckets.findLast((bucket) => bucket.amountMinor > 0) ?? buckets[0];
  const maximumMinor = calculateAxisMaximum(Math.max(...buckets.map((bucket) => bucket.amountMinor)));
  const slotWidth = plotWidth / buckets.length;
  const labelInterval = Math.ceil(buckets.length / MAX_LABEL_COUNT);
  const labelFormat = AXIS_LABEL_FORMATS[unit === "day" && labelInterval === 1 ? "weekday" : unit];

  return (
    <View style={layout.stack}>
      <Text variant="captionStrong" color="primaryDark" align="right">
        {`${formatInstant(selectedBucket.start, CAPTION_FORMATS[unit])} · ${formatMoney(selectedBucket.amountMinor)}`}
      </Text>
      <View style={styles.chart}>
        <View style={styles.valueAxis}>
          {[maximumMinor, maximumMinor / 2, 0].map((amountMinor) => (
            <Text key={amountMinor} variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
              {getCurrencySymbol() + abbreviateNumber(amountMinor / 10 ** currencyExponent)}
            </Text>
          ))}
        </View>
        <View onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)} style={styles.plot}>
          {plotWidth > 0 && (
            <BarChart
              key={plotWidth}
              data={buckets.map((bucket) => ({
                value: bucket.amountMinor,
                frontColor: bucket === selectedBucket ? colors.primary : `${colors.primary}47`,
              }))}
              onPress={(bar, index) => setPressedIndex(index)}
              maxValue={maximumMinor}
              height={CHART_HEIGHT}
              width={plotWidth}
              barWidth={slotWidth * BAR_WIDTH_RATIO}
              spacing={slotWidth * (1 - BAR_WIDTH_RATIO)}
              initialSpacing={(slotWidth * (1 - BAR_WIDTH_RATIO)) / 2}
              endSpacing={0}
              barBorderRadius={Math.min(spacing.sm, slotWidth / 3)}
              yAxisLabelWidth={0}
              yAxisExtraHeight={0}
              yAxisThickness={0}
              xAxisThickness={0}
              hideYAxisText
              hideRules
              disableScroll
            />
          )}
          {buckets.map(
            ({ start }, index) =>
              index % labelInterval === 0 && (
                <Text
                  key={start}
                  variant="caption"
                  color="textMuted"
                  align="center"
                  maxFontSizeMultiplier={1}
                  style={[styles.timeLabel, { start: slotWidth * (index + 0.5) - LABEL_WIDTH / 2 }]}
                >
                  {formatInstant(start, labelFormat)}
                </Text>
              ),
          )}
        </View>
      </View>
    </View>
  );
}

const { lineHeight } = typography.caption;

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: spacing.xs },
  valueAxis: { justifyContent: "space-between", height: CHART_HEIGHT + lineHeight, marginTop: -lineHeight / 2 },
  plot: { flex: 1, height: CHART_HEIGHT + lineHeight + spacing.sm },
  timeLabel: { position: "absolute", bottom: 0, width: LABEL_WIDTH },
});
