import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import Card from "../../../components/Card";
import ListRow from "../../../components/ListRow";
import ProgressBar from "../../../components/ProgressBar";
import { colors } from "../../../theme";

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
      <ProgressBar fraction={progress} label={status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  file: { paddingVertical: 0 },
});
