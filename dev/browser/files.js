export const files = {
  async buildUploadForm({ uri, name }) {
    const form = new FormData();
    form.append("file", await (await fetch(uri)).blob(), name);
    return form;
  },

  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`download of ${url} failed with status=${response.status}`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
  },

  // A download belongs to the browser, so the preview keeps no copy.
  async deleteExports() {},
};
