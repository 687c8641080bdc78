import { useState } from "react";
import { useTranslation } from "react-i18next";

import Chip from "../../../components/Chip";
import HorizontalScroller from "../../../components/HorizontalScroller";
import SelectSheet from "../../../components/SelectSheet";
import { useCategories } from "../../../hooks/useCategories";
import { useOutlets } from "../../../hooks/useOutlets";

function FilterChip({ name, options, value, onChange }) {
  const { t } = useTranslation("staff");
  const [isOpen, setIsOpen] = useState(false);
  const allOptions = [{ value: undefined, label: t(`reports.unfiltered.${name}`) }, ...options];

  return (
    <>
      <Chip
        label={allOptions.find((option) => option.value === value)?.label}
        trailingIcon="chevron-down"
        selected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        visible={isOpen}
        title={t(`reports.filters.${name}`)}
        options={allOptions}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export default function ScopeChips({ scope, onChange }) {
  const { data: outlets = [] } = useOutlets();
  const { data: categories = [] } = useCategories();

  const optionsByFilterName = {
    region: [...new Set(outlets.map((outlet) => outlet.region))].map((region) => ({ value: region, label: region })),
    categoryId: categories.map(({ id, name }) => ({ value: id, label: name })),
    outletId: outlets.map(({ id, name }) => ({ value: id, label: name })),
  };

  const filters = Object.entries(optionsByFilterName).filter(([, options]) => options.length > 1);

  if (filters.length === 0) return null;
  return (
    <HorizontalScroller>
      {filters.map(([name, options]) => (
        <FilterChip
          key={name}
          name={name}
          options={options}
          value={scope[name]}
          onChange={(value) => onChange({ ...scope, [name]: value })}
        />
      ))}
    </HorizontalScroller>
  );
}
