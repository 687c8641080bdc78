import { StyleSheet } from "react-native";

import { fonts, typography } from "./typography";
import { languages } from "../utils/languages";

const SYSTEM_FONTS = {
  [fonts.heading]: { fontWeight: "700" },
  [fonts.semiBold]: { fontWeight: "600" },
  [fonts.medium]: { fontWeight: "500" },
  [fonts.regular]: { fontWeight: "400" },
};
const POPPINS_FONTS = { [fonts.heading]: { fontFamily: fonts.semiBold } };
// League Spartan has smaller letters than other fonts of the same size.
const HEADING_SCALE = 0.88;

function buildTypography(replacementFonts, minLineHeightRatio) {
  const variants = Object.entries(typography).map(([variant, { fontFamily, ...style }]) => {
    const fontSize = Math.round(style.fontSize * (fontFamily === fonts.heading ? HEADING_SCALE : 1));
    const lineHeight = Math.max(style.lineHeight, Math.round(fontSize * minLineHeightRatio));
    return [variant, { ...(replacementFonts[fontFamily] ?? { fontFamily }), fontSize, lineHeight }];
  });
  return StyleSheet.create(Object.fromEntries(variants));
}

const systemTypography = buildTypography(SYSTEM_FONTS, 1.35);

const SCRIPTS = [
  // Burmese and Khmer
  { pattern: /[\u1000-\u109f\u1780-\u17ff]/, styles: buildTypography(SYSTEM_FONTS, 1.9) },
  // Arabic, Thai, Lao, and the Indic scripts from Bangla to Sinhala
  { pattern: /[\u0600-\u06ff\u0980-\u0eff]/, styles: buildTypography(SYSTEM_FONTS, 1.6) },
  // Devanagari
  { pattern: /[\u0904-\u097f]/, styles: buildTypography(POPPINS_FONTS, 1.55) },
  // Every other script, and the accented letters of Vietnamese
  { pattern: /[\u0370-\u1fff\u2e80-\ud7ff]/, styles: systemTypography },
];

function findScriptTypography(text) {
  return SCRIPTS.find(({ pattern }) => pattern.test(text))?.styles;
}

const TYPOGRAPHY_BY_LANGUAGE = {
  ...Object.fromEntries(languages.map(({ code, nativeName }) => [code, findScriptTypography(nativeName)])),
  // Poppins lacks Latin letters that these use, such as ƙ and ọ.
  ha: systemTypography,
  ig: systemTypography,
  yo: systemTypography,
};

/** Returns styles whose fonts cover `language`. If the brand fonts do, the script of `text` decides. */
export function getTypography(language, text) {
  return TYPOGRAPHY_BY_LANGUAGE[language] ?? findScriptTypography(text) ?? typography;
}
