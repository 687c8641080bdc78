import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Stepper from "../../components/Stepper";
import Text from "../../components/Text";
import { layout } from "../../theme";

export default function QuantityRow({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={layout.spreadRow}>
      <Text variant="label">{t("subscription.quantity")}</Text>
      <Stepper label={t("subscription.quantity")} min={1} value={value} onChange={onChange} />
    </View>
  );
}
