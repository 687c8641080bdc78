import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AddressSheet from "../../../components/AddressSheet";
import GradientHeader from "../../../components/GradientHeader";
import Icon from "../../../components/Icon";
import IconButton from "../../../components/IconButton";
import Photo from "../../../components/Photo";
import { MAX_HEADER_FONT_SCALE } from "../../../components/ScreenHeader";
import Text from "../../../components/Text";
import Touchable from "../../../components/Touchable";
import { useDestination } from "../../../hooks/useAddresses";
import { useCatalogOutlet } from "../../../hooks/useShopCatalog";
import { useStore } from "../../../state/store";
import { colors, layout, radii, sizes, spacing } from "../../../theme";
import { isolateText } from "../../../utils/bidi";
import LanguageSheet from "../LanguageSheet";
import { useDeliveryEstimate } from "../useDeliveryEstimate";

export default function ShopHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const { place } = useDestination(store.slug);
  const estimate = useDeliveryEstimate(useCatalogOutlet());
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const destinationLabel = place && [isolateText(place.label.split(", ")[0]), estimate].filter(Boolean).join(" · ");

  return (
    <GradientHeader>
      <View style={layout.row}>
        <Photo url={store.logoUrl} size={sizes.touchTarget} />
        <Touchable onPress={() => setOpenSheetName("address")} style={layout.fill}>
          <Text variant="title" color="onPrimary" numberOfLines={1}>
            {store.name}
          </Text>
          <View style={styles.destination}>
            <Icon name="location-outline" size={14} color="onPrimary" />
            <Text
              variant="caption"
              color="onPrimary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={styles.destinationLabel}
            >
              {destinationLabel || t("checkout.chooseAddress")}
            </Text>
            <Icon name="chevron-down" size={14} color="onPrimary" />
          </View>
        </Touchable>
        {store.langs.length > 1 && (
          <IconButton
            icon="language-outline"
            variant="onPrimary"
            label={t("shop.language")}
            onPress={() => setOpenSheetName("language")}
          />
        )}
      </View>
      <Touchable
        onPress={() => navigation.navigate("Search", { focusesInput: true })}
        style={[layout.tightRow, styles.search]}
      >
        <Icon name="search-outline" size={19} color="textMuted" />
        <Text color="textMuted" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} style={layout.fill}>
          {t("shop.searchIn", { storeName: store.name })}
        </Text>
      </Touchable>
      <AddressSheet visible={openSheetName === "address"} onClose={closeSheet} />
      <LanguageSheet visible={openSheetName === "language"} onClose={closeSheet} />
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  destination: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  destinationLabel: { flexShrink: 1 },
  search: { minHeight: 46, paddingHorizontal: spacing.card, borderRadius: radii.full, backgroundColor: colors.surface },
});
