// Hermes has no Intl.PluralRules, and i18next would silently use the English rules.
import "intl-pluralrules";

import { use as registerPlugin } from "i18next";
import { initReactI18next } from "react-i18next";

import { staffStrings } from "./staff";
import customerStrings from "../server/awning/locales/en.json";

// Customer screens call `useTranslation()`. Staff screens call `useTranslation("staff")`, and can use both namespaces.
registerPlugin(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  defaultNS: "customer",
  fallbackNS: "customer",
  resources: { en: { customer: customerStrings, staff: staffStrings } },
  interpolation: { escapeValue: false },
  initAsync: false,
});
