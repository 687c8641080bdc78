import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FieldMessage } from "./FieldFrame";
import { useAdapters } from "../../state/adapters";
import { layout, spacing } from "../../theme";
import Button from "../Button";
import Card from "../Card";
import ListRow from "../ListRow";
import PlaceSearch from "../PlaceSearch";

/**
 * A required position: a search result or the phone's, refined with a pin.
 * The value is null or `{label, lat, lon, approximate}`, with the other fields of the place it came from.
 */
export default function FormPlaceField({
  control,
  name,
  nearPosition,
  pinIcon = "home",
  radiusKm,
  autoFocus,
  onPlaceSelected,
}) {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const [isSearching, setIsSearching] = useState(false);
  const { field, fieldState } = useController({ control, name, rules: { required: t("location.required") } });
  const place = field.value;

  function selectPlace(selectedPlace) {
    setIsSearching(false);
    field.onChange(selectedPlace);
    onPlaceSelected?.(selectedPlace);
  }

  if (!place || isSearching) {
    return (
      <View style={layout.stack}>
        <PlaceSearch nearPosition={nearPosition} autoFocus={autoFocus || isSearching} onSelect={selectPlace} />
        <FieldMessage error={fieldState.error?.message} />
        {place && <Button variant="mutedLink" label={t("common.cancel")} onPress={() => setIsSearching(false)} />}
      </View>
    );
  }

  const { lat, lon } = place;
  return (
    <Card style={styles.card}>
      <MapView
        accessibilityLabel={t("location.map")}
        markers={[{ id: "pin", lat, lon, icon: pinIcon }]}
        circle={radiusKm ? { lat, lon, radiusKm } : undefined}
        fitKey={radiusKm}
        onSelectPosition={(position) => field.onChange({ ...place, ...position, approximate: false })}
        style={styles.map}
      />
      <ListRow
        title={place.label}
        subtitle={t("location.movePin")}
        trailing={<Button variant="link" label={t("common.change")} onPress={() => setIsSearching(true)} />}
        style={styles.caption}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  map: { height: 200 },
  caption: { paddingHorizontal: spacing.card },
});
