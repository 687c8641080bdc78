import { palettes, tones } from "./colors";

const TEXT_PAIRS = [
  ["onPrimary", "primary"],
  ["primary", "background"],
  ["textMuted", "background"],
  ["textMuted", "primaryTint"],
  ...Object.values(tones).map(({ text, fill }) => [text, fill]),
];

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries(palettes))("gives every text pair of the %s palette a contrast of 4.5", (name, palette) => {
  const failingPairs = TEXT_PAIRS.filter(([text, fill]) => calculateContrast(palette[text], palette[fill]) < 4.5);

  expect(failingPairs).toEqual([]);
});
