import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import EmptyState from "../../../components/EmptyState";
import SectionHeader from "../../../components/SectionHeader";
import Text from "../../../components/Text";
import { useStore } from "../../../state/store";
import { colors, radii, spacing } from "../../../theme";

/** One column of the example, as wide as its longest cell. */
function ExampleColumn({ cells }) {
  return (
    <View style={styles.column}>
      {cells.map((cell, rowIndex) => (
        <View key={rowIndex} style={[styles.cell, rowIndex === 0 ? styles.headerCell : styles.bodyCell]}>
          <Text variant={rowIndex === 0 ? "captionStrong" : "caption"} color={rowIndex === 0 ? "primaryDark" : "text"}>
            {cell}
          </Text>
        </View>
      ))}
    </View>
  );
}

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
        <ScrollView horizontal style={styles.table} contentContainerStyle={styles.column}>
          {exampleRows[0].map((heading, columnIndex) => (
            <ExampleColumn key={heading} cells={exampleRows.map((cells) => cells[columnIndex])} />
          ))}
        </ScrollView>
        <Text variant="caption" color="textMuted">
          {t("catalogImport.ownFileMessage")}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: spacing.sm, paddingHorizontal: spacing.sm },
  table: { borderRadius: radii.tile, borderWidth: 1, borderColor: colors.border },
  column: { flexGrow: 1 },
  cell: { padding: spacing.sm },
  headerCell: { backgroundColor: colors.primaryTint },
  bodyCell: { borderTopWidth: 1, borderColor: colors.border },
});
