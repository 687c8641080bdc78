import { StyleSheet, View } from "react-native";

import { ITEM_PHOTO_ASPECT_RATIO } from "../../components/ItemTile";
import Skeleton, { SkeletonBlock } from "../../components/Skeleton";
import { layout, radii, spacing } from "../../theme";

function TileSkeleton() {
  return (
    <View style={styles.tile}>
      <SkeletonBlock height="auto" style={styles.photo} />
      <SkeletonBlock width="35%" />
      <SkeletonBlock width="80%" />
    </View>
  );
}

export default function ItemGridSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2].map((rowIndex) => (
        <View key={rowIndex} style={layout.row}>
          <TileSkeleton />
          <TileSkeleton />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.sm, paddingBottom: spacing.sm },
  photo: { aspectRatio: ITEM_PHOTO_ASPECT_RATIO, borderRadius: radii.card },
});
