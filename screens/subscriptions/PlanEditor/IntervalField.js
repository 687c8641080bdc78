import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Chip from "../../../components/Chip";
import FormNumberField from "../../../components/form/FormNumberField";
import Text from "../../../components/Text";
import { usePlanLabels } from "../../../hooks/usePlanLabels";
import { layout } from "../../../theme";

const PRESET_INTERVALS_DAYS = [1, 7, 14, 28];
const MAX_INTERVAL_DAYS = 365;

export default function IntervalField({ control, setValue }) {
  const { t } = useTranslation("staff");
  const { formatInterval } = usePlanLabels();
  const intervalDays = useWatch({ control, name: "intervalDays" });
  const [isCustom, setIsCustom] = useState(false);

  function selectPreset(days) {
    setIsCustom(false);
    setValue("intervalDays", days, { shouldDirty: true });
  }

  return (
    <>
      <Text variant="label">{t("plans.repeats")}</Text>
      <View style={layout.wrappingRow}>
        {PRESET_INTERVALS_DAYS.map((days) => (
          <Chip
            key={days}
            label={formatInterval(days)}
            selected={!isCustom && days === intervalDays}
            onPress={() => selectPreset(days)}
          />
        ))}
        <Chip label={t("plans.otherInterval")} selected={isCustom} onPress={() => setIsCustom(true)} />
      </View>
      {isCustom && (
        <FormNumberField
          control={control}
          name="intervalDays"
          label={t("plans.intervalDays")}
          min={1}
          max={MAX_INTERVAL_DAYS}
          required
        />
      )}
    </>
  );
}
