import { LinearGradient } from "expo-linear-gradient";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "../../../components/Icon";
import Text from "../../../components/Text";
import Touchable from "../../../components/Touchable";
import { layout, radii, sizes } from "../../../theme";
import { bannerGradients } from "../../../theme/bannerGradients";

export default function ThemeField({ control }) {
  const { t } = useTranslation("staff");
  const { value: selectedTheme, onChange } = useController({ control, name: "theme" }).field;

  return (
    <View style={styles.field}>
      <Text variant="label">{t("banners.background")}</Text>
      <View role="radiogroup" aria-label={t("banners.background")} style={styles.options}>
        {Object.entries(bannerGradients).map(([theme, gradientColors]) => (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={theme === selectedTheme}
            aria-label={t(`banners.themes.${theme}`)}
            hitSlop={3}
            onPress={() => onChange(theme)}
            style={layout.fill}
          >
            <LinearGradient colors={gradientColors} style={[styles.swatch, layout.center]}>
              {theme === selectedTheme && <Icon name="checkmark-circle" />}
            </LinearGradient>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  options: { flexDirection: "row", gap: 6 },
  swatch: { height: sizes.touchTarget, borderRadius: radii.tile },
});
