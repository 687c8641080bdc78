import { use as registerPlugin } from "i18next";
import { initReactI18next } from "react-i18next";
import { create } from "zustand";

import { customerStringLoaders } from "./customer";
import { staffStrings } from "./staff";
import { promoteVariants } from "./variants";
import customerStrings from "../server/awning/locales/en.json";
import { isolateText } from "../utils/bidi";

export const STAFF_LANGUAGE = "en";
export const DEFAULT_VARIANT = "delivery";

/** The fulfillment type whose string variants are the defaults in i18next. */
export const useVariantStore = create(() => ({ variant: DEFAULT_VARIANT }));

const bundlesByLanguage = { [STAFF_LANGUAGE]: { customer: customerStrings, staff: staffStrings } };

const i18n = registerPlugin(initReactI18next);

// Customer screens call `useTranslation()`. Staff screens call `useTranslation("staff")`, and can use both namespaces.
i18n.init({
  lng: STAFF_LANGUAGE,
  fallbackLng: STAFF_LANGUAGE,
  defaultNS: "customer",
  fallbackNS: "customer",
  resources: { [STAFF_LANGUAGE]: { customer: customerStrings, staff: staffStrings } },
  interpolation: { escape: isolateText },
  initAsync: false,
});

/**
 * Adds each `key_other` of `strings` as `key` too. Tajik and Kinyarwanda have no plural rules in CLDR, so `Intl`
 * applies those of the phone's language, which can select a category that the file lacks.
 */
function addDefaultPluralForms(strings) {
  const defaultForms = Object.entries(strings).map(([key, text]) => [key.replace(/_other$/, ""), text]);
  return { ...strings, ...Object.fromEntries(defaultForms) };
}

function registerBundles(language) {
  const { variant } = useVariantStore.getState();
  for (const [namespace, strings] of Object.entries(bundlesByLanguage[language])) {
    i18n.addResourceBundle(language, namespace, promoteVariants(strings, variant));
  }
}

/** Makes `t(key)` return `key_{variant}` where it exists, in every language. Mounted components do not re-render. */
export function applyVariant(variant = DEFAULT_VARIANT) {
  if (variant === useVariantStore.getState().variant) return;
  useVariantStore.setState({ variant });
  Object.keys(bundlesByLanguage).forEach(registerBundles);
}

/** Makes `language` current in i18next, after loading its strings if this is its first use. */
export function loadLanguage(language) {
  if (!bundlesByLanguage[language]) {
    // Hermes has no Intl.PluralRules, and without it i18next uses the English rules.
    require("intl-pluralrules");
    const sections = customerStringLoaders[language]();
    const bundle = Object.entries(sections).map(([name, strings]) => [name, addDefaultPluralForms(strings)]);
    bundlesByLanguage[language] = { customer: Object.fromEntries(bundle) };
    registerBundles(language);
  }
  i18n.changeLanguage(language);
}
