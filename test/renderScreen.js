import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { render } from "@testing-library/react-native";
import { Text, View } from "react-native";

import { buildMembership, buildStore } from "./builders";
import { stubApi } from "./stubApi";
import { queryClient } from "../api/queryClient";
import SheetHost from "../components/SheetHost";
import { applyVariant } from "../locales/i18n";
import { AdaptersContext } from "../state/adapters";
import { MembershipContext, StoreContext } from "../state/store";

const Stack = createNativeStackNavigator();

const RouteName = ({ route }) => <Text>{`Route: ${route.name}`}</Text>;

/**
 * Renders `Screen` as an admin sees it. Pass `membership: null` for a customer. `responses` go to `stubApi`.
 * Each of `otherRouteNames` can be navigated to, and shows "Route: " and its name. Going back opens "Previous".
 */
export function renderScreen(
  Screen,
  { params, responses = {}, store = buildStore(), membership, adapters, otherRouteNames = [] } = {},
) {
  stubApi(responses);
  applyVariant(store?.fulfillmentType);
  return render(
    <AdaptersContext value={{ MapView: View, DateTimePicker: () => null, ...adapters }}>
      <QueryClientProvider client={queryClient}>
        <StoreContext value={store}>
          <MembershipContext value={membership === undefined ? buildMembership({ store }) : membership}>
            <NavigationContainer
              initialState={{ index: 1, routes: [{ name: "Previous" }, { name: "ScreenUnderTest" }] }}
            >
              <SheetHost>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="ScreenUnderTest" component={Screen} initialParams={params} />
                  {["Previous", ...otherRouteNames].map((name) => (
                    <Stack.Screen key={name} name={name} component={RouteName} />
                  ))}
                </Stack.Navigator>
              </SheetHost>
            </NavigationContainer>
          </MembershipContext>
        </StoreContext>
      </QueryClientProvider>
    </AdaptersContext>,
  );
}
