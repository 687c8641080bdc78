import { StyleSheet, View } from "react-native";

import Card from "./Card";
import RowGroup from "./RowGroup";
import { SkeletonBlock, SkeletonRow } from "./Skeleton";
import { layout, radii, sizes, spacing } from "../theme";

const repeatShape = (count, renderShape) => Array.from({ length: count }, (_, index) => renderShape(index));

/** The shape of a `SectionHeader`. Like the other shapes, it goes inside a `Skeleton`. */
export function SkeletonHeading() {
  return <SkeletonBlock width="35%" height={18} style={styles.heading} />;
}

/** The shape of a map, a banner or another picture. */
export function SkeletonPicture({ width, height }) {
  return <SkeletonBlock width={width} height={height} style={styles.picture} />;
}

/** The shape of cards that start with an edge-to-edge picture. */
export function SkeletonCoverCards({ count, coverHeight }) {
  return repeatShape(count, (index) => (
    <Card key={index} style={styles.coverCard}>
      <SkeletonBlock height={coverHeight} style={styles.cover} />
      <SkeletonBlock width="85%" />
      <SkeletonBlock width="45%" />
    </Card>
  ));
}

/** The shape of a centred illustration above a title and a sentence. */
export function SkeletonIntro() {
  return (
    <View style={styles.intro}>
      <SkeletonPicture width={104} height={104} />
      <SkeletonBlock width="65%" height={26} />
      <SkeletonBlock width="80%" />
    </View>
  );
}

/** The shape of a `RowGroup`. */
export function SkeletonRows({ count }) {
  return (
    <RowGroup>
      {repeatShape(count, (index) => (
        <View key={index} style={styles.row}>
          <SkeletonRow />
        </View>
      ))}
    </RowGroup>
  );
}

/** The shape of a card of form fields. */
export function SkeletonFields({ count }) {
  return (
    <Card>
      {repeatShape(count, (index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width="30%" />
          <SkeletonBlock height={sizes.control} style={styles.input} />
        </View>
      ))}
    </Card>
  );
}

/** The shape of a card with a `MetricRow`. */
export function SkeletonMetrics({ count }) {
  return (
    <Card style={layout.row}>
      {repeatShape(count, (index) => (
        <View key={index} style={styles.metric}>
          <SkeletonBlock width="55%" height={26} />
          <SkeletonBlock width="80%" height={12} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: 5 },
  picture: { borderRadius: radii.card },
  coverCard: { paddingBottom: spacing.xl, overflow: "hidden" },
  cover: { margin: -spacing.card, marginBottom: spacing.sm, borderRadius: 0 },
  intro: { alignItems: "center", gap: spacing.md, paddingVertical: spacing.lg },
  row: { paddingVertical: spacing.md },
  field: { gap: spacing.sm, paddingTop: spacing.xs },
  input: { borderRadius: radii.input, opacity: 0.5 },
  metric: { flex: 1, alignItems: "center", gap: 6 },
});
