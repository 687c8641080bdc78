import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion, useSharedValue } from "react-native-reanimated";
import { Carousel, Pagination } from "react-native-reanimated-carousel";

import BannerCard, { useBannerHeight } from "./BannerCard";
import Touchable from "./Touchable";
import { useStorefrontBanners } from "../hooks/useBanners";
import { usePalette } from "../state/store";
import { colors, spacing } from "../theme";

const AUTOPLAY_INTERVAL_MS = 6000;
const DOT_STYLE = { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.inputBorder };

// Leaves vertical drags to the list that contains the carousel.
const configurePanGesture = (gesture) => gesture.activeOffsetX([-10, 10]);

function BannerSlide({ banner }) {
  const navigation = useNavigation();
  const card = <BannerCard {...banner} />;

  if (!banner.linkItemId) return <View style={styles.slide}>{card}</View>;
  return (
    <Touchable
      aria-label={banner.title ? undefined : banner.linkItemName}
      onPress={() => navigation.navigate("Item", { itemId: banner.linkItemId })}
      style={styles.slide}
    >
      {card}
    </Touchable>
  );
}

/** The store's banners. They slide through the screen's margins, and advance by themselves until touched. */
export default function BannerCarousel() {
  const { data: banners = [] } = useStorefrontBanners();
  const { primary } = usePalette();
  const height = useBannerHeight();
  const progress = useSharedValue(0);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [isTouched, setIsTouched] = useState(false);

  if (banners.length === 0) return null;
  if (banners.length === 1) {
    return (
      <View style={styles.container}>
        <BannerSlide banner={banners[0]} />
      </View>
    );
  }

  return (
    <View onTouchStart={() => setIsTouched(true)} style={styles.container}>
      <Carousel
        data={banners}
        keyExtractor={(banner) => banner.id}
        renderItem={({ item }) => <BannerSlide banner={item} />}
        loop
        autoplay={isFocused && !isTouched && !isMotionReduced}
        autoplayInterval={AUTOPLAY_INTERVAL_MS}
        progress={progress}
        onConfigurePanGesture={configurePanGesture}
        style={{ width: "100%", height }}
      />
      <Pagination
        count={banners.length}
        progress={progress}
        containerStyle={styles.pagination}
        dotStyle={DOT_STYLE}
        activeDotStyle={{ ...DOT_STYLE, backgroundColor: primary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginHorizontal: -spacing.lg },
  slide: { marginHorizontal: spacing.lg },
  pagination: { alignSelf: "center", gap: 6 },
});
