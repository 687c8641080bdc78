import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { nativeAdapters } from "./adapters";
import { setServerUrl } from "./api/client";
import App from "./App";

setServerUrl(Constants.expoConfig.extra.serverUrl);

registerRootComponent(() => <App adapters={nativeAdapters} />);
