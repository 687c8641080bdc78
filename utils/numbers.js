// The code point of zero in each script whose digits a phone keyboard may type.
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0x1040, 0x17e0, 0xff10,
];
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,])(\d{2,3}\1)*\d{3}$/;

/** Replaces the digits and the Arabic separators of any script with their ASCII forms. */
export function normalizeDigits(text) {
  const characters = Array.from(text, (character) => {
    const codePoint = character.codePointAt(0);
    const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
    return zeroCodePoint ? codePoint - zeroCodePoint : character;
  });
  return characters.join("").replaceAll("٫", ".").replaceAll("٬", "");
}

/**
 * Parses a typed decimal into an integer scaled by 10 to the `exponent`, without floating point: "2,5" with
 * exponent 2 gives 250. Returns null if `text` is invalid, too precise, or ambiguous like "1,250".
 */
export function parseScaledInteger(text, exponent) {
  const number = normalizeDigits(text).replace(/[\s'’$£¥\u20a0-\u20c0]/g, "");
  const [, whole, separator, fraction = ""] = number.match(/^([\d.,]*?)(?:([.,])(\d*))?$/) ?? [];
  if (whole === undefined || !/\d/.test(number)) return null;

  const isOnlyGrouped = GROUPED_INTEGER_PATTERN.test(number) && (exponent === 0 || whole.includes(separator));
  if (isOnlyGrouped) return Number(number.replace(/\D/g, "") + "0".repeat(exponent));

  const isWholeValid = /^\d*$/.test(whole) || (GROUPED_INTEGER_PATTERN.test(whole) && !whole.includes(separator));
  if (!isWholeValid || fraction.length > exponent) return null;
  return Number(whole.replace(/\D/g, "") + fraction.padEnd(exponent, "0"));
}

/** The inverse of `parseScaledInteger`, for the initial text of a field: 250 with exponent 2 gives "2.50". */
export function formatScaledInteger(value, exponent) {
  const digits = String(value).padStart(exponent + 1, "0");
  return exponent === 0 ? digits : `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
}
