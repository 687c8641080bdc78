import { useTranslation } from "react-i18next";

import Card from "../../../components/Card";
import ListRow from "../../../components/ListRow";
import ProgressBar from "../../../components/ProgressBar";
import Spinner from "../../../components/Spinner";

export default function UploadProgress({ fileName, progress, processingLabel }) {
  const { t } = useTranslation("staff");
  const percent = Math.round(progress * 100);
  const status = percent < 100 ? t("catalogImport.uploading", { percent }) : processingLabel;

  return (
    <Card>
      <ListRow icon="document-text-outline" title={fileName} subtitle={status} trailing={<Spinner />} unpadded />
      <ProgressBar fraction={progress} label={status} />
    </Card>
  );
}
