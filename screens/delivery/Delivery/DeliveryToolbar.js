import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import IconButton from "../../../components/IconButton";
import OutletSheet from "../../../components/OutletSheet";
import { useOutlets } from "../../../hooks/useOutlets";
import { useSelectedOutletId } from "../../../state/outlet";
import { layout, spacing } from "../../../theme";

export default function DeliveryToolbar({ chips, action }) {
  const { t } = useTranslation("staff");
  const insets = useSafeAreaInsets();
  const selectedOutletId = useSelectedOutletId();
  const { data: outlets = [] } = useOutlets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={[layout.tightRow, styles.toolbar, { paddingTop: insets.top + spacing.md }]}>
      {chips}
      {outlets.length > 1 && (
        <IconButton
          variant={selectedOutletId ? "primary" : "surface"}
          icon="funnel-outline"
          label={t("header.chooseOutlet")}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {action}
      <OutletSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs, pointerEvents: "box-none" },
});
