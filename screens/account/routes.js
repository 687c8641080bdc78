import AccountScreen from "./AccountScreen";
import DeleteAccountScreen from "./DeleteAccountScreen";
import ProfileScreen from "./ProfileScreen";

export const accountScreens = { Account: AccountScreen, Profile: ProfileScreen, DeleteAccount: DeleteAccountScreen };
