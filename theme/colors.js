import brandPalettes from "../server/awning/core/data/palettes.json";

const baseColors = {
  surface: "#FFFFFF",
  inputBorder: "#CFC7D9",
  text: "#1F1528",
  textMuted: "#665E70",
  onPrimary: "#FFFFFF",
  onPrimaryFill: "rgba(255, 255, 255, 0.16)",
  disabledFill: "#E8E4ED",
  magenta: "#D8238B",
  badge: "#DD223D",
  black: "#000000",
  success: "#166534",
  successTint: "#DCFCE7",
  warning: "#8A4B00",
  warningTint: "#FFF1CF",
  warningBorder: "#F5D68A",
  danger: "#B4122B",
  dangerTint: "#FFE4E8",
  dangerBorder: "#F0B3BD",
  info: "#1D4ED8",
  infoTint: "#E0EDFF",
  neutral: "#574F61",
  neutralTint: "#F1EEF4",
};

/** Every colour token, for each brand palette. The website reads the same palette file. */
export const palettes = Object.fromEntries(
  Object.entries(brandPalettes).map(([name, brandColors]) => [name, { ...baseColors, ...brandColors }]),
);

/** The colours of staff screens. Anything that a customer can see calls `usePalette()` for brand colours. */
export const colors = palettes.purple;

/** The text and fill tokens of each tone. */
export const tones = {
  primary: { text: "primaryDark", fill: "primaryTint" },
  success: { text: "success", fill: "successTint" },
  warning: { text: "warning", fill: "warningTint" },
  danger: { text: "danger", fill: "dangerTint" },
  info: { text: "info", fill: "infoTint" },
  neutral: { text: "neutral", fill: "neutralTint" },
};
