import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import Illustration from "../../../components/Illustration";
import LargeAmount from "../../../components/LargeAmount";
import Notice from "../../../components/Notice";
import Text from "../../../components/Text";
import { useHasLargeText } from "../../../hooks/useHasLargeText";
import { colors, layout } from "../../../theme";

export default function CashCard({ amountMinor, dueNow }) {
  const { t } = useTranslation("staff");
  const hasLargeText = useHasLargeText();

  if (amountMinor === 0) {
    return <Notice tone="success" icon="checkmark-circle-outline" message={t("agent.nothingToCollect")} />;
  }

  return (
    <Card accessible style={[layout.row, styles.card]}>
      {!hasLargeText && <Illustration name="cash" size={52} />}
      <View style={layout.fill}>
        <Text color="warning">{t(dueNow ? "agent.collectInCash" : "agent.collectLater")}</Text>
        <LargeAmount amountMinor={amountMinor} color="warning" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.warningBorder, backgroundColor: colors.warningTint },
});
