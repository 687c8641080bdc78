import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import AddressStep from "./AddressStep";
import BusinessTypeStep from "./BusinessTypeStep";
import IdentityStep from "./IdentityStep";
import PreferencesStep from "./PreferencesStep";
import Card from "../../../components/Card";
import HoursEditor from "../../../components/HoursEditor";
import ListRow from "../../../components/ListRow";
import PageIntro from "../../../components/PageIntro";
import Photo from "../../../components/Photo";
import RowGroup from "../../../components/RowGroup";
import Stepper from "../../../components/Stepper";
import { useAdapters } from "../../../state/adapters";
import { sizes, spacing } from "../../../theme";
import { getLanguage } from "../../../utils/languages";

export default function ReviewStep({ onEditStep }) {
  const { t } = useTranslation("staff");
  const { MapView } = useAdapters();
  const values = useFormContext().getValues();
  const { field: radiusField } = useController({ name: "deliveryRadiusKm" });
  const { field: hoursField } = useController({ name: "hours" });
  const { lat, lon } = values.place;
  const languageName = getLanguage(values.defaultLang).englishName;

  return (
    <>
      <PageIntro title={t("setup.reviewTitle")} message={t("setup.reviewMessage")} />
      <RowGroup>
        <ListRow
          leading={<Photo url={values.logoUrl} businessType={values.businessType} size={sizes.touchTarget} />}
          title={values.name}
          subtitle={t(`setup.modes.${values.mode}`)}
          onPress={() => onEditStep(IdentityStep)}
        />
        <ListRow
          icon="pricetags-outline"
          title={t(`businessTypes.${values.businessType}`)}
          subtitle={t(`setup.kinds.${values.kind}`)}
          onPress={() => onEditStep(BusinessTypeStep)}
        />
        <ListRow
          icon="location-outline"
          title={values.addressLine}
          subtitle={values.place.label}
          onPress={() => onEditStep(AddressStep)}
        />
        <ListRow
          icon="language-outline"
          title={`${languageName} · ${values.currency}`}
          subtitle={t("setup.categoryCount", { count: values.categoryNames.length })}
          onPress={() => onEditStep(PreferencesStep)}
        />
      </RowGroup>
      <Card style={styles.areaCard}>
        <MapView
          accessibilityLabel={t("location.map")}
          interactive={false}
          markers={[{ id: "outlet", lat, lon, icon: "storefront" }]}
          circle={{ lat, lon, radiusKm: radiusField.value }}
          fitKey={radiusField.value}
          padding={{ top: spacing.sm, bottom: spacing.sm }}
          style={styles.map}
        />
        <ListRow
          title={t("setup.radius", { context: values.kind })}
          subtitle={t("setup.radiusHint", { radiusKm: radiusField.value })}
          trailing={
            <Stepper
              label={t("setup.radius", { context: values.kind })}
              value={radiusField.value}
              min={1}
              max={100}
              onChange={radiusField.onChange}
            />
          }
          style={styles.areaRow}
        />
      </Card>
      <RowGroup>
        <HoursEditor hours={hoursField.value} onChange={hoursField.onChange} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  areaCard: { gap: 0, padding: 0, overflow: "hidden" },
  map: { height: 130 },
  areaRow: { paddingHorizontal: spacing.card },
});
