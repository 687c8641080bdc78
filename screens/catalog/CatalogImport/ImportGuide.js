import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import EmptyState from "../../../components/EmptyState";
import SectionHeader from "../../../components/SectionHeader";
import Text from "../../../components/Text";
import { useStore } from "../../../state/store";
import { colors, radii, spacing } from "../../../theme";

const COLUMN_WEIGHTS = [7, 5, 6.5, 6.5];

export default function ImportGuide() {
  const { t } = useTranslation("staff");
  const exampleRows = t(`catalogImport.examples.${useStore().kind}`, { returnObjects: true });

  return (
    <>
      <EmptyState
        illustration="catalog"
        title={t("catalogImport.introTitle")}
        message={t("catalogImport.introMessage")}
        style={styles.intro}
      />
      <Card>
        <SectionHeader title={t("catalogImport.ownFileTitle")} />
        <View style={styles.table}>
          {exampleRows.map((cells, rowIndex) => (
            <View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.bodyRow]}>
              {cells.map((cell, columnIndex) => (
                <Text
                  key={columnIndex}
                  variant={rowIndex === 0 ? "captionStrong" : "caption"}
                  color={rowIndex === 0 ? "primaryDark" : "text"}
                  maxFontSizeMultiplier={1.1}
                  style={{ flex: COLUMN_WEIGHTS[columnIndex] }}
                >
                  {cell}
                </Text>
              ))}
            </View>
          ))}
        </View>
        <Text variant="caption" color="textMuted">
          {t("catalogImport.ownFileMessage")}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: spacing.sm, paddingHorizontal: spacing.sm },
  table: { overflow: "hidden", borderRadius: radii.tile, borderWidth: 1, borderColor: colors.border },
  row: { flexDirection: "row", paddingHorizontal: 10, paddingVertical: spacing.sm },
  headerRow: { backgroundColor: colors.primaryTint },
  bodyRow: { borderTopWidth: 1, borderColor: colors.border },
});
