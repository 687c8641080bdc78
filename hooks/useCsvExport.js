import { useApiMutation } from "./useApi";
import { api, getAuthorizationHeaders } from "../api/client";
import { useAdapters } from "../state/adapters";
import { useStore } from "../state/store";

/** A mutation that downloads the CSV of `{operationId, params}` as `fileName` and opens the share sheet for it. */
export function useCsvExport() {
  const { files } = useAdapters();
  const storeId = useStore().id;

  return useApiMutation({
    request: ({ operationId, params, fileName }) => {
      // The file system downloads the response, so that a large file never passes through JavaScript.
      async function downloadFile(config) {
        const headers = getAuthorizationHeaders();
        await files.shareDownload({ url: api.getUri(config), headers, fileName, mimeType: "text/csv" });
        return { data: null, config };
      }
      return api[operationId]({ storeId, ...params }, undefined, { adapter: downloadFile });
    },
  });
}
