import StackHost from "./StackHost";
import StorefrontFallbackScreen, { StorefrontQueryContext } from "./StorefrontFallbackScreen";
import StorefrontTabs from "./StorefrontTabs";
import { applyCustomerOrderUpdate } from "../hooks/useCustomerOrders";
import { useLiveConnection, useLiveEvent } from "../hooks/useLiveEvents";
import { useProfile } from "../hooks/useProfile";
import { useStorefront } from "../hooks/useStorefront";
import { useStorefrontLanguage } from "../hooks/useStorefrontLanguage";
import { accountScreens } from "../screens/account/routes";
import { authScreens, findStoreScreens } from "../screens/auth/routes";
import SignInScreen from "../screens/auth/SignInScreen";
import ChatNotifier from "../screens/chat/ChatNotifier";
import { customerChatScreens } from "../screens/chat/routes";
import { cartScreens, checkoutScreens } from "../screens/checkout/routes";
import { inboxScreens } from "../screens/inbox/routes";
import { customerPaymentScreens } from "../screens/payments/routes";
import { addressScreens, shopScreens } from "../screens/storefront/routes";
import { customerSubscriptionScreens } from "../screens/subscriptions/routes";
import { trackingScreens } from "../screens/tracking/routes";
import { useCurrentLanguage } from "../state/language";
import { useIsSignedIn } from "../state/session";
import { PaletteContext, StoreContext, useStore } from "../state/store";
import { palettes } from "../theme";

/** Makes each of `screens` ask a signed-out visitor, such as one who followed a link, to sign in first. */
function requireSignIn(screens) {
  const guardScreen = (GuardedScreen) =>
    function SignInGuard(props) {
      return useIsSignedIn() ? <GuardedScreen {...props} /> : <SignInScreen {...props} />;
    };
  return Object.fromEntries(Object.entries(screens).map(([name, component]) => [name, guardScreen(component)]));
}

const FALLBACK_SCREENS = { StorefrontFallback: StorefrontFallbackScreen, ...findStoreScreens };

const SCREENS = {
  Tabs: StorefrontTabs,
  ...authScreens,
  ...cartScreens,
  ...findStoreScreens,
  ...shopScreens,
  ...requireSignIn({
    ...accountScreens,
    ...addressScreens,
    ...checkoutScreens,
    ...customerChatScreens,
    ...customerPaymentScreens,
    ...customerSubscriptionScreens,
    ...inboxScreens,
    ...trackingScreens,
  }),
};

function StorefrontStack() {
  const { data: profile } = useProfile();
  const language = useStorefrontLanguage();
  useLiveConnection({ storeId: useStore().id, principalType: "customer", enabled: Boolean(profile?.id) });
  useLiveEvent("order.updated", applyCustomerOrderUpdate);
  return <StackHost screens={SCREENS} overlay={<ChatNotifier />} language={language} />;
}

export default function StorefrontNavigator({ slug }) {
  const { store, query } = useStorefront(slug);
  const currentLanguage = useCurrentLanguage();

  if (!store || query.error?.status === 404) {
    return (
      <StorefrontQueryContext value={query}>
        <StackHost screens={FALLBACK_SCREENS} language={currentLanguage} />
      </StorefrontQueryContext>
    );
  }

  return (
    <StoreContext value={store}>
      <PaletteContext value={palettes[store.palette]}>
        <StorefrontStack />
      </PaletteContext>
    </StoreContext>
  );
}
