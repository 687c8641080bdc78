import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "../../../components/Badge";
import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import EmptyState from "../../../components/EmptyState";
import Icon from "../../../components/Icon";
import ListRow from "../../../components/ListRow";
import SectionHeader from "../../../components/SectionHeader";
import { useOutlets } from "../../../hooks/useOutlets";
import { useShareStore } from "../../../hooks/useShareStore";
import { useStoreDetail } from "../../../hooks/useStores";
import { usePermission, useStore } from "../../../state/store";
import { openStorefront } from "../../../state/workspace";
import { spacing } from "../../../theme";

function Checklist({ dashboard }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { mode } = useStore();
  const outletCount = useOutlets().data?.length ?? 1;
  const { data: store } = useStoreDetail();
  const { shareStore } = useShareStore();

  const steps = [
    { title: t("gettingStarted.createStore", { context: mode, count: outletCount }), isDone: true },
    mode === "multi" && {
      title: t("gettingStarted.addVendor"),
      isDone: outletCount > 1,
      onPress: () => navigation.navigate("Outlets"),
    },
    {
      title: t("gettingStarted.addFirstItems"),
      isDone: dashboard.hasItems,
      onPress: () => navigation.navigate("ItemEditor"),
    },
    {
      title: t("gettingStarted.connectCards"),
      isDone: dashboard.acceptsCards,
      onPress: () => navigation.navigate("PaymentSettings"),
    },
    { title: t("gettingStarted.shareLink"), isDone: store?.linkShared, onPress: shareStore },
  ].filter(Boolean);
  const progress = t("gettingStarted.progress", {
    doneCount: steps.filter((step) => step.isDone).length,
    stepCount: steps.length,
  });

  return (
    <Card style={styles.checklist}>
      <SectionHeader title={t("gettingStarted.title")} trailing={<Badge tone="primary" label={progress} />} />
      <Divider />
      <View>
        {steps.map(({ title, isDone, onPress }) => (
          <ListRow
            key={title}
            title={title}
            leading={
              <Icon
                name={isDone ? "checkmark-circle" : "ellipse-outline"}
                size={24}
                color={isDone ? "success" : "textMuted"}
              />
            }
            onPress={isDone ? undefined : onPress}
            style={styles.step}
          />
        ))}
      </View>
    </Card>
  );
}

/** What the Orders tab shows until the first order arrives. */
export default function GettingStarted({ dashboard }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const shouldAddItems = usePermission("manage_catalog") && !dashboard.hasItems;
  const isAdmin = usePermission("manage_store");
  const { slug } = useStore();
  const nextStep = shouldAddItems
    ? {
        message: t("gettingStarted.noItemsMessage"),
        actionLabel: t("gettingStarted.addItems"),
        actionIcon: "add",
        onAction: () => navigation.navigate("ItemEditor"),
      }
    : {
        message: t("gettingStarted.noOrdersMessage"),
        actionLabel: t("more.viewStore"),
        actionIcon: "bag-handle-outline",
        onAction: () => openStorefront(slug),
      };

  return (
    <>
      <EmptyState illustration="orders" title={t("shop.noOrders")} {...nextStep} style={styles.emptyState} />
      {isAdmin && <Checklist dashboard={dashboard} />}
    </>
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  checklist: { gap: spacing.sm, paddingBottom: spacing.sm },
  step: { paddingVertical: spacing.sm },
});
