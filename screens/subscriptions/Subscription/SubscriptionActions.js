import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "../../../components/Button";
import { useFormatters } from "../../../hooks/useFormatters";
import { useSubscriptionAction } from "../../../hooks/useSubscriptions";
import { showAlertSheet } from "../../../state/alertSheet";
import { layout } from "../../../theme";

/** Skips or pauses an active subscription, or resumes a paused one. */
export function ScheduleButtons({ subscription }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters(subscription.timeZone);
  const skipCycle = useSubscriptionAction("skipSubscriptionCycle", subscription.id);
  const pauseSubscription = useSubscriptionAction("pauseSubscription", subscription.id);
  const resumeSubscription = useSubscriptionAction("resumeSubscription", subscription.id);
  const slotStart = subscription.upcomingSlotStart;

  async function confirmSkip() {
    const isConfirmed = await showAlertSheet({
      illustration: "subscriptions",
      title: t("subscription.skipTitle"),
      message: formatDayAndTime(slotStart),
      confirmLabel: t("subscription.skip"),
      cancelLabel: t("common.back"),
    });
    if (isConfirmed) skipCycle.mutate({ slotStart });
  }

  if (subscription.status === "paused") {
    return (
      <Button
        icon="play"
        label={t("subscription.resume")}
        loading={resumeSubscription.isPending}
        onPress={() => resumeSubscription.mutate()}
      />
    );
  }
  return (
    <View style={layout.wrappingRow}>
      <Button
        variant="tint"
        icon="play-skip-forward"
        label={t("subscription.skip")}
        loading={skipCycle.isPending}
        onPress={confirmSkip}
        style={styles.button}
      />
      <Button
        variant="tint"
        icon="pause"
        label={t("subscription.pause")}
        loading={pauseSubscription.isPending}
        onPress={() => pauseSubscription.mutate()}
        style={styles.button}
      />
    </View>
  );
}

export function CancelButton({ subscription }) {
  const { t } = useTranslation();
  const cancelSubscription = useSubscriptionAction("cancelSubscription", subscription.id);

  async function confirmCancellation() {
    const isConfirmed = await showAlertSheet({
      title: t("subscription.cancelTitle"),
      message: t("subscription.placedOrdersHint"),
      confirmLabel: t("subscription.cancel"),
      cancelLabel: t("common.back"),
      destructive: true,
    });
    if (isConfirmed) cancelSubscription.mutate();
  }

  return (
    <Button
      variant="dangerLink"
      label={t("subscription.cancel")}
      loading={cancelSubscription.isPending}
      onPress={confirmCancellation}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
