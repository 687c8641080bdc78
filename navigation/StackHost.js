import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";

import { useWorkspaceLanguage } from "./useWorkspaceLanguage";
import { useWorkspaceVariant } from "./useWorkspaceVariant";
import SheetHost from "../components/SheetHost";
import { STAFF_LANGUAGE } from "../locales/i18n";
import { usePalette } from "../state/store";
import { usePendingRouteStore } from "../state/workspace";

const Stack = createNativeStackNavigator();

/** The navigation root of one workspace. `screens` maps route names to components, and the first one opens. */
export default function StackHost({ screens, overlay, language = STAFF_LANGUAGE }) {
  const { primary, background } = usePalette();
  const navigationRef = useNavigationContainerRef();
  const pendingRoute = usePendingRouteStore((state) => state.route);
  const [isReady, setIsReady] = useState(false);
  const hasLanguage = useWorkspaceLanguage(language, navigationRef);
  const hasVariant = useWorkspaceVariant();

  useEffect(() => {
    if (!isReady || !screens[pendingRoute?.name]) return;
    usePendingRouteStore.setState({ route: null });
    navigationRef.navigate(pendingRoute.name, pendingRoute.params);
  }, [isReady, pendingRoute, screens, navigationRef]);

  if (!hasLanguage || !hasVariant) return null;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, primary, background } }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <StatusBar style="dark" />
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {overlay}
      </SheetHost>
    </NavigationContainer>
  );
}
