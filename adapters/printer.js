import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { prepareExportFile } from "./files";

export const printer = {
  /** Opens the system print dialog. */
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // iOS rejects when the dialog is closed without printing.
      if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
    }
  },

  /** Renders `html` to a PDF file and opens the system share sheet for it. */
  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html });
    const namedFile = prepareExportFile(fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
};
