import { StackActions, useNavigation } from "@react-navigation/native";
import { setAudioModeAsync, useAudioPlayer } from "expo-audio";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "../../../components/Button";
import IconButton from "../../../components/IconButton";
import Illustration from "../../../components/Illustration";
import OrderThumbnails from "../../../components/order/OrderThumbnails";
import { MAX_HEADER_FONT_SCALE } from "../../../components/ScreenHeader";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { colors, layout, radii, shadows, sizes, spacing } from "../../../theme";
import AnswerButtons from "../AnswerButtons";
import { dismissOrders } from "../dismissedOrders";
import { useOrderDeadline } from "../useOrderDeadline";
import { useOrderOutletName } from "../useOrderOutletName";

const SOUND_INTERVAL_MS = 4000;

function useRepeatingSound() {
  const player = useAudioPlayer(require("../../../assets/new-order.wav"));

  useEffect(() => {
    const playSound = () => player.seekTo(0).then(() => player.play());
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
    player.play();
    const timer = setInterval(playSound, SOUND_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [player]);
}

export default function NewOrderCard({ order, otherOrderCount, onReject, onDismiss }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { formatMoney } = useFormatters();
  const details = [
    useOrderDeadline(order),
    useOrderOutletName(order),
    otherOrderCount > 0 && t("newOrder.moreWaiting", { count: otherOrderCount }),
  ];
  const title = t("newOrder.title", { number: order.number });
  useRepeatingSound();

  function viewOrder() {
    dismissOrders([order]);
    navigation.dispatch(StackActions.push("OrderDetail", { orderId: order.id }));
  }

  return (
    <Animated.View
      entering={FadeInUp}
      role="alert"
      aria-label={title}
      style={[styles.overlay, shadows.floating, { top: insets.top + spacing.sm }]}
    >
      <View style={[layout.row, styles.header]}>
        <Illustration name="bell" size={sizes.touchTarget} />
        <View style={layout.fill}>
          <Text variant="title" color="onPrimary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {title}
          </Text>
          <Text
            variant="captionStrong"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            numberOfLines={1}
          >
            {order.customerName}
          </Text>
          <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} numberOfLines={2}>
            {details.filter(Boolean).join(" · ")}
          </Text>
        </View>
        <IconButton icon="close" variant="onPrimary" label={t("newOrder.dismiss")} onPress={onDismiss} />
      </View>
      <View style={styles.body}>
        <View style={layout.row}>
          <View>
            <Text variant="heading">{formatMoney(order.totalMinor)}</Text>
            <Text variant="caption" color="textMuted">
              {t("catalog.itemCount", { count: order.itemCount })}
            </Text>
          </View>
          <OrderThumbnails photoUrls={order.photoUrls} />
          <Button variant="link" label={t("orders.view")} onPress={viewOrder} />
        </View>
        <AnswerButtons key={order.id} small order={order} onReject={onReject} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    start: spacing.sm,
    end: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    padding: spacing.card,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.text,
  },
  body: { gap: spacing.md, padding: spacing.card },
});
