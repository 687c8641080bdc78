import { onlineManager } from "@tanstack/react-query";

import { useApiMutation } from "./useApi";
import { api, ApiError, getAuthorizationHeaders } from "../api/client";
import { useAdapters } from "../state/adapters";
import { useStore } from "../state/store";

/** A mutation that downloads the CSV of `{operationId, params}` as `fileName` and opens the share sheet for it. */
export function useCsvExport() {
  const { files } = useAdapters();
  const storeId = useStore().id;

  return useApiMutation({
    request: async ({ operationId, params, fileName }) => {
      if (!onlineManager.isOnline())
        throw new ApiError({ code: "offline", message: `${operationId} requested offline` });
      const url = api.getUri(api.api.getAxiosConfigForOperation(operationId, [{ storeId, ...params }]));
      await files.shareDownload({ url, headers: getAuthorizationHeaders(), fileName, mimeType: "text/csv" });
      return { data: null };
    },
  });
}
