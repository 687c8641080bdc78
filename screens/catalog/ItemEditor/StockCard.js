import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import SectionHeader from "../../../components/SectionHeader";
import SwitchTrack from "../../../components/SwitchTrack";
import Text from "../../../components/Text";
import Touchable from "../../../components/Touchable";
import { usePermission, useStore } from "../../../state/store";
import { layout, spacing } from "../../../theme";
import StockRows from "../StockRows";

export default function StockCard({ control, outlets, edits }) {
  const { t } = useTranslation("staff");
  const { value: trackStock, onChange } = useController({ control, name: "trackStock" }).field;
  const vendorId = useWatch({ control, name: "outletId" });
  const needsVendor = useStore().mode === "multi" && !vendorId;
  const hasRows = usePermission("manage_stock") && !needsVendor;

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t("stock.title")}
        trailing={
          <Touchable
            role="switch"
            aria-checked={trackStock}
            hitSlop={spacing.sm}
            onPress={() => onChange(!trackStock)}
            style={layout.tightRow}
          >
            <Text variant="caption" color="textMuted">
              {t("stock.track")}
            </Text>
            <SwitchTrack value={trackStock} />
          </Touchable>
        }
      />
      {hasRows && <Divider />}
      {hasRows && <StockRows outlets={outlets} trackStock={trackStock} edits={edits} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
});
