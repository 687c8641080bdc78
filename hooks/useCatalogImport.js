import { useState } from "react";

import { useApiMutation } from "./useApi";
import { CATALOG_OPERATION_IDS } from "./useItems";
import { api, ApiError } from "../api/client";
import { useAdapters } from "../state/adapters";
import { useStore } from "../state/store";

const MAX_FILE_MEGABYTES = 10;
const FILE_ERROR_CODES = [
  "category_limit_reached",
  "import_duplicate_column",
  "import_header_not_found",
  "import_malformed",
  "import_not_csv",
  "import_too_many_columns",
  "import_too_many_rows",
  "payload_too_large",
];

/** Uploads `{file, outletId, updateStock}`, where `file` is a picked document. `uploadProgress` runs from 0 to 1. */
export function useCatalogImport({ dryRun }) {
  const storeId = useStore().id;
  const { files } = useAdapters();
  const [uploadProgress, setUploadProgress] = useState(0);

  async function uploadFile({ file, ...params }) {
    if (file.size > MAX_FILE_MEGABYTES * 2 ** 20) {
      throw new ApiError({
        code: "payload_too_large",
        message: `file size=${file.size} exceeds ${MAX_FILE_MEGABYTES} MB`,
        params: { maxMegabytes: MAX_FILE_MEGABYTES },
      });
    }
    setUploadProgress(0);
    const form = await files.buildUploadForm({ uri: file.uri, name: "catalog.csv", type: "text/csv" });
    return api.importItems({ storeId, dryRun, ...params }, form, {
      onUploadProgress: ({ progress = 0 }) => setUploadProgress(progress),
    });
  }

  const mutation = useApiMutation({
    request: uploadFile,
    invalidates: dryRun ? [] : CATALOG_OPERATION_IDS,
    inlineErrorCodes: dryRun ? FILE_ERROR_CODES : [],
  });
  return { ...mutation, uploadProgress };
}
