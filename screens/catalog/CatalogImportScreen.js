import { getDocumentAsync } from "expo-document-picker";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import ImportGuide from "./CatalogImport/ImportGuide";
import ImportPreview from "./CatalogImport/ImportPreview";
import ProblemList from "./CatalogImport/ProblemList";
import UploadProgress from "./CatalogImport/UploadProgress";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import FormSelectField from "../../components/form/FormSelectField";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import { useCatalogImport } from "../../hooks/useCatalogImport";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useOutlets } from "../../hooks/useOutlets";
import { useSelectedOutletId } from "../../state/outlet";
import { useStore } from "../../state/store";
import { catchDeviceErrors } from "../../utils/deviceErrors";

export default function CatalogImportScreen({ navigation }) {
  const { t } = useTranslation("staff");
  const { kind, mode } = useStore();
  const getErrorMessage = useErrorMessage();
  const { data: outlets = [] } = useOutlets();
  const defaultOutletId = useSelectedOutletId() ?? outlets.find((outlet) => outlet.active)?.id;
  const { control, setValue } = useForm({ values: { outletId: defaultOutletId, updateStock: false } });
  const { outletId, updateStock } = useWatch({ control });
  const preview = useCatalogImport({ dryRun: true });
  const catalogImport = useCatalogImport({ dryRun: false });
  const file = preview.variables?.file;
  const title = t("catalogImport.title");
  const needsOutlet = outlets.length > 1 && (kind === "product" || mode === "multi");

  const pickFile = catchDeviceErrors(async () => {
    // Android file providers give a CSV many different MIME types, so the picker accepts them all.
    const { canceled, assets } = await getDocumentAsync();
    if (!canceled) preview.mutate({ file: assets[0], outletId });
  });

  if (catalogImport.data) {
    const { errors, skippedCount } = catalogImport.data;
    return (
      <Screen title={title} footer={<Button label={t("common.done")} onPress={() => navigation.goBack()} />}>
        <EmptyState
          illustration="success"
          title={t("catalogImport.doneTitle")}
          message={t("catalogImport.doneMessage", { replace: catalogImport.data })}
        />
        <ProblemList title={t("catalogImport.skippedRows")} tone="danger" problems={errors} count={skippedCount} />
      </Screen>
    );
  }

  if (preview.isPending || catalogImport.isPending) {
    return (
      <Screen title={title}>
        <UploadProgress
          fileName={file.name}
          progress={(preview.isPending ? preview : catalogImport).uploadProgress}
          processingLabel={t(preview.isPending ? "catalogImport.checking" : "catalogImport.importing")}
        />
      </Screen>
    );
  }

  if (preview.data) {
    const count = preview.data.createdCount + preview.data.updatedCount;
    return (
      <Screen
        title={title}
        subtitle={t("catalogImport.nothingSaved")}
        footer={
          count > 0 ? (
            <Button
              label={t("catalogImport.submit", { count })}
              onPress={() => catalogImport.mutate({ ...preview.variables, updateStock })}
            />
          ) : (
            <Button label={t("catalogImport.chooseAnotherFile")} onPress={pickFile} />
          )
        }
      >
        <ImportPreview
          fileName={file.name}
          result={preview.data}
          updateStock={updateStock}
          onUpdateStockChange={(value) => setValue("updateStock", value)}
          onChangeFile={preview.reset}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          {needsOutlet && (
            <FormSelectField
              control={control}
              name="outletId"
              label={t("catalogImport.outlet", { context: mode })}
              options={outlets.map((outlet) => ({ value: outlet.id, label: outlet.name }))}
            />
          )}
          <Button icon="document-outline" label={t("catalogImport.chooseFile")} onPress={pickFile} />
        </>
      }
    >
      {preview.error && <Notice tone="danger" message={getErrorMessage(preview.error)} />}
      <ImportGuide />
    </Screen>
  );
}
