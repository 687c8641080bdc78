import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import ChoiceRow from "./ChoiceRow";
import NoResults from "./NoResults";
import SearchField from "./SearchField";
import Sheet from "./Sheet";

const MIN_SEARCHABLE_OPTION_COUNT = 12;
const INITIAL_OPTION_COUNT = 16;
const MAX_RENDERED_OPTION_COUNT = 200;

function OptionList({ options, value, onSelect }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [searchText, setSearchText] = useState("");
  // The sheet opens with one screenful of options, and the rest follow.
  const renderedCount = useDeferredValue(MAX_RENDERED_OPTION_COUNT, INITIAL_OPTION_COUNT);
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matchingOptions = options.filter(({ label, subtitle = "" }) =>
    `${label} ${subtitle}`.toLowerCase().includes(searchText.trim().toLowerCase()),
  );

  return (
    // The minimum height stops the sheet from resizing with each typed character.
    <View style={isSearchable && { minHeight: height * 0.85 }}>
      {isSearchable && <SearchField value={searchText} onChangeText={setSearchText} placeholder={t("common.search")} />}
      {matchingOptions.slice(0, renderedCount).map((option) => (
        <ChoiceRow
          key={String(option.value)}
          title={option.label}
          subtitle={option.subtitle}
          selected={option.value === value}
          onPress={() => onSelect(option.value)}
        />
      ))}
      {matchingOptions.length === 0 && <NoResults />}
    </View>
  );
}

/** Asks for one of `options`, each `{value, label, subtitle}`. A long list gets a search field. */
export default function SelectSheet({ options, value, onSelect, onClose, ...sheetProps }) {
  function selectOption(selectedValue) {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <OptionList options={options} value={value} onSelect={selectOption} />
    </Sheet>
  );
}
