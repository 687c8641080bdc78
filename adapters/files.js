import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const files = {
  /** Returns a multipart body whose `file` field is the local file `{uri, name, type}`. */
  async buildUploadForm(file) {
    const form = new FormData();
    form.append("file", file);
    return form;
  },

  /** Downloads `url` to the cache directory and opens the system share sheet for it. */
  async shareDownload({ url, headers, fileName, mimeType }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },
};
