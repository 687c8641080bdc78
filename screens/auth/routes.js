import FindStoreScreen from "./FindStoreScreen";
import SignInCodeScreen from "./SignInCodeScreen";
import SignInScreen from "./SignInScreen";

export const authScreens = { SignIn: SignInScreen, SignInCode: SignInCodeScreen };

export const findStoreScreens = { FindStore: FindStoreScreen };
