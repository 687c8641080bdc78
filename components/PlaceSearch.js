import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "./Button";
import ListRow from "./ListRow";
import NoResults from "./NoResults";
import Notice from "./Notice";
import { SectionFallback } from "./QueryFallback";
import RowGroup from "./RowGroup";
import SearchField from "./SearchField";
import Text from "./Text";
import { MIN_PLACE_QUERY_LENGTH, useLocateDevice, usePlaceSearch } from "../hooks/usePlaces";
import { useSearchText } from "../hooks/useSearchText";
import { layout } from "../theme";
import RowsSkeleton from "./RowsSkeleton";

const DATA_ATTRIBUTION = "© GeoNames · CC BY 4.0";

function PlaceResults({ query, onSelect }) {
  if (!query.data) {
    return <SectionFallback query={query} skeleton={<RowsSkeleton count={3} />} />;
  }
  if (query.data.length === 0) return <NoResults />;

  return (
    <>
      <RowGroup>
        {query.data.map((place) => {
          const [name, ...areaNames] = place.label.split(", ");
          return (
            <ListRow
              key={`${place.label}:${place.lat}:${place.lon}`}
              icon="location-outline"
              title={name}
              subtitle={areaNames.join(", ")}
              onPress={() => onSelect({ approximate: true, ...place })}
            />
          );
        })}
      </RowGroup>
      <Text variant="caption" color="textMuted" align="center">
        {DATA_ATTRIBUTION}
      </Text>
    </>
  );
}

/** Search as you type over the server's place data, with the phone's position as the alternative. */
export default function PlaceSearch({ nearPosition, autoFocus, onSelect }) {
  const { t } = useTranslation();
  const { typedText, setTypedText, searchText } = useSearchText();
  const query = usePlaceSearch(searchText, nearPosition);
  const locateDevice = useLocateDevice();

  return (
    <View style={layout.stack}>
      <SearchField
        autoFocus={autoFocus}
        value={typedText}
        onChangeText={setTypedText}
        placeholder={t("location.search")}
      />
      {searchText.length >= MIN_PLACE_QUERY_LENGTH && <PlaceResults query={query} onSelect={onSelect} />}
      <Button
        small
        variant="tint"
        icon="navigate"
        label={t("location.useCurrent")}
        loading={locateDevice.isPending}
        onPress={() =>
          locateDevice.mutate(undefined, {
            onSuccess: (place) => onSelect({ label: "", ...place, approximate: false }),
          })
        }
      />
      {locateDevice.isError && <Notice message={t("location.unavailable")} />}
    </View>
  );
}
