import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import HorizontalScroller from "../../../components/HorizontalScroller";
import Photo from "../../../components/Photo";
import Text from "../../../components/Text";
import Touchable from "../../../components/Touchable";
import { useHasLargeText } from "../../../hooks/useHasLargeText";
import { useShopCategories } from "../../../hooks/useShopCatalog";
import { radii, spacing } from "../../../theme";

export const CATEGORY_PHOTO_SIZE = 66;

export default function CategoryRail() {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { data: categories = [] } = useShopCategories();

  if (categories.length === 0) return null;

  return (
    <HorizontalScroller>
      {categories.map(({ id, name, photoUrl }) => (
        <Touchable
          key={id}
          onPress={() => navigation.navigate("Category", { categoryId: id })}
          style={[styles.tile, hasLargeText && styles.wideTile]}
        >
          <Photo url={photoUrl} size={CATEGORY_PHOTO_SIZE} style={styles.photo} />
          <Text variant="captionMedium" align="center" numberOfLines={2}>
            {name}
          </Text>
        </Touchable>
      ))}
    </HorizontalScroller>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", gap: spacing.xs, minWidth: CATEGORY_PHOTO_SIZE + spacing.xs, maxWidth: 96 },
  wideTile: { maxWidth: 192, marginEnd: spacing.md },
  photo: { borderRadius: radii.card },
});
