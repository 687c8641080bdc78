import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import ListRow from "../../../components/ListRow";
import { colors, radii, spacing } from "../../../theme";

export default function UploadProgress({ fileName, progress, processingLabel }) {
  const { t } = useTranslation("staff");
  const percent = Math.round(progress * 100);
  const status = percent < 100 ? t("catalogImport.uploading", { percent }) : processingLabel;

  return (
    <Card>
      <ListRow
        icon="document-text-outline"
        title={fileName}
        subtitle={status}
        trailing={<ActivityIndicator color={colors.primary} aria-hidden />}
        style={styles.file}
      />
      <View accessible role="progressbar" aria-label={status} aria-valuenow={percent} style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  file: { paddingVertical: 0 },
  track: { overflow: "hidden", borderRadius: radii.full, backgroundColor: colors.primaryTint },
  bar: { height: spacing.sm, borderRadius: radii.full, backgroundColor: colors.primary },
});
