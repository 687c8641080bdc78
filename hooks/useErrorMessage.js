import { t } from "i18next";

import { useFormatters } from "./useFormatters";

/**
 * Returns a function from an `ApiError` to the string `errors.<code>` of any locale section.
 * A parameter such as `minOrderMinor` is passed to the string as the formatted amount `minOrder`.
 */
export function useErrorMessage() {
  const { formatMoney } = useFormatters();

  return ({ code, params = {} }) => {
    const values = Object.entries(params).map(([name, value]) =>
      name.endsWith("Minor") ? [name.replace(/Minor$/, ""), formatMoney(value)] : [name, value],
    );
    return t([`errors.${code}`, "errors.unknown"], { ns: "staff", replace: Object.fromEntries(values) });
  };
}
