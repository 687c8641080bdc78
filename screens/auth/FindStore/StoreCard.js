import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import CornerCircle from "../../../components/CornerCircle";
import Icon from "../../../components/Icon";
import Photo from "../../../components/Photo";
import Text from "../../../components/Text";
import { PaletteContext } from "../../../state/store";
import { colors, layout, palettes, radii, sizes, spacing } from "../../../theme";

export const STORE_CARD_HEIGHT = 110;

/** A search result, in the brand colours of its store. */
export default function StoreCard({ store, onPress }) {
  const palette = palettes[store.palette];

  return (
    <PaletteContext value={palette}>
      <Card onPress={onPress} style={[layout.row, styles.card, { backgroundColor: palette.primaryTint }]}>
        <CornerCircle />
        <Photo url={store.logoUrl} businessType={store.businessType} size={80} style={styles.logo} />
        <View style={styles.details}>
          <Text variant="title" color="primaryDeep" numberOfLines={3}>
            {store.name}
          </Text>
          <Text variant="caption" numberOfLines={3}>
            {store.address}
          </Text>
        </View>
        <View style={[layout.center, styles.arrow, { backgroundColor: palette.primary }]}>
          <Icon name="arrow-forward" size={18} color="onPrimary" />
        </View>
      </Card>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: STORE_CARD_HEIGHT, overflow: "hidden" },
  logo: { borderRadius: radii.card, borderWidth: 3, borderColor: colors.surface, backgroundColor: colors.surface },
  details: { flex: 1, gap: spacing.xs / 2 },
  arrow: { width: sizes.chip, height: sizes.chip, borderRadius: radii.full },
});
