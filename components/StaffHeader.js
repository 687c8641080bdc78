import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import GradientHeader from "./GradientHeader";
import Icon from "./Icon";
import OutletSheet from "./OutletSheet";
import Photo from "./Photo";
import { MAX_HEADER_FONT_SCALE } from "./ScreenHeader";
import StaffInboxButtons from "./StaffInboxButtons";
import Text from "./Text";
import Touchable from "./Touchable";
import { describeOutletStatus, useOutlets } from "../hooks/useOutlets";
import { useSelectedOutletId } from "../state/outlet";
import { useStore } from "../state/store";
import { layout, sizes, spacing } from "../theme";

/** The header of the merchant's tabs: the store, the outlet filter and the inbox buttons. */
export default function StaffHeader({ card }) {
  const { t } = useTranslation("staff");
  const store = useStore();
  const selectedOutletId = useSelectedOutletId();
  const { data: outlets = [] } = useOutlets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const canSelectOutlet = outlets.length > 1;
  const shownOutlet = canSelectOutlet ? outlets.find((outlet) => outlet.id === selectedOutletId) : outlets[0];

  return (
    <GradientHeader card={card}>
      <View style={layout.row}>
        <Photo url={store.logoUrl} size={sizes.touchTarget} />
        <Touchable disabled={!canSelectOutlet} onPress={() => setIsSheetOpen(true)} style={layout.fill}>
          <Text variant="title" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {store.name}
          </Text>
          {outlets.length > 0 && (
            <View style={styles.outlet}>
              <Icon name="location-outline" size={14} color="onPrimary" />
              <Text
                variant="caption"
                color="onPrimary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                style={styles.outletName}
              >
                {shownOutlet
                  ? `${shownOutlet.name} · ${describeOutletStatus(t, shownOutlet)}`
                  : t("header.allOutlets", { context: store.mode })}
              </Text>
              {canSelectOutlet && <Icon name="chevron-down" size={14} color="onPrimary" />}
            </View>
          )}
        </Touchable>
        <StaffInboxButtons />
      </View>
      <OutletSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  outlet: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  outletName: { flexShrink: 1 },
});
