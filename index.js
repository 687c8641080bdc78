import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { nativeAdapters } from "./adapters";
import { setServerUrl } from "./api/client";
import { registerLocationTask } from "./api/locationTracking";
import App from "./App";

setServerUrl(Constants.expoConfig.extra.serverUrl);
registerLocationTask(nativeAdapters);

registerRootComponent(() => <App adapters={nativeAdapters} />);
