import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const getExportDirectory = () => new Directory(Paths.cache, "exports");

/** Returns the destination of a report or a receipt that is about to be shared. */
export function prepareExportFile(fileName) {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const files = {
  /** Returns a multipart body whose `file` field is the local file `{uri, name, type}`. */
  async buildUploadForm(file) {
    const form = new FormData();
    form.append("file", file);
    return form;
  },

  /** Downloads `url` to the cache directory and opens the system share sheet for it. */
  async shareDownload({ url, headers, fileName, mimeType }) {
    const file = await File.downloadFileAsync(url, prepareExportFile(fileName), { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },

  async deleteExports() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
