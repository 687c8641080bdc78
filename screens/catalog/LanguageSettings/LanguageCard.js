import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "../../../components/Badge";
import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import ListRow from "../../../components/ListRow";
import ProgressBar from "../../../components/ProgressBar";
import Text from "../../../components/Text";
import { useStore } from "../../../state/store";
import { colors, layout, radii, sizes } from "../../../theme";
import { getLanguage } from "../../../utils/languages";

/** A language and how many of the store's `itemCount` items have a name in it. */
export default function LanguageCard({ coverage: { lang, missingItemCount }, itemCount, onPress }) {
  const { t } = useTranslation("staff");
  const isDefault = useStore().defaultLang === lang;
  const { englishName, nativeName } = getLanguage(lang);
  const namedCount = itemCount - missingItemCount;

  return (
    <Card onPress={onPress}>
      <ListRow
        leading={
          <View aria-hidden style={[layout.center, styles.code, isDefault && styles.defaultCode]}>
            <Text variant="label" color={isDefault ? "onPrimary" : "primaryDark"} maxFontSizeMultiplier={1.2}>
              {lang.split("-")[0].toUpperCase()}
            </Text>
          </View>
        }
        title={englishName}
        subtitle={isDefault ? t("languages.default") : nativeName}
        trailing={
          missingItemCount > 0 ? (
            <Badge tone="warning" label={t("languages.missingCount", { count: missingItemCount })} />
          ) : (
            <Badge tone="success" label={t("languages.complete")} />
          )
        }
        unpadded
      />
      {itemCount > 0 && (
        <View style={styles.progress}>
          <ProgressBar fraction={namedCount / itemCount} />
          <View style={layout.tightRow}>
            <Text variant="caption" color="textMuted" style={layout.fill}>
              {t("languages.namedCount", { namedCount, itemCount })}
            </Text>
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  code: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.tile,
    backgroundColor: colors.primaryTint,
  },
  defaultCode: { backgroundColor: colors.primary },
  progress: { gap: 6 },
});
