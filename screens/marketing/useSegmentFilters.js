import { useTranslation } from "react-i18next";

import { useCategories } from "../../hooks/useCategories";
import { useFormatters } from "../../hooks/useFormatters";
import { useOutlets } from "../../hooks/useOutlets";
import { useStore } from "../../state/store";
import { languages } from "../../utils/languages";

export const EMPTY_FILTERS = {
  minOrderCount: null,
  maxOrderCount: null,
  minSpendMinor: null,
  maxSpendMinor: null,
  minDaysSinceOrder: null,
  maxDaysSinceOrder: null,
  outletId: null,
  categoryId: null,
  lang: null,
};

/** Returns the `{value, label}` options of each filter that is chosen from a list. */
export function useFilterOptions() {
  const { langs } = useStore();
  const { data: outlets = [] } = useOutlets();
  const { data: categories = [] } = useCategories();
  const buildOption = ({ id, name }) => ({ value: id, label: name });

  return {
    outletId: outlets.map(buildOption),
    categoryId: categories.map(buildOption),
    lang: languages
      .filter(({ code }) => langs.includes(code))
      .map(({ code, englishName }) => ({ value: code, label: englishName })),
  };
}

/** Returns a function from a segment's filters to a phrase for each filter that is set. */
export function useFilterLabels() {
  const { t } = useTranslation("staff");
  const { formatMoney } = useFormatters();
  const filterOptions = useFilterOptions();

  function describeFilter([filterName, value]) {
    const key = `segments.labels.${filterName}`;
    if (filterName.endsWith("Minor")) return t(key, { amount: formatMoney(value) });
    if (!filterOptions[filterName]) return t(key, { count: value });
    const option = filterOptions[filterName].find((candidate) => candidate.value === value);
    return t(key, { name: option?.label, context: option ? undefined : "unknown" });
  }

  return (filters) =>
    Object.entries(filters)
      .filter(([, value]) => value !== null && !Number.isNaN(value))
      .map(describeFilter);
}
