import { normalizeDigits } from "./numbers";

export function isValidEmail(text) {
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text.trim());
}

export function isValidPhone(text) {
  const digitCount = normalizeDigits(text).replace(/\D/g, "").length;
  return digitCount >= 5 && digitCount <= 20;
}
