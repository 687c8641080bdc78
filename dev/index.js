import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { I18nManager, Platform, View } from "react-native";

import DemoAccountPicker from "./DemoAccountPicker";
import { showSignInCodes } from "./signInCodes";
import { setServerUrl } from "../api/client";
import { registerLocationTask } from "../api/locationTracking";
import App from "../App";
import { layout } from "../theme";

const isBrowser = Platform.OS === "web";
const hostname = isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(":")[0];
// Loaded on demand, because each set of adapters throws on the other's platform.
const adapters = isBrowser ? require("./browser").prepareBrowser() : require("../adapters").nativeAdapters;

setServerUrl(`http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 8000}`);
registerLocationTask(adapters);
showSignInCodes();

// react-native-web takes the layout direction from `dir`, which a phone ignores.
registerRootComponent(() => (
  <View dir={I18nManager.isRTL ? "rtl" : "ltr"} style={layout.fill}>
    <App adapters={adapters} />
    <DemoAccountPicker />
  </View>
));
