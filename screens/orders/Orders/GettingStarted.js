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
import { usePermission } from "../../../state/store";
import { spacing } from "../../../theme";

function Checklist({ dashboard }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { data: outlets } = useOutlets();
  const { data: store } = useStoreDetail();
  const { shareStore } = useShareStore();

  const steps = [
    { title: t("gettingStarted.createStore", { count: outlets?.length ?? 1 }), isDone: true },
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
  ];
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

  return (
    <>
      <EmptyState
        illustration="orders"
        title={t("gettingStarted.noOrders")}
        message={t(shouldAddItems ? "gettingStarted.noItemsMessage" : "gettingStarted.noOrdersMessage")}
        actionLabel={t("gettingStarted.addItems")}
        actionIcon="add"
        onAction={shouldAddItems ? () => navigation.navigate("ItemEditor") : undefined}
        style={styles.emptyState}
      />
      {isAdmin && <Checklist dashboard={dashboard} />}
    </>
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  checklist: { gap: spacing.sm, paddingBottom: spacing.sm },
  step: { paddingVertical: spacing.sm },
});
