import { palettes } from "../../../theme";

const HTML_ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;" };

const escapeHtmlText = (text) => text.replace(/[&<>]/g, (character) => HTML_ENTITIES[character]);

/** Returns a one-page poster with the store's name, its QR code and its address. */
export function buildPosterHtml(t, store, storeUrl, qrCodeBase64) {
  const palette = palettes[store.palette];
  const translateToHtml = (key) => escapeHtmlText(t(key, { storeName: store.name, storeUrl }));

  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${translateToHtml("share.message")}</title>
  <style>
    @page { margin: 16mm; }
    body { margin: 0; padding: 22mm 8mm; border: 3mm solid ${palette.primary}; border-radius: 12mm;
      color: ${palette.text}; font-family: system-ui, sans-serif; text-align: center; overflow-wrap: anywhere; }
    h1 { margin: 0; color: ${palette.primaryDark}; font-size: 38pt; }
    img { width: 105mm; max-width: 80%; margin: 16mm 0; image-rendering: pixelated; }
    p { margin: 0 0 4mm; font-size: 20pt; font-weight: 600; }
    small { font-size: 13pt; }
  </style>
</head>
<body>
  <h1>${translateToHtml("share.message")}</h1>
  <img src="data:image/png;base64,${qrCodeBase64}" alt="">
  <p>${translateToHtml("marketing.posterHint")}</p>
  <small>${translateToHtml("marketing.posterLink")}</small>
</body>
</html>`;
}
