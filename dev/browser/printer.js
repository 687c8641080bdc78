const createObjectUrl = (html) => URL.createObjectURL(new Blob([html], { type: "text/html" }));

export const printer = {
  async printHtml(html) {
    const page = window.open(createObjectUrl(html));
    page.addEventListener("load", () => page.print());
  },

  // A browser cannot render a PDF file from a script, so the preview downloads the HTML.
  async sharePdf(html, fileName) {
    const download = fileName.replace(/pdf$/, "html");
    Object.assign(document.createElement("a"), { href: createObjectUrl(html), download }).click();
  },
};
