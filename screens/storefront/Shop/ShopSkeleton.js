import { StyleSheet, View } from "react-native";

import { CATEGORY_PHOTO_SIZE } from "./CategoryRail";
import { useBannerHeight } from "../../../components/BannerCard";
import Skeleton, { SkeletonBlock } from "../../../components/Skeleton";
import { SkeletonHeading, SkeletonPicture } from "../../../components/SkeletonShapes";
import { layout, spacing } from "../../../theme";
import ItemGridSkeleton from "../ItemGridSkeleton";

const CATEGORY_COUNT = 6;

/** The shape of a shop's banner, categories and items. */
export default function ShopSkeleton() {
  const bannerHeight = useBannerHeight();

  return (
    <View style={layout.stack}>
      <View aria-hidden>
        <Skeleton>
          <SkeletonPicture height={bannerHeight} />
          <View style={[layout.row, styles.categories]}>
            {Array.from({ length: CATEGORY_COUNT }, (_, index) => (
              <View key={index} style={styles.category}>
                <SkeletonPicture width={CATEGORY_PHOTO_SIZE} height={CATEGORY_PHOTO_SIZE} />
                <SkeletonBlock width="70%" height={12} />
              </View>
            ))}
          </View>
          <SkeletonHeading />
        </Skeleton>
      </View>
      <ItemGridSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  categories: { marginEnd: -spacing.lg, overflow: "hidden" },
  category: { alignItems: "center", gap: spacing.sm },
});
