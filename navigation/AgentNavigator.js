import { useTranslation } from "react-i18next";

import StackHost from "./StackHost";
import TabHost from "./TabHost";
import { useDutySync } from "../hooks/useDuty";
import AccountScreen from "../screens/account/AccountScreen";
import { accountScreens } from "../screens/account/routes";
import HistoryScreen from "../screens/agent/HistoryScreen";
import { agentScreens } from "../screens/agent/routes";
import TasksScreen from "../screens/agent/TasksScreen";
import { findStoreScreens } from "../screens/auth/routes";

function AgentTabs() {
  const { t } = useTranslation("staff");
  return (
    <TabHost
      tabs={[
        { name: "Tasks", label: t("agent.tabs.tasks"), icon: "bicycle", component: TasksScreen },
        { name: "History", label: t("agent.tabs.history"), icon: "time", component: HistoryScreen },
        { name: "AccountTab", label: t("account.title"), icon: "person", component: AccountScreen },
      ]}
    />
  );
}

const SCREENS = { Tabs: AgentTabs, ...accountScreens, ...agentScreens, ...findStoreScreens };

export default function AgentNavigator() {
  useDutySync();
  return <StackHost screens={SCREENS} />;
}
