import { useNavigation, useRoute } from "@react-navigation/native";

import { useStore } from "../../state/store";

const SIGN_IN_ROUTE_NAMES = ["SignIn", "SignInCode"];

/** Returns a function that leaves the sign-in screens. Outside a storefront, the root navigator does that. */
export function useSignInCompletion() {
  const navigation = useNavigation();
  const nextRoute = useRoute().params?.nextRoute;
  const isInStorefront = useStore() !== null;

  return () => {
    if (!isInStorefront) return;
    const routes = navigation.getState().routes.filter(({ name }) => !SIGN_IN_ROUTE_NAMES.includes(name));
    if (nextRoute) routes.push(nextRoute);
    navigation.reset({ index: routes.length - 1, routes });
  };
}
