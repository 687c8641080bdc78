import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import TabPreloader from "./TabPreloader";
import CountBadge from "../components/CountBadge";
import Icon from "../components/Icon";
import Text from "../components/Text";
import Touchable from "../components/Touchable";
import { usePalette } from "../state/store";
import { colors, spacing } from "../theme";

const SHARED_WIDTH_PERCENT = 94;

const Tab = createBottomTabNavigator();

const TabButton = memo(function TabButton({ name, label, icon, badgeCount, selected, minWidth, onSelect }) {
  const color = selected ? "primary" : "textMuted";

  return (
    <Touchable role="tab" aria-selected={selected} onPress={() => onSelect(name)} style={[styles.tab, { minWidth }]}>
      <Icon name={selected ? icon : `${icon}-outline`} size={24} color={color} />
      <Text
        variant={selected ? "captionStrong" : "caption"}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
});

function TabBar({ tabs, state, navigation, insets }) {
  const { border } = usePalette();
  const selectedName = state.routes[state.index].name;
  const preloadedNames = tabs.filter((tab) => tab.isPreloaded).map((tab) => tab.name);
  const minWidth = `${SHARED_WIDTH_PERCENT / tabs.length}%`;

  return (
    <View role="tablist" style={[styles.bar, { borderColor: border, paddingBottom: insets.bottom }]}>
      {tabs.map((tab) => (
        <TabButton
          key={tab.name}
          {...tab}
          selected={tab.name === selectedName}
          minWidth={minWidth}
          onSelect={navigation.navigate}
        />
      ))}
      <TabPreloader names={preloadedNames} onPreload={navigation.preload} />
    </View>
  );
}

/**
 * Bottom tabs. Each of `tabs` is `{name, label, icon, component, badgeCount, isPreloaded}`, or false to leave it out.
 * A preloaded tab mounts before its first visit, so it opens at once and is readable offline.
 */
export default function TabHost({ tabs }) {
  const shownTabs = tabs.filter(Boolean);
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar tabs={shownTabs} {...props} />}>
      {shownTabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1, backgroundColor: colors.surface },
  // A label wider than an equal share of the bar takes its extra width from the other tabs.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: "center", paddingVertical: spacing.sm },
  badge: { position: "absolute", top: 2, start: "54%" },
});
