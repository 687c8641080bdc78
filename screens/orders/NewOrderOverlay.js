import { useNavigation } from "@react-navigation/native";
import { setAudioModeAsync, useAudioPlayer } from "expo-audio";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "../../components/Button";
import Card from "../../components/Card";
import IconButton from "../../components/IconButton";
import Illustration from "../../components/Illustration";
import Text from "../../components/Text";
import { useFormatters } from "../../hooks/useFormatters";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useNewOrders, useOrderAction } from "../../hooks/useOrders";
import { useStore } from "../../state/store";
import { layout, shadows, spacing } from "../../theme";

const SOUND_INTERVAL_MS = 4000;

function useRepeatingSound() {
  const player = useAudioPlayer(require("../../assets/new-order.wav"));

  useEffect(() => {
    const playSound = () => player.seekTo(0).then(() => player.play());
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
    player.play();
    const timer = setInterval(playSound, SOUND_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [player]);
}

function NewOrderCard({ order, otherOrderCount, onDismiss }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const context = useStore().fulfillmentType;
  const { formatMoney } = useFormatters();
  const acceptOrder = useOrderAction("acceptOrder");
  const title = t("newOrder.title", { context, number: order.number });
  useRepeatingSound();

  function viewOrder() {
    onDismiss([order]);
    navigation.navigate("OrderDetail", { orderId: order.id });
  }

  return (
    <Animated.View
      entering={FadeInUp}
      role="alert"
      aria-label={title}
      style={[styles.overlay, { top: insets.top + spacing.sm }]}
    >
      <Card style={shadows.floating}>
        <View style={layout.row}>
          <Illustration name="bell" size={48} />
          <View style={layout.fill}>
            <Text variant="heading">{title}</Text>
            <Text variant="caption" color="textMuted">
              {[
                order.customerName,
                t("common.itemCount", { count: order.itemCount }),
                formatMoney(order.totalMinor),
              ].join(" · ")}
            </Text>
            {otherOrderCount > 0 && (
              <Text variant="captionStrong" color="primaryDark">
                {t("newOrder.moreWaiting", { count: otherOrderCount })}
              </Text>
            )}
          </View>
          <IconButton icon="close" variant="plain" label={t("newOrder.dismiss")} onPress={() => onDismiss()} />
        </View>
        <View style={layout.tightRow}>
          <Button small variant="secondary" label={t("orders.view")} onPress={viewOrder} />
          <Button
            small
            label={t("orders.accept", { context })}
            loading={acceptOrder.isPending}
            onPress={() => acceptOrder.mutate({ orderId: order.id })}
            style={layout.fill}
          />
        </View>
      </Card>
    </Animated.View>
  );
}

/** Rings over every staff screen until each new order is answered, viewed or dismissed. The oldest comes first. */
export default function NewOrderOverlay() {
  const newOrders = useNewOrders();
  const isOnline = useIsOnline();
  const [dismissedIds, setDismissedIds] = useState([]);
  const waitingOrders = newOrders.filter(({ id }) => !dismissedIds.includes(id));
  const dismissOrders = (orders = waitingOrders) => setDismissedIds([...dismissedIds, ...orders.map(({ id }) => id)]);

  if (!isOnline || waitingOrders.length === 0) return null;
  return (
    <NewOrderCard order={waitingOrders.at(-1)} otherOrderCount={waitingOrders.length - 1} onDismiss={dismissOrders} />
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", start: spacing.sm, end: spacing.sm },
});
