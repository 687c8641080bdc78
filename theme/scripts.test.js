import { getTypography } from "./scripts";
import { fonts, typography } from "./typography";

it("keeps the brand fonts for a language that they cover", () => {
  expect(getTypography("pl", "Żółty ser · 12,50 zł")).toBe(typography);
});

it("sets Hindi headings in Poppins", () => {
  expect(getTypography("hi", "").title.fontFamily).toBe(fonts.semiBold);
});

it.each(["am", "ar", "el", "ha", "he", "ja", "ko", "my", "ru", "ta", "th", "vi", "yo"])(
  "sets %s headings in the bold system font",
  (language) => {
    expect(getTypography(language, "").title).toEqual({
      fontWeight: "700",
      fontSize: 19,
      lineHeight: expect.any(Number),
    });
  },
);

it("sets a Thai name on an English screen as Thai", () => {
  expect(getTypography("en", "น้ำผึ้ง")).toBe(getTypography("th", ""));
});
