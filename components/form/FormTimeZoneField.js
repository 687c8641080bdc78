import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import FormSelectField from "./FormSelectField";
import { useTimeZones } from "../../hooks/useOutlets";

function buildOption({ name, countryName, offset }) {
  const label = name.split("/").at(-1).replaceAll("_", " ");
  return { value: name, label, subtitle: countryName && `${countryName} · ${offset}` };
}

export default function FormTimeZoneField({ control, name, ...props }) {
  const { t } = useTranslation("staff");
  const { data: timeZones = [] } = useTimeZones();
  const selectedName = useWatch({ control, name });
  const selectedZone = timeZones.find((zone) => zone.name === selectedName) ?? { name: selectedName };
  const options = [selectedZone, ...timeZones.filter((zone) => zone !== selectedZone)].map(buildOption);

  return <FormSelectField control={control} name={name} label={t("outlets.timeZone")} options={options} {...props} />;
}
