@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url("../static/fonts/poppins-400-latin.woff2");
  unicode-range: U+20-7E, U+A0-FF, U+2013-2014, U+2018-201E, U+2022, U+2026, U+20AC, U+20B9, U+2212;
}
@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url("../static/fonts/poppins-400-latin-ext.woff2");
  unicode-range: U+100-24F, U+1E00-1EFF;
}
@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url("../static/fonts/poppins-400-devanagari.woff2");
  unicode-range: U+900-97F, U+200C-200D, U+25CC;
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url("../static/fonts/poppins-600-latin.woff2");
  unicode-range: U+20-7E, U+A0-FF, U+2013-2014, U+2018-201E, U+2022, U+2026, U+20AC, U+20B9, U+2212;
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url("../static/fonts/poppins-600-latin-ext.woff2");
  unicode-range: U+100-24F, U+1E00-1EFF;
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url("../static/fonts/poppins-600-devanagari.woff2");
  unicode-range: U+900-97F, U+200C-200D, U+25CC;
}
@font-face {
  font-family: "League Spartan";
  font-weight: 700;
  font-display: swap;
  src: url("../static/fonts/league-spartan-700-latin.woff2");
  unicode-range: U+20-7E, U+A0-FF, U+2013-2014, U+2018-201E, U+2022, U+2026, U+20AC, U+20B9, U+2212;
}
@font-face {
  font-family: "League Spartan";
  font-weight: 700;
  font-display: swap;
  src: url("../static/fonts/league-spartan-700-latin-ext.woff2");
  unicode-range: U+100-24F, U+1E00-1EFF;
}

:root {
  --body-font: Poppins, system-ui, sans-serif;
  --heading-font: "League Spartan", var(--body-font);
}
/* The brand fonts lack these scripts, and Latin letters such as ƙ, ọ and ə that these languages use. */
:root:not([data-script="Latn"], [data-script="Deva"]),
:root:is([lang="az"], [lang="ha"], [lang="ig"], [lang="vi"], [lang="yo"]) {
  --body-font: system-ui, sans-serif;
  --heading-font: var(--body-font);
  --script-line-height: 1.35;
}
:root:not([data-script="Latn"], [data-script="Cyrl"], [data-script="Grek"]) {
  --script-line-height: 1.55;
}
:root:is([data-script="Mymr"], [data-script="Khmr"]) {
  --script-line-height: 1.9;
}
