export { colors, palettes, tones } from "./colors";
export { illustrations } from "./illustrations";
export { layout, radii, shadows, sizes, spacing } from "./metrics";
export { getTypography } from "./scripts";
export { fontFiles, fonts, typography } from "./typography";
