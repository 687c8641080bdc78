import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet, View } from "react-native";

import CountBadge from "../components/CountBadge";
import Icon from "../components/Icon";
import Text from "../components/Text";
import Touchable from "../components/Touchable";
import { usePalette } from "../state/store";
import { colors, spacing } from "../theme";

const Tab = createBottomTabNavigator();

function TabBar({ tabs, state, navigation, insets }) {
  const { border } = usePalette();

  return (
    <View role="tablist" style={[styles.bar, { borderColor: border, paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, label, icon, badgeCount }) => {
        const isSelected = state.routes[state.index].name === name;
        const color = isSelected ? "primary" : "textMuted";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text
              variant={isSelected ? "captionStrong" : "caption"}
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
      })}
    </View>
  );
}

/** Bottom tabs. Each of `tabs` is `{name, label, icon, component, badgeCount}`, or false to leave it out. */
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
  tab: { flex: 1, alignItems: "center", paddingVertical: spacing.sm },
  badge: { position: "absolute", top: 2, start: "54%" },
});
