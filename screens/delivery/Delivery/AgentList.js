import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import AgentCard from "./AgentCard";
import AgentTotals from "./AgentTotals";
import DeliveryToolbar from "./DeliveryToolbar";
import EmptyState from "../../../components/EmptyState";
import IconButton from "../../../components/IconButton";
import PagedList from "../../../components/PagedList";
import Screen from "../../../components/Screen";
import Skeleton from "../../../components/Skeleton";

export default function AgentList({ agentsQuery, chips, onOpenAgent }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const addLabel = t("agents.add");
  const openEditor = () => navigation.navigate("AddAgent");
  const addButton = agentsQuery.data?.length > 0 && (
    <IconButton variant="primary" icon="add" label={addLabel} onPress={openEditor} />
  );

  return (
    <Screen header={<DeliveryToolbar chips={chips} action={addButton} />} scrollable={false}>
      <PagedList
        query={agentsQuery}
        header={agentsQuery.data?.length > 0 && <AgentTotals agents={agentsQuery.data} />}
        renderItem={({ item }) => <AgentCard agent={item} onOpen={() => onOpenAgent(item.id)} />}
        skeleton={<Skeleton cardHeights={[132, 132, 132]} />}
        empty={
          <EmptyState
            illustration="team"
            title={t("agents.emptyTitle")}
            message={t("agents.emptyMessage")}
            actionLabel={addLabel}
            actionIcon="add"
            onAction={openEditor}
          />
        }
      />
    </Screen>
  );
}
