import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import SectionHeader from "../../../components/SectionHeader";
import Text from "../../../components/Text";
import Touchable from "../../../components/Touchable";
import { useHasLargeText } from "../../../hooks/useHasLargeText";
import { layout, palettes, radii, sizes, spacing } from "../../../theme";

export default function PalettePicker({ value, onChange }) {
  const { t } = useTranslation("staff");
  const hasLargeText = useHasLargeText();

  return (
    <Card>
      <View>
        <SectionHeader title={t("brand.colour")} />
        <Text variant="caption" color="textMuted">
          {t("brand.colourHint")}
        </Text>
      </View>
      <View role="radiogroup" style={styles.grid}>
        {Object.entries(palettes).map(([name, { primary }]) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === value}
            onPress={() => onChange(name)}
            style={[styles.option, hasLargeText && styles.wideOption]}
          >
            <View style={[styles.swatch, layout.center, { backgroundColor: primary }]}>
              {name === value && <Icon name="checkmark" color="onPrimary" />}
            </View>
            <Text variant={name === value ? "captionStrong" : "caption"}>{t(`brand.palettes.${name}`)}</Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md },
  option: { alignItems: "center", gap: spacing.xs, width: "25%" },
  wideOption: { width: "50%" },
  swatch: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.full },
});
