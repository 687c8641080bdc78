import AccountFallbackScreen from "./AccountFallbackScreen";
import StackHost from "./StackHost";
import StaffNavigator from "./StaffNavigator";
import StorefrontNavigator from "./StorefrontNavigator";
import { useIncomingLinks } from "./useIncomingLinks";
import { useAccount } from "../hooks/useAccount";
import { accountScreens } from "../screens/account/routes";
import InviteScreen from "../screens/auth/InviteScreen";
import { authScreens, findStoreScreens } from "../screens/auth/routes";
import WelcomeScreen from "../screens/auth/WelcomeScreen";
import StoreSetupScreen from "../screens/setup/StoreSetupScreen";
import { useCurrentLanguage } from "../state/language";
import { useIsSignedIn } from "../state/session";
import { useWorkspaceStore } from "../state/workspace";
import { getBrandedSlug } from "../utils/brandedApp";

const SIGNED_OUT_SCREENS = { Welcome: WelcomeScreen, ...authScreens, ...findStoreScreens };
const INVITE_SCREENS = { Invite: InviteScreen, ...authScreens };
const FALLBACK_SCREENS = { AccountFallback: AccountFallbackScreen };
const SETUP_SCREENS = { StoreSetup: StoreSetupScreen, ...accountScreens, ...findStoreScreens };

/** Chooses the navigator from the saved workspace, the session and the account's roles. */
export default function RootNavigator() {
  const workspace = useWorkspaceStore((state) => state.workspace);
  const currentLanguage = useCurrentLanguage();
  const isSignedIn = useIsSignedIn();
  const { data: account } = useAccount();
  const brandedSlug = getBrandedSlug();
  const isStaff = isSignedIn && workspace?.type === "staff" && account?.memberships.length !== 0;
  useIncomingLinks();

  if (workspace?.type === "storefront") return <StorefrontNavigator key={workspace.slug} slug={workspace.slug} />;
  if (workspace?.type === "invite") return <StackHost key={`invite:${isSignedIn}`} screens={INVITE_SCREENS} />;
  if (brandedSlug && !isStaff) return <StorefrontNavigator key={brandedSlug} slug={brandedSlug} />;
  if (!isSignedIn) return <StackHost key="signedOut" screens={SIGNED_OUT_SCREENS} />;
  if (!account) return <StackHost key="loading" screens={FALLBACK_SCREENS} language={currentLanguage} />;

  if (workspace?.type !== "setup") {
    const membership =
      account.memberships.find(({ store }) => store.id === workspace?.storeId) ?? account.memberships[0];
    if (membership) return <StaffNavigator key={membership.id} membership={membership} />;
    const [storefront] = account.storefronts;
    if (storefront) return <StorefrontNavigator key={storefront.slug} slug={storefront.slug} />;
  }
  return <StackHost key="setup" screens={SETUP_SCREENS} />;
}
