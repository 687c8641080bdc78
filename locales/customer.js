// Metro resolves only literal paths. A file is evaluated when its function is first called.
export const customerStringLoaders = {
  ar: () => require("../server/awning/locales/ar.json"),
  de: () => require("../server/awning/locales/de.json"),
  fi: () => require("../server/awning/locales/fi.json"),
  hi: () => require("../server/awning/locales/hi.json"),
  ja: () => require("../server/awning/locales/ja.json"),
  ru: () => require("../server/awning/locales/ru.json"),
  ta: () => require("../server/awning/locales/ta.json"),
  th: () => require("../server/awning/locales/th.json"),
  ur: () => require("../server/awning/locales/ur.json"),
};
