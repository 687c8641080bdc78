import { formatScaledInteger, parseScaledInteger } from "./numbers";

it.each([
  ["2.50", 2, 250],
  ["2,5", 2, 250],
  [" £ 19.99 ", 2, 1999],
  [".5", 2, 50],
  ["7", 2, 700],
  ["1,234.56", 2, 123456],
  ["1.234,56", 2, 123456],
  ["1 234,56", 2, 123456],
  ["1,00,000", 2, 10000000],
  ["٢٫٥٠", 2, 250],
  ["२.५०", 2, 250],
  ["1,250", 0, 1250],
  ["1.250", 3, 1250],
])("parses %p with exponent %i as %i", (text, exponent, expected) => {
  expect(parseScaledInteger(text, exponent)).toBe(expected);
});

it.each([
  ["", 2],
  [".", 2],
  ["abc", 2],
  ["-1", 2],
  ["1e3", 2],
  ["1,250", 2],
  ["1.2.3", 2],
  ["2.5", 0],
])("refuses %p with exponent %i", (text, exponent) => {
  expect(parseScaledInteger(text, exponent)).toBeNull();
});

it.each([
  [5, 2, "0.05"],
  [1250, 0, "1250"],
  [1250, 3, "1.250"],
])("formats %i with exponent %i as %p", (value, exponent, expected) => {
  expect(formatScaledInteger(value, exponent)).toBe(expected);
});
